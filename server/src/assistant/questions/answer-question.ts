import type { Suggestion } from '@tracker/core/records/conversation';
import type { Meal } from '@tracker/core/records/meals';

import type { Turn } from '../account-view';
import type { Question } from '../reading';

export interface Answer {
  text: string;
  suggestions: Suggestion[];
  usedMemoryIds: string[];
}

/** `proposed` is the card that the same message puts up: "had a burrito, what does that leave?" counts it. */
export function answerQuestion(_turn: Turn, _question: Question, _proposed: readonly Meal[] = []): Answer {
  return { text: '', suggestions: [], usedMemoryIds: [] };
}
