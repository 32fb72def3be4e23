import type { Nutrient } from '@tracker/core/diary/nutrition';
import type { When } from '@tracker/core/messages/when';
import type { DietTag, MemoryKind } from '@tracker/core/records/vocabulary';

import type { FoodMention } from '../foods/mention';

export type Concern = 'pain' | 'emergency' | 'medical';

export interface Lesson {
  kind: MemoryKind;
  text: string;
  dietTags: DietTag[];
  /** Ids of the memory items that it contradicts. */
  replaces: string[];
}

export interface MemoryReading {
  learn: Lesson[];
  /** Ids of memory items. */
  forget: string[];
  /** The user took back something that was not in memory. */
  nothingToForget?: boolean;
}

/** What a suggestion is asked to be. */
export type Wish = 'protein' | 'light';

export type Question =
  | { about: 'remaining' | 'eaten'; nutrient: Nutrient | null; day: string }
  | { about: 'meals'; day: string }
  | { about: 'average'; days: number }
  | { about: 'fit' | 'numbers' | 'compared' | 'lastEaten'; foods: FoodMention[]; usuals: UsualPart[] }
  | { about: 'suggestion'; slot?: When['slot']; wish?: Wish; mostKcal?: number }
  /** `longAgo` is a time beyond the diary that a turn holds. */
  | { about: 'logged' | 'memory' | 'help' | 'targets' | 'longAgo' };

/** A saved usual, perhaps scaled or with the user's own figures for this once. */
export interface UsualPart extends Pick<FoodMention, 'amount' | 'stated'> {
  kind: 'usual';
  /** None is a usual that the user does not have, and several make the assistant ask which. */
  usualIds: string[];
  /** The user's words for it. Empty for "the usual". */
  said: string;
  times: number;
}

/** A food whose role is `without` is taken out of the usual or earlier meal before it. */
export type MealPart =
  | { kind: 'food'; mention: FoodMention }
  | UsualPart
  /** What the diary holds at another time: "same as Monday's lunch". With no time, the latest entry. */
  | { kind: 'history'; from: When; times: number }
  /** One of the last reply's suggestions, counted from 0. */
  | { kind: 'suggestion'; index: number; times: number };

/** One eating occasion. */
export interface MealReading {
  when: When;
  parts: MealPart[];
}

/** `items` count from 0 through the items of all the target's entries, as they stood before any edit. */
export type Edit =
  | { kind: 'add'; parts: MealPart[] }
  | { kind: 'remove'; items: number[] }
  | { kind: 'replace'; items: number[]; parts: MealPart[] }
  /** Several items are adjusted together, as one whole. */
  | ({ kind: 'adjust'; items: number[] } & Pick<FoodMention, 'amount' | 'stated'>)
  | { kind: 'scale'; items: number[]; times: number }
  | { kind: 'move'; when: When }
  /** Drops a pending card, or proposes deleting what was logged. */
  | { kind: 'cancel' };

export type TargetRef = { kind: 'card'; id: string } | { kind: 'entry'; id: string };

export interface Revision {
  target: TargetRef;
  edits: Edit[];
}

export interface UsualToSave {
  /** Null keeps the meal's own name. */
  name: string | null;
  /** Null is the meal in this message, or else the latest one. */
  target: TargetRef | null;
  /** The user has agreed to overwrite the usual that has this name. */
  replace: boolean;
}

/** A message that asks for nothing. `noMeal` speaks of food that the user did not eat. */
export type Remark =
  'greeting' | 'thanks' | 'farewell' | 'okay' | 'noMeal' | 'nothingToChange' | 'offTopic' | 'doubt';

export interface MenuDish {
  /** As printed. */
  name: string;
  description: string;
  foods: FoodMention[];
  /** What a model says it contains, beyond those foods. */
  dietTags: DietTag[];
}

/**
 * What a message means. The built-in reader and the model reader both give one. An answer to the
 * assistant's question is read together with the message that raised it, into the meal that both describe.
 * A reading with nothing in it is a message that could not be read.
 */
export interface Reading {
  concern: Concern | null;
  memory: MemoryReading;
  question: Question | null;
  meals: MealReading[];
  revision: Revision | null;
  saveUsual: UsualToSave | null;
  remark: Remark | null;
  menu?: MenuDish[];
  /** A model's own words as markdown, where no rule has an answer. */
  freeReply?: { text: string; usedMemoryIds: string[] };
}

export const EMPTY_READING: Reading = {
  concern: null,
  memory: { learn: [], forget: [] },
  question: null,
  meals: [],
  revision: null,
  saveUsual: null,
  remark: null,
};
