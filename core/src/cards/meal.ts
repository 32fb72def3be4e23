import { localDay } from '../diary/days';
import { NUTRIENTS, roundTenth, scaleNutrition, sumNutrition, type Nutrient } from '../diary/nutrition';
import type { ProposedEntry } from '../records/conversation';
import { MAX_NAME_LENGTH } from '../records/limits';
import type { Meal, MealItem, Nutrition } from '../records/meals';
import type { Draft } from '../records/rows';

export function mealName(items: readonly MealItem[]): string {
  const joined = [...new Set(items.map((item) => item.name))].join(', ');
  const name = joined.charAt(0).toUpperCase() + joined.slice(1);
  return name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name;
}

/** One eating occasion. Its totals are always the sum of its items. */
export function mealFromItems(
  items: MealItem[],
  { eatenAt, timeZone, source }: Pick<Meal, 'eatenAt' | 'timeZone' | 'source'>,
): Meal {
  const usualMealId = items.find((item) => item.usualMealId)?.usualMealId ?? null;
  return {
    ...sumNutrition(items),
    name: mealName(items),
    eatenAt,
    timeZone,
    day: localDay(eatenAt, timeZone),
    source: usualMealId ? 'usual' : source,
    usualMealId,
    items,
  };
}

/** The same meal with other items. A name that the user chose is kept. */
export function withItems<Kept extends Meal>(meal: Kept, items: MealItem[]): Kept {
  const name = meal.name === mealName(meal.items) ? mealName(items) : meal.name;
  return { ...meal, ...sumNutrition(items), name, items };
}

export function scaleItem(item: MealItem, factor: number): MealItem {
  return {
    ...item,
    ...scaleNutrition(item, factor),
    quantity: item.quantity * factor,
    grams: item.grams === null ? null : roundTenth(item.grams * factor),
  };
}

/** One nutrient's total, shared among the items as before. Running sums are rounded, so the shares add up. */
function shareOut(items: readonly MealItem[], nutrient: Nutrient, total: number): number[] {
  const round = nutrient === 'kcal' ? Math.round : roundTenth;
  const isUnshared = items.every((item) => !item[nutrient]);
  const weights = items.map((item) => (isUnshared ? 1 : (item[nutrient] ?? 0)));
  const upTo = (count: number): number => weights.slice(0, count).reduce((sum, weight) => sum + weight, 0);
  const givenTo = (count: number): number => round((total * upTo(count)) / upTo(items.length));
  return items.map((_, index) => round(givenTo(index + 1) - givenTo(index)));
}

/** The items, changed in proportion so that they add up to totals that the user typed. */
export function fitItemsTo(totals: Nutrition, items: readonly MealItem[]): MealItem[] {
  const sum = sumNutrition(items);
  const changed = NUTRIENTS.filter((nutrient) => totals[nutrient] !== sum[nutrient]);
  return changed.reduce<MealItem[]>(
    (fitted, nutrient) => {
      const total = totals[nutrient];
      const shares = total === null ? [] : shareOut(items, nutrient, total);
      return fitted.map((item, index) => ({ ...item, [nutrient]: shares[index] ?? null, origin: 'stated' }));
    },
    [...items],
  );
}

export function entryRow(entry: ProposedEntry): Draft<'mealEntry'> {
  return { ...entry, table: 'mealEntry' };
}
