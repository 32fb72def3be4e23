import { isMeasured } from '@tracker/core/foods/food-items';
import type { MealItem } from '@tracker/core/records/meals';
import { useTranslation } from 'react-i18next';

import { useFormat } from './use-format';

/** The amount assumed and where the numbers came from: "2 slices · 56 g · as last time". */
export function useItemNote(): (item: MealItem) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ quantity, unit, grams, origin }) => {
    const amount = t(`units.${unit}`, { count: quantity, amount: format.number(quantity, 2) });
    const weight = grams === null || isMeasured(unit) ? [] : [format.grams(grams)];
    return [amount, ...weight, t(`entry.origin.${origin}`)].join(' · ');
  };
}
