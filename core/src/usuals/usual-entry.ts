import { mealFromItems, scaleItem } from '../cards/meal';
import { NUTRIENTS, roundNutrition, sumNutrition } from '../diary/nutrition';
import { derivedId } from '../records/ids';
import type { Meal, MealItem, Nutrition } from '../records/meals';
import { nameKey } from '../text/names';
import type { Usual } from './usual-names';

/** A meal's items. One without parts, or whose totals were edited apart from them, is a single item. */
export function itemsOf(meal: Nutrition & Pick<Meal, 'name' | 'items'>): MealItem[] {
  const sum = sumNutrition(meal.items);
  const totals = roundNutrition(meal);
  if (meal.items.length > 0 && NUTRIENTS.every((nutrient) => sum[nutrient] === totals[nutrient])) {
    return meal.items;
  }
  const unlinked = { foodId: null, usualMealId: null, grams: null };
  return [{ ...totals, ...unlinked, name: meal.name, quantity: 1, unit: 'serving', origin: 'stated' }];
}

export function usualItems(usual: Usual, times = 1): MealItem[] {
  return itemsOf(usual).map((item) => scaleItem({ ...item, usualMealId: usual.id, origin: 'usual' }, times));
}

/** A meal that holds one usual and nothing else goes by the usual's name. */
export function namedAfterUsual(meal: Meal, usuals: readonly Usual[]): Meal {
  const usual = usuals.find(({ id }) => id === meal.usualMealId);
  const isWhole =
    usual &&
    meal.items.length === itemsOf(usual).length &&
    meal.items.every((item) => item.usualMealId === usual.id);
  return isWhole ? { ...meal, name: usual.name } : meal;
}

export function mealFromUsual(usual: Usual, eatenAt: string, timeZone: string): Meal {
  return { ...mealFromItems(usualItems(usual), { eatenAt, timeZone, source: 'usual' }), name: usual.name };
}

/** The id follows from the name, so that two devices that save one meal make one usual. */
export function usualFromMeal(meal: Meal, name: string): Usual {
  return {
    ...roundNutrition(meal),
    table: 'usualMeal',
    id: derivedId('usual', nameKey(name)),
    name: name.trim(),
    aliases: [],
    items: meal.items.map((item) => ({ ...item, usualMealId: null })),
  };
}
