import { languageOf } from '@tracker/core/messages/language';
import type { Locale, MemoryKind } from '@tracker/core/records/vocabulary';
import type { Cues, FoldedText } from '@tracker/core/text/cues';

import type { Diet } from './diets';
import { framed, stripped, subjectsIn, wholeMatch, type Subject } from './subjects';
import { MEMORY_WORDS } from './words/all';
import type { FactTopic, Frame, GoalTopic, MemoryWords, Stance } from './words/memory-words';

/** One thing that a person says about themselves. */
export type Statement =
  | { form: 'diet'; diet: Diet }
  | { form: 'stance'; stance: Stance; subject: Subject }
  /** Kept in the user's own words. */
  | { form: 'words'; kind: MemoryKind; topic: GoalTopic | FactTopic | null; phrase: FoldedText };

// Negative stances come first, since "I don't like" holds "like".
const STANCES: readonly Stance[] = ['allergy', 'intolerance', 'dislike', 'avoid', 'like'];
const LONGEST_STATEMENT = 140;

export function topicIn<Topic>(key: string, topics: readonly [Topic, Cues][]): Topic | null {
  return topics.find(([, phrases]) => phrases.test(key))?.[0] ?? null;
}

export function dietNamed(phrase: FoldedText, words: MemoryWords): Diet | undefined {
  return (
    wholeMatch(phrase.key, words.diets) ??
    wholeMatch(stripped(phrase, words.beforeSubject, words.afterSubject).key, words.diets)
  );
}

function subjectsFramed(clause: FoldedText, frames: readonly Frame[], locale: Locale): Subject[] {
  const readings = framed(clause, frames).map((phrase) => subjectsIn(phrase, locale));
  return readings.find((subjects) => subjects.length > 0) ?? [];
}

function stancesIn(clause: FoldedText, locale: Locale, words: MemoryWords): Statement[] {
  const taken = (stance: Stance, subjects: Subject[]): Statement[] =>
    subjects.map((subject) => ({ form: 'stance', stance, subject }));
  for (const stance of STANCES) {
    const subjects = subjectsFramed(clause, words.stances[stance], locale);
    if (subjects.length > 0) return taken(stance, subjects);
  }
  const givenUp = subjectsFramed(clause, words.givesUp, locale).filter(({ isFood }) => isFood);
  return taken('avoid', givenUp);
}

function inOwnWords(phrase: FoldedText, words: MemoryWords): Statement[] {
  const { key } = phrase;
  const isAim = words.aims.test(key);
  const goal = isAim || words.wants.test(key) ? topicIn(key, words.goals) : null;
  if (isAim || goal) return [{ form: 'words', kind: 'goal', topic: goal, phrase }];
  const fact = topicIn(key, words.facts);
  return fact ? [{ form: 'words', kind: 'fact', topic: fact, phrase }] : [];
}

/** What a clause states, taken to be about the speaker and meant to last. */
export function statementsIn(clause: FoldedText, locale: Locale): Statement[] {
  const words = MEMORY_WORDS[languageOf(locale)];
  if (clause.key.length > LONGEST_STATEMENT) return [];
  const diet = framed(clause, words.follows)
    .map((phrase) => dietNamed(phrase, words))
    .find(Boolean);
  if (diet) return [{ form: 'diet', diet }];
  if (words.prefers.test(clause.key))
    return [{ form: 'words', kind: 'preference', topic: null, phrase: clause }];
  const stances = stancesIn(clause, locale, words);
  return stances.length > 0 ? stances : inOwnWords(clause, words);
}

export function kindOf(statement: Statement): MemoryKind {
  if (statement.form === 'words') return statement.kind;
  const isTaste = statement.form === 'stance' && ['like', 'dislike'].includes(statement.stance);
  return isTaste ? 'preference' : 'restriction';
}
