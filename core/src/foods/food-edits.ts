import { MACROS, multiplyNutrition } from '../diary/nutrition';
import type { FoodDraft, MealItem, Nutrition } from '../records/meals';
import type { Changes } from '../sync/changes';
import { nameKey } from '../text/names';
import { nutritionOfAmount } from './food-items';
import { currentFood } from './merged-foods';

const MAX_OTHER_NAMES = 50;

function withNames<T extends FoodDraft>(food: T, name: string, others: string[]): T {
  const byKey = new Map(others.map((other) => [nameKey(other), other]));
  byKey.delete(nameKey(name));
  return { ...food, name, names: [...byKey.values()].slice(-MAX_OTHER_NAMES) };
}

/** The old name stays known. */
export function renameFood<T extends FoodDraft>(food: T, name: string): T {
  return withNames(food, name.trim(), [...food.names, food.name]);
}

/** The other Food that already answers to this name, which a rename should offer to merge with. */
export function foodNamed<T extends FoodDraft>(name: string, foods: readonly T[]): T | undefined {
  const key = nameKey(name);
  const named = foods.find((food) => [food.name, ...food.names].some((known) => nameKey(known) === key));
  return named && currentFood(named.id, foods);
}

/** `kept` keeps its numbers and takes the other's names. */
export function mergeFoods(replaced: FoodDraft, kept: FoodDraft): Changes {
  if (replaced.id === kept.id) return {};
  const named = withNames(kept, kept.name, [...kept.names, replaced.name, ...replaced.names]);
  return {
    put: [
      { ...named, table: 'food', mergedInto: null },
      { ...replaced, table: 'food', mergedInto: kept.id },
    ],
  };
}

/** Takes the Foods that were merged into it too, which would otherwise come back in its place. */
export function removeFood(foodId: string, foods: readonly FoodDraft[]): Changes {
  const gone = foods.filter((food) => food.id === foodId || currentFood(food.id, foods)?.id === foodId);
  return { remove: gone.map(({ id }) => ({ table: 'food', id })) };
}

function agreeWithinRounding(expected: Nutrition, shown: Nutrition, slack: number): boolean {
  const macroAgrees = (macro: (typeof MACROS)[number]): boolean =>
    (expected[macro] === null) === (shown[macro] === null) &&
    Math.abs((expected[macro] ?? 0) - (shown[macro] ?? 0)) <= slack / 10;
  return Math.abs(expected.kcal - shown.kcal) <= slack && MACROS.every(macroAgrees);
}

/**
 * "Use from now on": the Food that gives `edited`. A changed weight becomes the user's portion, and
 * numbers that the weight does not explain become the Food's.
 */
export function correctFood<T extends FoodDraft>(food: T, original: MealItem, edited: MealItem): T {
  const { grams } = edited;
  if (!grams) {
    const perServing = multiplyNutrition(edited, 1 / original.quantity);
    return { ...food, ...perServing, basis: 'serving', portionGrams: null, origin: 'corrected' };
  }
  const portionGrams = grams === original.grams ? (food.portionGrams ?? grams) : grams;
  const expected = nutritionOfAmount(food, edited);
  // Scaling an item up also scales the rounding in its numbers.
  const slack = 0.51 * (grams === original.grams ? 1 : 1 + grams / (original.grams || grams));
  const numbers = expected && agreeWithinRounding(expected, edited, slack) ? expected : edited;
  return {
    ...food,
    ...multiplyNutrition(numbers, 100 / grams),
    basis: '100g',
    portionGrams,
    origin: 'corrected',
  };
}
