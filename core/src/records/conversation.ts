import { z } from 'zod';

import { idField, instantField, nameField, orNull } from './fields';
import { MAX_ITEMS_PER_ENTRY, MAX_MESSAGE_LENGTH } from './limits';
import { foodDraftSchema, mealFields } from './meals';
import { DIET_TAGS, MEMORY_KINDS, MESSAGE_KINDS } from './vocabulary';

export const memoryItemFields = z.object({
  kind: z.enum(MEMORY_KINDS),
  text: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  /** What suggestions must leave out because of it. */
  dietTags: z.array(z.enum(DIET_TAGS)).default([]),
  sourceMessageId: orNull(idField),
  createdAt: instantField.default(() => new Date().toISOString()),
});

/** `id` is the id that the entry has, or gets on Confirm. */
export const proposedEntrySchema = mealFields.extend({ id: idField });
export type ProposedEntry = z.output<typeof proposedEntrySchema>;

export const cardFields = z.object({
  status: z.enum(['pending', 'confirmed', 'discarded', 'superseded']),
  createdAt: instantField,
  entries: z.array(proposedEntrySchema).max(MAX_ITEMS_PER_ENTRY),
  /** Logged entries that this card changes, as they stand. One that `entries` lacks is deleted. */
  before: z.array(proposedEntrySchema).default([]),
  /** The Foods behind the items that the user does not have yet. Confirm creates them. */
  foods: z.array(foodDraftSchema).default([]),
  /** Foods that were named but could not be placed. */
  uncounted: z.array(nameField).default([]),
});

/** A meal that one tap logs. */
export const suggestionSchema = z.object({
  entry: proposedEntrySchema,
  foods: z.array(foodDraftSchema),
  overBudget: z.boolean(),
});
export type Suggestion = z.output<typeof suggestionSchema>;

export const learnedSchema = z.object({ id: idField, kind: z.enum(MEMORY_KINDS), text: z.string() });
export type Learned = z.output<typeof learnedSchema>;

export const chatMessageFields = z.object({
  role: z.enum(['user', 'assistant']),
  kind: z.enum(MESSAGE_KINDS).default('chat'),
  text: z.string(),
  /** When the user wrote. A reply has its message's time and is shown after it. */
  createdAt: instantField,
  replyTo: orNull(idField),
  cardId: orNull(idField),
  learned: z.array(learnedSchema).default([]),
  /** Memory items that shaped this reply. Once one is deleted, no model sees the reply. */
  usedMemoryIds: z.array(idField).default([]),
  savedUsuals: z.array(z.object({ id: idField, name: nameField })).default([]),
  suggestions: z.array(suggestionSchema).default([]),
  /** Answers to the reply's question. Tapping one sends it as a message. */
  choices: z.array(nameField).default([]),
  referral: z.boolean().default(false),
});
