import { multiplyNutrition, roundNutrition, roundTenth } from '../diary/nutrition';
import type { FoodDraft, MealItem, Nutrition } from '../records/meals';
import { MEASURED_UNITS, type ItemOrigin, type MeasuredUnit, type Unit } from '../records/vocabulary';

/** An amount as an item shows it. */
export type ItemAmount = Pick<MealItem, 'quantity' | 'unit' | 'grams'>;

export function isMeasured(unit: Unit | null): unit is MeasuredUnit {
  return MEASURED_UNITS.some((measured) => measured === unit);
}

/** What the user has when they give no amount. */
export function usualAmount(food: FoodDraft): ItemAmount {
  return food.basis === '100g' && food.portionGrams === null
    ? { quantity: 100, unit: 'g', grams: 100 }
    : { quantity: 1, unit: 'serving', grams: food.portionGrams };
}

/** Unrounded. Null when the amount is a weight and the Food has none, or the other way round. */
export function nutritionOfAmount(food: FoodDraft, { quantity, unit, grams }: ItemAmount): Nutrition | null {
  const basisGrams = food.basis === '100g' ? 100 : food.portionGrams;
  if (grams !== null && basisGrams !== null) return multiplyNutrition(food, grams / basisGrams);
  return food.basis === 'serving' && !isMeasured(unit) ? multiplyNutrition(food, quantity) : null;
}

export function mealItem(
  { name, foodId, origin }: Pick<MealItem, 'name' | 'foodId' | 'origin'>,
  { quantity, unit, grams }: ItemAmount,
  nutrition: Nutrition,
): MealItem {
  const { kcal, proteinG, carbG, fatG } = roundNutrition(nutrition);
  const weight = grams === null ? null : roundTenth(grams);
  return {
    name,
    foodId,
    usualMealId: null,
    quantity,
    unit,
    grams: weight,
    origin,
    kcal,
    proteinG,
    carbG,
    fatG,
  };
}

export function itemFromFood(
  food: FoodDraft,
  amount: ItemAmount = usualAmount(food),
  origin: ItemOrigin = 'own',
): MealItem | null {
  const nutrition = nutritionOfAmount(food, amount);
  return nutrition && mealItem({ name: food.name, foodId: food.id, origin }, amount, nutrition);
}
