import { foodNamed } from '../foods/food-edits';
import { itemFromFood } from '../foods/food-items';
import { foodIdFor } from '../records/ids';
import type { FoodDraft, MealItem, Nutrition } from '../records/meals';
import { nameKey } from '../text/names';
import type { Label } from './read-label';

/** A label once the user has checked its values and named the product. */
export interface CheckedLabel extends Omit<Label, 'values'> {
  name: string;
  nutrition: Nutrition;
}

/** A product scanned again, or one that the user already has by that name, stays one Food. */
export function foodFromLabel(label: CheckedLabel, userId: string, foods: readonly FoodDraft[]): FoodDraft {
  const { name, basis, servingGrams, nutrition } = label;
  const key = nameKey(name) || name;
  const fresh = { id: foodIdFor(userId, key), key, name, names: [], dietTags: null, mergedInto: null };
  return {
    ...(foodNamed(name, foods) ?? fresh),
    ...nutrition,
    basis,
    portionGrams: servingGrams,
    origin: 'label',
  };
}

/** `amount` is in servings or in grams, as the label's figures are. */
export function itemFromLabel(food: FoodDraft, amount: number): MealItem | null {
  return itemFromFood(
    food,
    food.basis === '100g'
      ? { quantity: amount, unit: 'g', grams: amount }
      : { quantity: amount, unit: 'serving', grams: food.portionGrams && food.portionGrams * amount },
    'stated',
  );
}
