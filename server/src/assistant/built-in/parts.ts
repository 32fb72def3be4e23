import { MESSAGE_WORDS } from '@tracker/core/messages/language';
import { messageIn, type Message } from '@tracker/core/messages/message';
import { overlaps } from '@tracker/core/messages/phrases';
import { timeHints, type Token } from '@tracker/core/messages/tokens';
import { whenOf, type When } from '@tracker/core/messages/when';
import { foldText } from '@tracker/core/text/cues';
import { habitualUsuals } from '@tracker/core/usuals/likely-usuals';
import type { Reference } from '@tracker/core/usuals/references';

import type { FoodMention } from '../../foods/mention';
import type { Turn } from '../account-view';
import type { MealPart, MealReading, UsualPart } from '../reading';
import { blanked, foodsIn, isPlaced, tokensOf } from './texts';
import { usualMentions } from './usual-mentions';
import { usualsByFood } from './usuals-by-food';
import { TALK_WORDS } from './words/all';

/** An amount or a figure with no food of its own. */
export function isBare(mention: FoodMention): boolean {
  return !isPlaced(mention) && mention.said === '';
}

export function mentionsOf(parts: readonly MealPart[]): FoodMention[] {
  return parts.flatMap((part) => (part.kind === 'food' ? [part.mention] : []));
}

/** Small words that the food reader took for an unknown food leave only their amount or figure. */
function withoutSmallWords(mention: FoodMention, { language }: Message): FoodMention[] {
  if (isPlaced(mention) || tokensOf(messageIn(language, foldText(mention.said)), 'word').length > 0)
    return [mention];
  return mention.amount || mention.stated ? [{ ...mention, said: '' }] : [];
}

function usualPart(reference: Reference, when: When, message: Message, turn: Turn): UsualPart {
  const { request, account } = turn;
  const { by, named, times } = reference;
  const said = by === 'habit' ? '' : message.text.slice(named.start, named.end);
  const found =
    by === 'habit' ? habitualUsuals(when, message.language, { ...request, ...account }) : reference.usuals;
  const usuals = found.length > 0 ? found : usualsByFood(said, message.language, turn);
  return { kind: 'usual', usualIds: usuals.map(({ id }) => id), said, times, amount: null, stated: null };
}

/** "My shake, 150 kcal" and "200 g of my chili": a bare figure beside a usual is that usual's. */
function attachFigures(parts: MealPart[]): MealPart[] {
  return parts.filter((part, at) => {
    if (part.kind !== 'food' || !isBare(part.mention)) return true;
    const usual = [parts[at - 1], parts[at + 1]].find((neighbour) => neighbour?.kind === 'usual');
    if (!usual) return true;
    usual.stated ??= part.mention.stated;
    if (part.mention.amount?.unit) usual.amount ??= part.mention.amount;
    return false;
  });
}

/** A time's digits must not be read as an amount. A bare slot stays, as it may be part of a food's name. */
function isHiddenFromFoods(token: Token): boolean {
  return token.kind === 'time' && Object.keys(token.hint).some((fact) => fact !== 'slot');
}

/** After a usual, the toast of "with a banana instead of toast" is one of its parts to leave out. */
function swappedOut(
  { text, key, language }: Message,
  start: number,
  end: number | undefined,
  turn: Turn,
): FoodMention[] {
  const cue = TALK_WORDS[language].correction.swap.find(key.slice(start, end));
  if (!cue) return [];
  const isNamedFirst = MESSAGE_WORDS[language].countsGo === 'after';
  const words = isNamedFirst ? text.slice(start, start + cue.start) : text.slice(start + cue.end, end);
  const mention = foodsIn(words, language, turn)
    .filter(isPlaced)
    .at(isNamedFirst ? -1 : 0);
  const isDropped =
    mention && !foodsIn(text.slice(start, end), language, turn).some(({ said }) => said === mention.said);
  return isDropped ? [{ ...mention, role: 'without' }] : [];
}

/** The usuals and foods of one eating occasion, in order, and its time. */
export function readOccasion(message: Message, turn: Turn): MealReading {
  const references = usualMentions(message, turn);
  const free = message.tokens.filter((token) => !references.some(({ named }) => overlaps(named, token)));
  const when = whenOf(timeHints(free), turn.request);
  const text = blanked(message.text, free.filter(isHiddenFromFoods));
  const foodsBetween = (start: number, end?: number): MealPart[] =>
    [
      ...foodsIn(text.slice(start, end), message.language, turn),
      ...(start > 0 ? swappedOut(message, start, end, turn) : []),
    ]
      .flatMap((mention) => withoutSmallWords(mention, message))
      .map((mention) => ({ kind: 'food', mention }));
  const parts = references.flatMap((reference, at) => [
    ...foodsBetween(references[at - 1]?.end ?? 0, reference.start),
    usualPart(reference, when, message, turn),
  ]);
  return { when, parts: attachFigures([...parts, ...foodsBetween(references.at(-1)?.end ?? 0)]) };
}

/** Whether it holds anything that can be given numbers. */
export function hasFood({ parts }: MealReading): boolean {
  return parts.some(
    (part) =>
      part.kind !== 'food' ||
      (part.mention.role !== 'without' && (isPlaced(part.mention) || part.mention.stated !== null)),
  );
}
