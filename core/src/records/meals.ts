import { z } from 'zod';

import { localDay } from '../diary/days';
import { dayField, idField, instantField, nameField, orNull, rangeField, timeZoneField } from './fields';
import { MAX_ALIASES, MAX_ITEMS_PER_ENTRY, RANGES } from './limits';
import { DIET_TAGS, ENTRY_SOURCES, FOOD_ORIGINS, ITEM_ORIGINS, UNITS } from './vocabulary';

const macroField = orNull(rangeField(RANGES.macroG));

/** A null macro is unknown, which is not the same as 0. */
export const nutritionSchema = z.object({
  kcal: rangeField(RANGES.kcal),
  proteinG: macroField,
  carbG: macroField,
  fatG: macroField,
});
export type Nutrition = z.output<typeof nutritionSchema>;

export const mealItemSchema = nutritionSchema.extend({
  name: nameField,
  foodId: orNull(idField),
  usualMealId: orNull(idField),
  quantity: z.number().positive().default(1),
  unit: z.enum(UNITS).default('serving'),
  grams: orNull(z.number().nonnegative()),
  origin: z.enum(ITEM_ORIGINS).default('stated'),
});
export type MealItem = z.output<typeof mealItemSchema>;

const itemsField = z.array(mealItemSchema).max(MAX_ITEMS_PER_ENTRY).default([]);

export const mealFields = nutritionSchema.extend({
  name: nameField,
  eatenAt: instantField,
  timeZone: timeZoneField.default('UTC'),
  day: dayField,
  source: z.enum(ENTRY_SOURCES).default('manual'),
  usualMealId: orNull(idField),
  items: itemsField,
});
export type Meal = z.output<typeof mealFields>;

export const mealEntryFields = mealFields
  .partial({ day: true })
  .transform((meal): Meal => ({ ...meal, day: meal.day ?? localDay(meal.eatenAt, meal.timeZone) }));

export const usualMealFields = nutritionSchema.extend({
  name: nameField,
  aliases: z.array(nameField).max(MAX_ALIASES).default([]),
  items: itemsField,
});

/** The numbers are for 100 g or for one serving, as `basis` says, and are not rounded. */
export const foodFields = nutritionSchema.extend({
  key: z.string().min(1).max(300),
  name: nameField,
  /** Other names that this user has called it. */
  names: z.array(nameField).max(50).default([]),
  basis: z.enum(['100g', 'serving']),
  /** The weight of the user's portion, which is also one serving. */
  portionGrams: orNull(z.number().positive()),
  /** Null when nobody knows what it contains. */
  dietTags: orNull(z.array(z.enum(DIET_TAGS))),
  origin: z.enum(FOOD_ORIGINS),
  mergedInto: orNull(idField),
});
export const foodDraftSchema = foodFields.extend({ id: idField });
export type FoodDraft = z.output<typeof foodDraftSchema>;

export const targetFields = z.object({
  startDay: dayField,
  calorieTarget: rangeField(RANGES.calorieTarget),
  proteinTarget: rangeField(RANGES.macroTarget),
  carbTarget: rangeField(RANGES.macroTarget),
  fatTarget: rangeField(RANGES.macroTarget),
});
export type Targets = Omit<z.output<typeof targetFields>, 'startDay'>;
