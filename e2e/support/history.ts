import { mealFromItems } from '@tracker/core/cards/meal';
import { scaleNutrition } from '@tracker/core/diary/nutrition';
import { foodDraftSchema, mealItemSchema, type Meal } from '@tracker/core/records/meals';

import { daysAgo } from './rows';

// Made-up figures for made-up diaries: name, grams, and kcal, protein, carbs and fat per 100 g.
const PANTRY = [
  ['porridge', 250, 84, 3.5, 12, 2.4],
  ['banana', 120, 97, 0.7, 23, 0.3],
  ['flat white', 230, 47, 2.6, 3.7, 2.5],
  ['chicken wrap', 220, 210, 14, 20, 8],
  ['apple', 180, 61, 0.2, 15, 0.2],
  ['lentil soup', 350, 75, 4.6, 11, 1.4],
  ['salmon', 150, 208, 22, 0, 13],
  ['rice', 180, 129, 2.7, 28, 0.3],
  ['Greek yogurt', 170, 94, 9, 4.8, 4.4],
  ['almonds', 30, 598, 21, 21, 53],
  ['spaghetti bolognese', 380, 140, 7, 16, 5],
] as const;

const FOODS = PANTRY.map(([name, portionGrams, kcal, proteinG, carbG, fatG]) =>
  foodDraftSchema.parse({
    id: `food-${name}`,
    key: name,
    name,
    portionGrams,
    kcal,
    proteinG,
    carbG,
    fatG,
    basis: '100g',
    origin: 'catalogue',
  }),
);

/** Two foods, the pair and the amounts following from `seed`. */
export function madeUpMeal(seed: number, eatenAt: string): Meal {
  const items = [seed, seed + 1].map((pick) => {
    const food = FOODS[pick % FOODS.length]!;
    const grams = Math.round((food.portionGrams ?? 100) * (0.8 + (seed % 5) / 10));
    return mealItemSchema.parse({
      ...scaleNutrition(food, grams / 100),
      name: food.name,
      foodId: food.id,
      grams,
      origin: 'own',
    });
  });
  return mealFromItems(items, { eatenAt, timeZone: 'UTC', source: 'text' });
}

/** The rows of someone who has logged every day for `days` days, with three meals so far today. */
export function madeUpHistory(days: number, mealsPerDay = 4): object[] {
  const diary = Array.from({ length: days }, (_, age) => {
    const day = daysAgo(age);
    const meals = Array.from({ length: age === 0 ? 3 : mealsPerDay }, (_, position) => {
      const hour = String(8 + Math.floor((position * 14) / mealsPerDay)).padStart(2, '0');
      return {
        ...madeUpMeal(age * 7 + position * 3, `${day}T${hour}:15:00.000Z`),
        table: 'mealEntry',
        id: `meal-${age}-${position}`,
      };
    });
    const weight = {
      table: 'weightEntry',
      id: day,
      date: day,
      kg: Math.round(720 + (age % 90) / 2 + (age % 4)) / 10,
    };
    return age % 3 === 0 ? [...meals, weight] : meals;
  });
  const usuals = ['morning oats', 'work lunch', 'salmon and rice'].map((name, position) => ({
    ...madeUpMeal(position * 3, new Date().toISOString()),
    table: 'usualMeal',
    id: `usual-${position}`,
    name,
  }));
  return [...FOODS.map((food) => ({ ...food, table: 'food' })), ...usuals, ...diary.flat()];
}
