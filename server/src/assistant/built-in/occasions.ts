import { MESSAGE_WORDS } from '@tracker/core/messages/language';
import type { Message } from '@tracker/core/messages/message';
import type { Token } from '@tracker/core/messages/tokens';
import { namesDay, type TimeHint } from '@tracker/core/messages/when';

import type { Turn } from '../account-view';
import type { MealReading } from '../reading';
import { hasFood, isBare, readOccasion } from './parts';
import { readRepeat } from './repeats';
import { readSecondThoughts } from './second-thoughts';
import { isBreak, partOfMessage } from './texts';

/** The time phrases that are about one occasion, by their positions among the tokens. */
interface TimeGroup {
  first: number;
  last: number;
  hint: TimeHint;
}

function isAnotherTime(known: TimeHint, next: TimeHint, isAdjacent: boolean): boolean {
  const differ = (a: unknown, b: unknown): boolean => a !== undefined && b !== undefined && a !== b;
  if (differ(namesDay(known), namesDay(next)) || differ(known.clock?.minutes, next.clock?.minutes))
    return true;
  const isThatSnack = next.slot === 'snack' && (known.slot === 'afternoon' || known.slot === 'late');
  return !isAdjacent && !isThatSnack && differ(known.slot, next.slot);
}

/** A token that may stand for food: an unknown word, "the usual", or a bare figure. */
function isFood({ kind }: Token): boolean {
  return kind === 'word' || kind === 'habit' || kind === 'measure';
}

function timeGroups(tokens: readonly Token[]): TimeGroup[] {
  const groups: TimeGroup[] = [];
  for (const [at, token] of tokens.entries()) {
    if (token.kind !== 'time') continue;
    const group = groups.at(-1);
    const isAdjacent = group !== undefined && !tokens.slice(group.last, at).some(isFood);
    if (!group || isAnotherTime(group.hint, token.hint, isAdjacent))
      groups.push({ first: at, last: at, hint: token.hint });
    else Object.assign(group, { last: at, hint: { ...token.hint, ...group.hint } });
  }
  return groups;
}

/** True for "eggs for breakfast", where the time comes after its foods, and false for "breakfast was eggs". */
function trailsItsFoods({ first, last }: TimeGroup, { tokens, language }: Message): boolean {
  if (MESSAGE_WORDS[language].timesGoFirst) return false;
  const before = tokens.slice(0, first);
  const after = tokens.slice(last + 1);
  const nextBreak = after.findIndex(isBreak);
  const hasFoodAfter = after.slice(0, nextBreak < 0 ? undefined : nextBreak).some(isFood);
  const hasFoodBefore = before.slice(before.findLastIndex(isBreak) + 1).some(isFood);
  return (hasFoodBefore && !hasFoodAfter) || !after.some(isFood);
}

/** Where the earlier occasion's words end and the later one's begin. */
function boundary(earlier: TimeGroup, later: TimeGroup, message: Message): number {
  const between = message.tokens.slice(earlier.last + 1, later.first);
  const breaks = between.filter(isBreak);
  const timeStart = message.tokens[later.first]?.start ?? 0;
  const lastBreak = breaks.at(-1);
  if (!trailsItsFoods(later, message)) {
    const isOpening =
      lastBreak && !between.some(({ kind, start }) => kind === 'word' && start > lastBreak.start);
    return isOpening ? lastBreak.start : timeStart;
  }
  const stops = breaks.filter(({ kind }) => kind === 'stop');
  const fullStop = stops.findLast(({ start }) => /[.;!\n]/.test(message.key.charAt(start)));
  const nearest = trailsItsFoods(earlier, message)
    ? (stops[0] ?? breaks[0] ?? between[0])
    : (stops.at(-1) ?? lastBreak);
  return (fullStop ?? nearest)?.start ?? timeStart;
}

/** The eating occasions in the clauses that tell of eating. Each needs a time and a food of its own. */
export function readOccasions(message: Message, turn: Turn): MealReading[] {
  const groups = timeGroups(message.tokens);
  const single = groups.length <= 2 ? (readRepeat(message, turn) ?? readSecondThoughts(message, turn)) : null;
  if (single) return [single];
  const cuts = groups.slice(1).map((later, at) => boundary(groups[at]!, later, message));
  const pieces = [0, ...cuts].map((start, at) => readOccasion(partOfMessage(message, start, cuts[at]), turn));
  for (const [at, piece] of pieces.entries())
    piece.when = { ...piece.when, day: piece.when.day ?? pieces[at - 1]?.when.day ?? null };
  const meals = pieces.filter(
    (piece) =>
      hasFood(piece) ||
      piece.parts.some((part) => part.kind === 'food' && !isBare(part.mention) && part.mention.amount),
  );
  if (meals.length > 0) return meals;
  return pieces.length === 1 ? pieces : [readOccasion(message, turn)];
}
