import { languageOf } from '@tracker/core/messages/language';
import type { MemoryItem } from '@tracker/core/records/rows';
import { foldText, type FoldedText } from '@tracker/core/text/cues';

import type { Turn } from '../account-view';
import { beliefsOf, tagsNamedIn, tagsRuledOut } from './beliefs';
import { bearingOn, dietAllowing, shareWithin } from './compare';
import { MEATLESS_DIETS } from './diets';
import { dietNamed, statementsIn, topicIn, type Statement } from './statements';
import { framed, isSameSubject, stripped, subjectsIn, type Subject } from './subjects';
import { MEMORY_WORDS } from './words/all';
import type { MemoryWords } from './words/memory-words';

/** Items that a clause takes back, and what is left of them. */
export interface Withdrawal {
  items: MemoryItem[];
  remains: Statement[];
}

const MOSTLY = 0.7;

function withdraw(turn: Turn, isMeant: (belief: Statement, item: MemoryItem) => boolean): Withdrawal {
  const withdrawal: Withdrawal = { items: [], remains: [] };
  for (const item of turn.account.memory) {
    const beliefs = beliefsOf(item, turn.request.locale);
    const kept = beliefs.filter((belief) => !isMeant(belief, item));
    if (kept.length === beliefs.length) continue;
    withdrawal.items.push(item);
    withdrawal.remains.push(...kept);
  }
  return withdrawal;
}

function isAbout(belief: Statement, subjects: readonly Subject[]): boolean {
  if (belief.form === 'stance') return subjects.some((subject) => isSameSubject(subject, belief.subject));
  const named = belief.form === 'words' ? tagsRuledOut(belief).join() : '';
  return subjects.some(({ tags }) => tags.length > 0 && tags.join() === named);
}

function isAversion(belief: Statement): boolean {
  return belief.form !== 'stance' || belief.stance !== 'like';
}

function forgotten(phrase: FoldedText, turn: Turn, words: MemoryWords): Withdrawal | null {
  const { account, request } = turn;
  if (words.everything.test(phrase.key)) return { items: account.memory, remains: [] };
  if (words.lastLesson.test(phrase.key)) {
    const learned = account.messages.findLast(({ role }) => role === 'assistant')?.learned ?? [];
    const items = account.memory.filter((item) => learned.some(({ id }) => id === item.id));
    return items.length > 0 ? { items, remains: [] } : null;
  }
  const bare = stripped(phrase, words.beforeSubject, words.afterSubject);
  const stated = [phrase, bare].flatMap((each) => statementsIn(each, request.locale));
  const subjects = subjectsIn(phrase, request.locale);
  // With a card waiting, "forget the rice" is about the card.
  const isCardWaiting = account.cards.at(-1)?.status === 'pending';
  if (stated.length === 0 && isCardWaiting && subjects.some(({ isFood }) => isFood)) return null;

  const diet = topicIn(phrase.key, words.diets);
  const topic = topicIn(phrase.key, words.goals);
  const tags = tagsNamedIn(phrase.key).join();
  const withdrawal = withdraw(turn, (belief, item) => {
    if (belief.form === 'diet') return belief.diet === diet;
    if (belief.form === 'stance') {
      const statedSubjects = stated.flatMap((each) => (each.form === 'stance' ? each.subject : []));
      if (statedSubjects.length > 0) return isAbout(belief, statedSubjects);
      return (
        isAbout(belief, subjects) ||
        phrase.key.includes(belief.subject.key) ||
        (tags !== '' && tags === belief.subject.tags.join())
      );
    }
    if (stated.some((each) => bearingOn(each, belief) !== 'unrelated') || isAbout(belief, subjects))
      return true;
    return (
      (topic !== null && topic === belief.topic) || shareWithin(bare.key, foldText(item.text).key) >= MOSTLY
    );
  });
  return withdrawal.items.length > 0 || stated.length > 0 || diet ? withdrawal : null;
}

function retracted(phrase: FoldedText, turn: Turn, words: MemoryWords): Withdrawal | null {
  const diet = dietNamed(phrase, words);
  if (diet) return withdraw(turn, (belief) => belief.form === 'diet' && belief.diet === diet);
  const subjects = subjectsIn(phrase, turn.request.locale);
  const topic = topicIn(phrase.key, words.goals);
  const withdrawal = withdraw(turn, (belief) =>
    belief.form === 'words' && topic
      ? belief.topic === topic
      : isAversion(belief) && isAbout(belief, subjects),
  );
  return withdrawal.items.length > 0 || subjects.some(({ tags }) => tags.length > 0) ? withdrawal : null;
}

function resumed(phrase: FoldedText, turn: Turn): Withdrawal | null {
  const subjects = subjectsIn(phrase, turn.request.locale);
  const tags = subjects.flatMap((subject) => subject.tags);
  const endsDiet = (belief: Statement): boolean =>
    belief.form === 'diet' &&
    [...MEATLESS_DIETS, 'teetotal'].includes(belief.diet) &&
    tagsRuledOut(belief).some((tag) => tags.includes(tag));
  // Eating something again does not undo an allergy; only saying so does.
  const isAllergy = (belief: Statement): boolean => belief.form === 'stance' && belief.stance === 'allergy';
  const { items, remains } = withdraw(
    turn,
    (belief) => endsDiet(belief) || (isAversion(belief) && !isAllergy(belief) && isAbout(belief, subjects)),
  );
  const wasMeatless = items.some((item) =>
    beliefsOf(item, turn.request.locale).some(
      (belief) => belief.form === 'diet' && MEATLESS_DIETS.includes(belief.diet),
    ),
  );
  if (items.length === 0) return null;
  return { items, remains: wasMeatless ? [...remains, ...dietAllowing(tags)] : remains };
}

/** Null when the clause takes nothing back; no items when it does, but memory held no such thing. */
export function withdrawalIn(clause: FoldedText, turn: Turn, isAsked: boolean): Withdrawal | null {
  const words = MEMORY_WORDS[languageOf(turn.request.locale)];
  const [toForget] = framed(clause, words.forget);
  if (toForget) return forgotten(toForget, turn, words);
  if (isAsked) return null;
  const found = [
    ...framed(clause, words.retract).map((phrase) => retracted(phrase, turn, words)),
    ...framed(clause, words.resume).map((phrase) => resumed(phrase, turn)),
  ];
  return found.find((withdrawal) => withdrawal?.items.length) ?? found.find(Boolean) ?? null;
}
