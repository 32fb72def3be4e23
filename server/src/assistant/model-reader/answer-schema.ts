import { NUTRIENTS } from '@tracker/core/diary/nutrition';
import { SLOT_TIMES, type Slot } from '@tracker/core/messages/when';
import { dayField, rangeField } from '@tracker/core/records/fields';
import { MAX_NAME_LENGTH, RANGES } from '@tracker/core/records/limits';
import { DIET_TAGS, MEMORY_KINDS, UNITS } from '@tracker/core/records/vocabulary';
import { z } from 'zod';

// Objects are strict, so an answer with a total or a status of its own is invalid. Checks on strings are
// refinements, which stay out of the JSON Schema: endpoints differ in the keywords that they take.

const MOST_KCAL_PER_100G = 905;
const HEAVIEST_PORTION_G = 3000;

const words = z.string().refine((text) => text.length <= MAX_NAME_LENGTH, 'Too long');
const name = words.refine((text) => /[\p{L}\p{N}]/u.test(text), 'Empty');
const day = z.string().refine((text) => dayField.safeParse(text).success, 'Not YYYY-MM-DD');
const clock = z.string().refine((text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text), 'Not HH:mm');
const dietTags = z.array(z.enum(DIET_TAGS));
const gramsIn100 = z.number().min(0).max(100);
const statedGrams = z.number().min(0).nullable();

const whenSchema = z.strictObject({
  day: day.nullable(),
  slot: z.enum(Object.keys(SLOT_TIMES) as Slot[]).nullable(),
  clock: clock.nullable(),
});

const newFoodSchema = z.strictObject({
  englishName: name,
  per100g: z.strictObject({
    kcal: z.number().min(0).max(MOST_KCAL_PER_100G),
    proteinG: gramsIn100,
    carbG: gramsIn100,
    fatG: gramsIn100,
  }),
  portionGrams: z.number().min(0.1).max(HEAVIEST_PORTION_G),
  dietTags: dietTags.nullable(),
});
export type NewFood = z.output<typeof newFoodSchema>;

const amountSchema = z.strictObject({
  quantity: rangeField(RANGES.quantity),
  unit: z.enum(UNITS).nullable(),
});

const statedSchema = z.strictObject({
  kcal: z.number().min(0).nullable(),
  proteinG: statedGrams,
  carbG: statedGrams,
  fatG: statedGrams,
  per: z.enum(['all', 'each', '100g']),
});
export type StatedAnswer = z.output<typeof statedSchema>;

const partSchema = z.strictObject({
  kind: z.enum(['food', 'usual', 'suggestion', 'history']),
  said: words,
  ids: z.array(z.string()),
  newFood: newFoodSchema.nullable(),
  from: whenSchema.nullable(),
  amount: amountSchema.nullable(),
  stated: statedSchema.nullable(),
  role: z.enum(['main', 'addition', 'ingredient', 'without']),
});
export type PartAnswer = z.output<typeof partSchema>;

const editSchema = z.strictObject({
  kind: z.enum(['add', 'remove', 'replace', 'adjust', 'scale', 'move', 'cancel']),
  items: z.array(z.number()),
  parts: z.array(partSchema),
  amount: amountSchema.nullable(),
  stated: statedSchema.nullable(),
  when: whenSchema.nullable(),
});
export type EditAnswer = z.output<typeof editSchema>;

const questionSchema = z.strictObject({
  about: z.enum([
    ...(['remaining', 'eaten', 'meals', 'average', 'fit', 'numbers'] as const),
    ...(['suggestion', 'logged', 'memory', 'help'] as const),
  ]),
  nutrient: z.enum(NUTRIENTS).nullable(),
  day: day.nullable(),
  slot: whenSchema.shape.slot,
  days: z.int().min(1).max(30).nullable(),
  parts: z.array(partSchema),
});
export type QuestionAnswer = z.output<typeof questionSchema>;

export const chatAnswerSchema = z.strictObject({
  concern: z.enum(['pain', 'emergency', 'medical']).nullable(),
  meals: z.array(z.strictObject({ when: whenSchema, parts: z.array(partSchema) })),
  revision: z.strictObject({ target: z.string(), edits: z.array(editSchema) }).nullable(),
  saveUsual: z
    .strictObject({ name: name.nullable(), target: z.string().nullable(), replace: z.boolean() })
    .nullable(),
  learn: z.array(
    z.strictObject({ kind: z.enum(MEMORY_KINDS), text: name, dietTags, replaces: z.array(z.string()) }),
  ),
  forget: z.array(z.string()),
  question: questionSchema.nullable(),
  remark: z.enum(['greeting', 'thanks', 'farewell', 'okay', 'noMeal', 'nothingToChange']).nullable(),
  reply: z.string().nullable(),
});
export type ChatAnswer = z.output<typeof chatAnswerSchema>;

/** The foods on a plate, or the dishes on a menu. */
export const photoAnswerSchema = z.strictObject({
  foods: z.array(
    z.strictObject({
      said: name,
      description: z.string().nullable(),
      id: z.string().nullable(),
      newFood: newFoodSchema.nullable(),
      grams: z.number().min(1).max(HEAVIEST_PORTION_G).nullable(),
    }),
  ),
});
export type PhotoAnswer = z.output<typeof photoAnswerSchema>;
