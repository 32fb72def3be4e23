import { isMeasured, itemFromFood } from '@tracker/core/foods/food-items';
import type { MealItem } from '@tracker/core/records/meals';
import type { Food } from '@tracker/core/records/rows';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';

/** What naming the food alone would log, and a line with that amount and where its numbers came from. */
export function useFoodPortion(food: Food): { portion: MealItem; note: string } {
  const { t } = useTranslation();
  const format = useFormat();
  // Only an amount of the wrong kind has no numbers, and a Food's own portion never is.
  const portion = itemFromFood(food)!;
  const { quantity, unit, grams } = portion;
  const amount = t(`units.${unit}`, { count: quantity, amount: format.number(quantity) });
  const weight = grams === null || isMeasured(unit) ? null : format.grams(grams);
  return { portion, note: `${weight ?? amount} · ${t(`foods.origin.${food.origin}`)}` };
}
