import type { ChatRequest } from '../api/chat';
import { mealFromItems } from '../cards/meal';
import { nutrientOverLimit } from '../diary/nutrition';
import { parseMessage, type Message } from '../messages/message';
import { overlaps } from '../messages/phrases';
import { timeHints, type Token } from '../messages/tokens';
import { eatenAtFor, whenOf, type When } from '../messages/when';
import { cardIdFor, entryIdFor } from '../records/ids';
import { MAX_ITEMS_PER_ENTRY } from '../records/limits';
import type { Meal } from '../records/meals';
import type { Draft } from '../records/rows';
import { habitualUsuals } from './likely-usuals';
import { findReferences } from './references';
import { namedAfterUsual, usualItems } from './usual-entry';
import type { Usual } from './usual-names';

export interface PlainReference {
  when: When;
  servings: { usual: Usual; times: number }[];
}

const HARMLESS = new Set<Token['kind']>(['filler', 'link', 'joiner', 'stop', 'time', 'again']);
const COUNTING = new Set<Token['kind']>(['habit', 'mine', 'number', 'counter']);

function hasOneTime(tokens: Token[]): boolean {
  const facts = timeHints(tokens).flatMap((hint) => Object.keys(hint));
  return new Set(facts).size === facts.length;
}

/** Reads a message that holds usuals, their counts and a time, and nothing that could change its sense. */
export function readPlainReference(
  message: Message,
  request: ChatRequest,
  usuals: readonly Usual[],
  entries: readonly Meal[],
): PlainReference | null {
  if (usuals.length === 0 || (request.kind ?? 'chat') !== 'chat') return null;
  if (/[?¿]/.test(message.text) || message.tokens[0]?.kind === 'joiner') return null;
  const references = findReferences(message, usuals, ({ by }) => by === 'name' || by === 'habit');
  const rest = message.tokens.filter((token) => !references.some(({ named }) => overlaps(named, token)));
  const isPlain = (token: Token): boolean =>
    HARMLESS.has(token.kind) ||
    (COUNTING.has(token.kind) && references.some((reference) => overlaps(reference, token)));
  const isGlued = references.some(({ wordBefore, wordAfter, named }) =>
    [wordBefore, wordAfter].some((word) => word && overlaps(word, named)),
  );
  if (references.length === 0 || isGlued || !rest.every(isPlain) || !hasOneTime(rest)) return null;
  if (references.length > 1 && references.some(({ by }) => by === 'habit')) return null;

  const when = whenOf(timeHints(rest), request);
  const servings = references.flatMap(({ by, usuals: named, times }) => {
    const habits = { ...request, usuals, entries };
    const [usual, rival] = by === 'habit' ? habitualUsuals(when, message.language, habits) : named;
    return usual && !rival && times > 0 ? [{ usual, times }] : [];
  });
  return servings.length === references.length ? { when, servings } : null;
}

/** An answer to "which one?" gets no card on the device, as its count and time are in the message before. */
export function awaitsChoice(messages: readonly Draft<'chatMessage'>[]): boolean {
  let latest: Draft<'chatMessage'> | undefined;
  for (const message of messages) {
    if (message.role === 'assistant' && message.createdAt >= (latest?.createdAt ?? '')) latest = message;
  }
  return latest !== undefined && latest.choices.length > 0;
}

/** The card for a message that is wholly a reference to usuals. The server derives the same one. */
export function usualCardFor(
  request: ChatRequest,
  usuals: readonly Usual[],
  entries: readonly Meal[],
): Draft<'card'> | null {
  const reference = readPlainReference(parseMessage(request.text, request.locale), request, usuals, entries);
  if (!reference) return null;
  const items = reference.servings.flatMap(({ usual, times }) => usualItems(usual, times));
  const eatenAt = eatenAtFor(reference.when, request);
  const meal = mealFromItems(items, { eatenAt, timeZone: request.timeZone, source: 'usual' });
  if (items.length > MAX_ITEMS_PER_ENTRY || nutrientOverLimit(meal)) return null;
  const id = cardIdFor(request.id);
  return {
    table: 'card',
    id,
    status: 'pending',
    createdAt: request.sentAt,
    entries: [{ ...namedAfterUsual(meal, usuals), id: entryIdFor(id, 0) }],
    before: [],
    foods: [],
    uncounted: [],
  };
}
