import type { FoodDraft } from '../records/meals';

/** The Food that stands for this id today, after any merges. */
export function currentFood<T extends FoodDraft>(foodId: string, foods: readonly T[]): T | undefined {
  const chain: T[] = [];
  let next = foods.find((food) => food.id === foodId);
  while (next && !chain.includes(next)) {
    chain.push(next);
    const { mergedInto } = next;
    next = mergedInto === null ? undefined : foods.find((food) => food.id === mergedInto);
  }
  if (!next) return chain[chain.length - 1];
  // Two offline devices can merge a pair in opposite directions. Every device picks the same survivor.
  return chain.slice(chain.indexOf(next)).reduce((first, food) => (food.id < first.id ? food : first));
}

/** The Foods to show: those that no other has replaced. */
export function unmergedFoods<T extends FoodDraft>(foods: readonly T[]): T[] {
  return foods.filter((food) => food.mergedInto === null || currentFood(food.id, foods) === food);
}
