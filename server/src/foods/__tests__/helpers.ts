import type { FoodDraft } from '@tracker/core/records/meals';
import type { Locale } from '@tracker/core/records/vocabulary';

import { readFoods } from '../read-foods';
import { resolveFoods } from '../resolve-foods';

export function tell(text: string, locale: Locale = 'en', ownFoods: FoodDraft[] = []) {
  const resolved = resolveFoods(readFoods(text, locale, ownFoods), { userId: 'user', locale, ownFoods });
  const keyOf = (foodId: string | null) =>
    [...ownFoods, ...resolved.foods].find(({ id }) => id === foodId)?.key;
  return {
    ...resolved,
    keys: resolved.items.map((item) => keyOf(item.foodId)),
    amounts: resolved.items.map(({ quantity, unit }) => `${Number(quantity.toFixed(2))} ${unit}`),
    kcal: resolved.items.reduce((sum, item) => sum + item.kcal, 0),
  };
}
