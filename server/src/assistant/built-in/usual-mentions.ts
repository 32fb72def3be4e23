import { MESSAGE_WORDS } from '@tracker/core/messages/language';
import type { Message } from '@tracker/core/messages/message';
import { overlaps } from '@tracker/core/messages/phrases';
import type { Token } from '@tracker/core/messages/tokens';
import type { Span } from '@tracker/core/text/cues';
import { spacedKey } from '@tracker/core/usuals/name-matches';
import { findReferences, type Reference } from '@tracker/core/usuals/references';
import { takeWhile, tokensAround } from '@tracker/core/usuals/surroundings';

import type { FoodMention } from '../../foods/mention';
import type { Turn } from '../account-view';
import { foodsIn, isBreak, isPlaced, namesFood, saysAte } from './texts';
import { TALK_WORDS } from './words/all';

// How far around a name to look for the longer name of another food.
const CONTEXT_CHARACTERS = 24;
// And how far for the foods that spell a usual out.
const LISTING_CHARACTERS = 60;
// A name this long is not in a message by chance.
const DISTINCT_LENGTH = { spaced: 8, unspaced: 3 };
const UNSPACED = /[぀-힣]/;

function wordsAt({ start, end }: Span, { text }: Message): string {
  return text.slice(start, end);
}

function isDistinct(name: string): boolean {
  return UNSPACED.test(name)
    ? name.length >= DISTINCT_LENGTH.unspaced
    : name.length >= DISTINCT_LENGTH.spaced && name.includes(' ');
}

/** "Chicken" in "my chicken salad", "茶" in "茶叶蛋". */
function isInsideAnotherFood({ named }: Reference, message: Message, turn: Turn): boolean {
  const around = message.text.slice(
    Math.max(0, named.start - CONTEXT_CHARACTERS),
    named.end + CONTEXT_CHARACTERS,
  );
  const name = spacedKey(wordsAt(named, message));
  return foodsIn(around, message.language, turn)
    .filter(isPlaced)
    .some(({ said }) => spacedKey(said) !== name && spacedKey(said).includes(name));
}

/** A near miss that spells another food is that food: a beef wrap is not a mistyped beet wrap. */
function spellsAnotherFood({ named, savedName }: Reference, message: Message, turn: Turn): boolean {
  const name = savedName ?? '';
  const placedIn = (text: string): FoodMention[] => foodsIn(text, message.language, turn).filter(isPlaced);
  const keyWords = ({ food }: FoodMention): string[] =>
    'key' in food ? food.key.split('-') : [JSON.stringify(food)];
  const saved = [name, ...name.split(' ')].flatMap(placedIn).flatMap(keyWords);
  return placedIn(wordsAt(named, message)).some(
    (typed) =>
      !keyWords(typed).every((word) => saved.includes(word)) &&
      !spacedKey(name).includes(spacedKey(typed.said)),
  );
}

function standsAlone(reference: Reference, message: Message, turn: Turn): boolean {
  const { named, marker, wordBefore, wordAfter } = reference;
  if (!wordBefore && !wordAfter) return true;
  const isSure = marker === 'habit' || (marker === 'mine' && isDistinct(wordsAt(named, message)));
  if (isInsideAnotherFood(reference, message, turn) && !(isSure && !wordAfter)) return false;
  if (marker || isDistinct(wordsAt(named, message))) return true;
  const isGlued = (word: Token | null): boolean => word !== null && overlaps(word, named);
  const [modifier, other] =
    MESSAGE_WORDS[message.language].modifiersGo === 'before'
      ? [wordBefore, wordAfter]
      : [wordAfter, wordBefore];
  if (isGlued(modifier) || isGlued(other)) return false;
  // A nickname is nothing but the usual, whereas a food's name with a modifier is another food.
  if (modifier) return !namesFood(wordsAt(named, message), message.language, turn);
  // "A shake from the diner" is the diner's.
  const [, [next]] = tokensAround(message.tokens, named);
  return next?.kind !== 'link' && !(other && namesFood(wordsAt(other, message), message.language, turn));
}

/** In "my usual breakfast: eggs and toast", the message goes on to say what the usual is. */
function isSpelledOut(reference: Reference, message: Message, turn: Turn): boolean {
  const { start, end } = reference;
  const around = [
    message.text.slice(Math.max(0, start - LISTING_CHARACTERS), start),
    message.text.slice(end, end + LISTING_CHARACTERS),
  ];
  const others = foodsIn(around.join(' '), message.language, turn);
  const isDescribed = others.some(
    (mention) => mention.role === 'main' && (isPlaced(mention) || mention.stated),
  );
  if (reference.by === 'part')
    return isDescribed || reference.isMeasured || others.some(({ amount }) => amount);
  const isSmall = ({ kind }: Token): boolean =>
    ['time', 'stop', 'filler', 'grammar', 'number', 'counter'].includes(kind);
  const isJoined = tokensAround(message.tokens, reference).some(
    (side) => side.find((token) => !isSmall(token))?.kind === 'joiner',
  );
  return isDescribed && (!isJoined || turn.account.usuals.length === 0);
}

/** "A bagel instead of my shake". */
function isReplaced({ start, end }: Reference, { key, language }: Message): boolean {
  const { insteadOf } = TALK_WORDS[language].eating;
  const before = key.slice(Math.max(0, start - CONTEXT_CHARACTERS), start).trim();
  return insteadOf.test(
    MESSAGE_WORDS[language].countsGo === 'after' ? key.slice(end, end + CONTEXT_CHARACTERS) : before,
  );
}

/** "Late as usual": the words around it are about something other than eating. */
function isFigureOfSpeech(reference: Reference, message: Message): boolean {
  const isInPhrase = (token: Token): boolean => !isBreak(token);
  const phrase = tokensAround(message.tokens, reference).flatMap((side) => takeWhile(side, isInPhrase));
  return phrase.some(({ kind }) => kind === 'word') && !saysAte(message);
}

function isMeant(reference: Reference, message: Message, turn: Turn): boolean {
  const { by, marker, isMeasured, usuals, savedName } = reference;
  if (isReplaced(reference, message)) return false;
  if (by === 'habit' && isFigureOfSpeech(reference, message)) return false;
  if (by === 'habit' || usuals.length === 0) return !isSpelledOut(reference, message, turn);
  if (by === 'part') return true;
  // "200 g of rice" is the food, even when a usual is called rice.
  if (
    isMeasured &&
    !marker &&
    namesFood(savedName ?? '', message.language, turn) &&
    !isDistinct(savedName ?? '')
  )
    return false;
  if (by === 'typo') {
    const isLikely =
      marker !== null ||
      isDistinct(savedName ?? '') ||
      !message.tokens.some((token) => token.kind === 'word' && !overlaps(token, reference));
    if (!isLikely || spellsAnotherFood(reference, message, turn)) return false;
  }
  return standsAlone(reference, message, turn);
}

/** The references to usuals that are meant as such, judged against the foods that the same words could be. */
export function usualMentions(message: Message, turn: Turn): Reference[] {
  return findReferences(message, turn.account.usuals, (reference) => isMeant(reference, message, turn));
}
