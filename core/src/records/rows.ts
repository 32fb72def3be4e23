import { z } from 'zod';

import { cardFields, chatMessageFields, memoryItemFields } from './conversation';
import { idField, instantField } from './fields';
import { healthDailyFields, weightEntryFields } from './health';
import { foodFields, mealEntryFields, targetFields, usualMealFields } from './meals';
import { preferenceFields } from './preferences';
import {
  busyBlockFields,
  commitmentFields,
  sessionFields,
  sessionTemplateFields,
  weekPlanFields,
} from './training';

/** Every synced table, with the schema of its own fields. */
export const TABLE_FIELDS = {
  preference: preferenceFields,
  target: targetFields,
  mealEntry: mealEntryFields,
  usualMeal: usualMealFields,
  food: foodFields,
  memoryItem: memoryItemFields,
  chatMessage: chatMessageFields,
  card: cardFields,
  commitment: commitmentFields,
  busyBlock: busyBlockFields,
  weekPlan: weekPlanFields,
  session: sessionFields,
  sessionTemplate: sessionTemplateFields,
  weightEntry: weightEntryFields,
  healthDaily: healthDailyFields,
} as const;

export type Table = keyof typeof TABLE_FIELDS;

export const envelopeSchema = z.object({
  table: z.enum(Object.keys(TABLE_FIELDS) as Table[]),
  id: idField,
  updatedAt: instantField,
  deleted: z.boolean().default(false),
});

export interface RowRef<T extends Table = Table> {
  table: T;
  id: string;
}

/** A record before it is stamped. */
export type Draft<T extends Table = Table> = {
  [Name in T]: RowRef<Name> & z.output<(typeof TABLE_FIELDS)[Name]>;
}[T];

export type Row<T extends Table = Table> = Draft<T> & { updatedAt: string; deleted: false };

/** A deleted row keeps none of its fields. */
export type Tombstone<T extends Table = Table> = RowRef<T> & { updatedAt: string; deleted: true };

export type SyncRow<T extends Table = Table> = Row<T> | Tombstone<T>;

export type MealEntry = Row<'mealEntry'>;
export type UsualMeal = Row<'usualMeal'>;
export type Food = Row<'food'>;
export type MemoryItem = Row<'memoryItem'>;
export type ChatMessage = Row<'chatMessage'>;
export type Card = Row<'card'>;
export type Commitment = Row<'commitment'>;
export type Session = Row<'session'>;
