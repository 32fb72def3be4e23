import { derivedId } from '../records/ids';
import type { Meal } from '../records/meals';
import { nameKey } from '../text/names';
import { itemsOf, usualFromMeal } from './usual-entry';
import { clashingUsual, type Usual } from './usual-names';

/** Equal for meals of the same foods, in any order, amount or wording. */
function foodsKey(meal: Meal | Usual): string {
  const items = meal.items.length > 0 ? meal.items : itemsOf(meal);
  return [...new Set(items.map((item) => item.foodId ?? nameKey(item.name)))].sort().join('+');
}

/**
 * The usual to save when `meal` is confirmed, if the same foods were eaten on another day. Its id follows
 * from the foods, so one that the user removed stays removed however the meal is worded next time.
 */
export function usualToAutoSave(
  meal: Meal,
  entries: readonly Meal[],
  usuals: readonly Usual[],
  wasRemoved: (id: string) => boolean,
): Usual | null {
  if (meal.usualMealId || meal.kcal === 0) return null;
  const key = foodsKey(meal);
  // Most of a long diary is ruled out by its first food, without building a key.
  const alike = entries.filter(
    (entry) => key.includes(entry.items[0]?.foodId ?? '') && foodsKey(entry) === key,
  );
  const isRepeat = alike.some((entry) => entry.day !== meal.day);
  if (!isRepeat || usuals.some((usual) => foodsKey(usual) === key)) return null;
  const named = usualFromMeal(meal, meal.name);
  const id = derivedId('repeat', key);
  const wasSavedBefore = alike.some((entry) => entry.usualMealId);
  const isSettled = wasSavedBefore || wasRemoved(id) || wasRemoved(named.id);
  if (isSettled || clashingUsual([meal.name], usuals) || usuals.some((usual) => usual.id === id)) return null;
  return { ...named, id };
}
