import { readFoods } from '../../foods/read-foods';
import { UNSAID } from '@tracker/core/messages/when';
import type { Turn } from '../account-view';
import { readMemory } from '../memory/read-memory';
import { readQuestion } from '../questions/read-question';
import { EMPTY_READING, type Reading } from '../reading';
import { readConcern } from '../safety/read-concern';

export function readMessage(turn: Turn): Reading {
  const { text, locale } = turn.request;
  const { rest, ...memory } = readMemory(turn);
  const question = readQuestion(turn);
  const parts = readFoods(rest, locale, turn.account.foods).map((mention) => ({
    kind: 'food' as const,
    mention,
  }));
  const meals = parts.length > 0 && !question ? [{ when: UNSAID, parts }] : [];
  return { ...EMPTY_READING, concern: readConcern(text, locale), memory, question, meals };
}
