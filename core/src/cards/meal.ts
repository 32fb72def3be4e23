import { localDay } from '../diary/days';
import { roundTenth, scaleNutrition, sumNutrition } from '../diary/nutrition';
import type { ProposedEntry } from '../records/conversation';
import { MAX_NAME_LENGTH } from '../records/limits';
import type { Meal, MealItem } from '../records/meals';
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

export function entryRow(entry: ProposedEntry): Draft<'mealEntry'> {
  return { ...entry, table: 'mealEntry' };
}
