import type { Message } from '@tracker/core/messages/message';
import { splitClauses } from '@tracker/core/text/clauses';

import type { Turn } from '../account-view';
import type { MealPart, MealReading } from '../reading';
import { figureIn } from './figures';
import { hasFood, mentionsOf, readOccasion } from './parts';
import { partOfMessage, tokensOf } from './texts';
import { TALK_WORDS } from './words/all';

function foodKey(part: MealPart | undefined): string {
  return JSON.stringify(part?.kind === 'food' ? part.mention.food : part?.kind === 'usual' && part.usualIds);
}

/** A meal that corrects itself as it goes: "pizza, no wait, a calzone", "2 eggs, actually 3". */
export function readSecondThoughts(message: Message, turn: Turn): MealReading | null {
  const { fix, rather } = TALK_WORDS[message.language].correction;
  const [opening, ...later] = splitClauses(message);
  const clause = later.find(({ key }) => rather.test(key) || fix.find(key)?.start === 0);
  if (!opening || !clause || fix.test(opening.key) || tokensOf(message, 'time').length > 1) return null;
  const outright = rather.find(clause.key);
  const head = readOccasion(partOfMessage(message, 0, clause.start), turn);
  const after = partOfMessage(message, clause.start + ((outright ?? fix.find(clause.key))?.end ?? 0));
  const tail = readOccasion(after, turn);
  if (!hasFood(head)) return null;

  const last = head.parts.findLastIndex((part) => part.kind !== 'food' || part.mention.role === 'main');
  if (tokensOf(after, 'word').length === 0) {
    const figure = figureIn(after, mentionsOf(tail.parts));
    const [mention] = mentionsOf(head.parts.slice(last, last + 1));
    if (!figure?.amount || !mention || mention.stated) return null;
    mention.amount = { ...figure.amount, unit: figure.amount.unit ?? mention.amount?.unit ?? null };
    return head;
  }
  if (!hasFood(tail)) return null;
  // "Actually" is often only chatter, so by itself it restates a food and never replaces one.
  const same = head.parts.findIndex((part) => foodKey(part) === foodKey(tail.parts[0]));
  if (same < 0 && !outright) return null;
  const when = tokensOf(after, 'time').length > 0 ? tail.when : head.when;
  return { when, parts: head.parts.toSpliced(same < 0 ? last : same, 1, ...tail.parts) };
}
