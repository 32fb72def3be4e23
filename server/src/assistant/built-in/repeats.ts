import { MESSAGE_WORDS } from '@tracker/core/messages/language';
import type { Message } from '@tracker/core/messages/message';
import { countOf, timeHints, type Token } from '@tracker/core/messages/tokens';
import { namesDay, whenOf } from '@tracker/core/messages/when';

import type { Turn } from '../account-view';
import type { MealReading } from '../reading';
import { hasFood, mentionsOf, readOccasion } from './parts';
import { isBreak, numbersIn, partOfMessage, tokensOf, without } from './texts';

/** The run of tokens around one, between breaks. */
function phraseAround(tokens: readonly Token[], at: number): Token[] {
  const end = tokens.findIndex((token, position) => position > at && isBreak(token));
  return tokens.slice(tokens.slice(0, at).findLastIndex(isBreak) + 1, end < 0 ? undefined : end);
}

/** "Same as Monday's lunch", "yesterday's dinner again". With a food named, it is only that food again. */
export function readRepeat(message: Message, turn: Turn): MealReading | null {
  const at = message.tokens.findIndex(({ kind }) => kind === 'same' || kind === 'again');
  const cue = message.tokens[at];
  if (!cue) return null;
  const phrase = phraseAround(message.tokens, at);
  const span = { start: phrase[0]?.start ?? 0, end: phrase.at(-1)?.end ?? 0 };
  const inner = partOfMessage(message, span.start, span.end);
  const times = phrase.filter((token) => token.kind === 'time');
  const sourceGoesFirst = cue.kind === 'again' || MESSAGE_WORDS[message.language].timesGoFirst;
  const source = sourceTimes(times, cue, sourceGoesFirst);
  const foods = readOccasion(inner, turn);
  if (hasFood(foods)) {
    return cue.kind === 'same' && source.length > 0
      ? readOccasion(without(message, [...source, cue]), turn)
      : null;
  }
  const isSaidOutright = cue.kind === 'same' || source.length > 0 || tokensOf(inner, 'filler').length > 0;
  const leavesOut = mentionsOf(foods.parts).some(({ role }) => role === 'without');
  const hasStrayWords = !leavesOut && tokensOf(inner, 'word').length > (source.length > 0 ? 1 : 0);
  if (!isSaidOutright || hasStrayWords) return null;

  const isUsedUp = (token: Token): boolean =>
    token.kind === 'time' ? source.includes(token) : !leavesOut || token === cue || token.kind === 'number';
  const rest = readOccasion(without(message, phrase.filter(isUsedUp)), turn);
  const from = whenOf(timeHints(source), turn.request);
  if (source.length === 0 && hasFood(rest)) return null;
  const repeated = { ...from, slot: from.slot ?? (from.day ? rest.when.slot : null) };
  return {
    when: rest.when,
    parts: [{ kind: 'history', from: repeated, times: countOf(numbersIn(inner)) }, ...rest.parts],
  };
}

/** Of the times around "same as", those that say which meal is repeated. The others say when. */
function sourceTimes(times: Token[], cue: Token, goesFirst: boolean): Token[] {
  const side = times.filter((token) => token.start < cue.start === goesFirst);
  const pastDay = side.findIndex((token) => token.kind === 'time' && (namesDay(token.hint) ?? 0) !== 0);
  if (goesFirst) return pastDay < 0 ? side.slice(-1) : side.slice(pastDay, pastDay + 2);
  return side.filter((token) => pastDay < 0 || token.kind !== 'time' || token.hint.daysAgo !== 0).slice(0, 2);
}
