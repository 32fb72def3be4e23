import type { Nutrient } from '@tracker/core/diary/nutrition';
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
}

export type Question =
  | { about: 'remaining' | 'eaten'; nutrient: Nutrient | null; day: string }
  | { about: 'meals'; day: string }
  | { about: 'average'; days: number }
  | { about: 'fit' | 'numbers'; foods: FoodMention[]; usualIds: string[] }
  | { about: 'suggestion' | 'logged' | 'memory' | 'help' };

/** What a message means. The built-in reader and the model reader both give one. */
export interface Reading {
  concern: Concern | null;
  memory: MemoryReading;
  question: Question | null;
}
