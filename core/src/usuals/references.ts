import { mealName } from '../cards/meal';
import { MESSAGE_WORDS } from '../messages/language';
import type { Message } from '../messages/message';
import { covers, overlaps } from '../messages/phrases';
import type { Token } from '../messages/tokens';
import type { Span } from '../text/cues';
import { findNames, usualsNamedInPart, type NameMatch } from './name-matches';
import { isMarker, surroundingsOf, takeWhile, tokensAround, type Surroundings } from './surroundings';
import type { Usual } from './usual-names';

/** Words that point, or may point, at a usual. */
export interface Reference extends Surroundings {
  /** By its name, by a near miss, by a part of its name, or by no name at all: "the usual". */
  by: 'name' | 'typo' | 'part' | 'habit';
  /** The words that name it. */
  named: Span;
  /** The saved name that they match. */
  savedName: string | null;
  /** Those that it could be. Habit is settled later, once the meal's time is known. */
  usuals: Usual[];
}

/** A usual called "breakfast" is not meant by "eggs for breakfast", nor "茶" by "下午茶". */
function isSmallWord(match: NameMatch, { tokens }: Message): boolean {
  const holder = tokens.find((token) => covers(token, match));
  if (!holder || holder.kind === 'word') return false;
  const isWholeToken = holder.start === match.start && holder.end === match.end;
  return !isWholeToken || tokens.some(({ kind }) => kind === 'word');
}

/** A usual that was saved by itself goes by the names of its foods. */
function isNamedAfterFoods({ name, items }: Usual): boolean {
  return items.length > 0 && name === mealName(items);
}

/** Words that are also plain foods bring their own amounts: "3 eggs" is not three of a two-egg usual. */
function countsItsFoods(
  { marker, times, named, savedName, usuals: [usual] }: Reference,
  { tokens }: Message,
): boolean {
  if (marker || !usual || savedName !== usual.name || !isNamedAfterFoods(usual)) return false;
  const isAlone = tokens.every(
    (token) => token.kind === 'stop' || token.kind === 'time' || overlaps(token, named),
  );
  return !isAlone && (times !== 1 || usual.items.some(({ quantity }) => quantity !== 1));
}

function namedReferences(message: Message, usuals: readonly Usual[], accepts: Accepts): Reference[] {
  const references: Reference[] = [];
  for (const match of findNames(message, usuals)) {
    if (references.some(({ named }) => overlaps(named, match)) || isSmallWord(match, message)) continue;
    const reference: Reference = {
      ...surroundingsOf(match, message),
      by: match.isTypo ? 'typo' : 'name',
      named: { start: match.start, end: match.end },
      savedName: match.name,
      usuals: [match.usual],
    };
    if (!countsItsFoods(reference, message) && accepts(reference)) references.push(reference);
  }
  return references;
}

/**
 * The words that a marker may describe, the longest reading first: "my regular bagel", "el batido de siempre".
 * Without spaces, what looks like a particle may be a syllable of the name, as the に of おにぎり.
 */
function wordsMarkedBy(marker: Token, { key, tokens, language }: Message): Span[] {
  const [before, after] = tokensAround(tokens, marker);
  const isInName = ({ kind }: Token): boolean => kind === 'word' || kind === 'link';
  const isWord = ({ kind }: Token): boolean => kind === 'word';
  const following = takeWhile(after, isInName).filter(isWord);
  const mayPrecede = marker.kind === 'habit' && MESSAGE_WORDS[language].modifiersGo === 'after';
  const words =
    mayPrecede && following.length === 0 ? takeWhile(before, isInName).filter(isWord).reverse() : following;
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last) return [];
  const isSyllable = ({ kind, start, end }: Token): boolean =>
    language === 'ja' && kind !== 'stop' && kind !== 'number' && end - start === 1;
  const further = takeWhile(after, (token) => isInName(token) || isSyllable(token)).filter(
    (token) => isWord(token) && token.start > last.start && last.start > marker.start,
  );
  // A long vowel is filler after a verb, but ends many a name: コーヒー.
  const withVowel = (end: number): number => (/^[ァ-ヺ]ー/.test(key.slice(end - 1)) ? end + 1 : end);
  return [last, ...further].reverse().map(({ end }) => ({ start: first.start, end: withVowel(end) }));
}

function markedReference(marker: Token, message: Message, usuals: readonly Usual[]): Reference | null {
  const readings = wordsMarkedBy(marker, message).map((named): Reference => {
    const surroundings = surroundingsOf(named, message);
    // "My shake" can be the gym shake, but "my chicken" is not the chicken wrap.
    const head = MESSAGE_WORDS[message.language].modifiersGo === 'before' ? 'end' : 'start';
    const said = message.text.slice(named.start, named.end);
    const candidates =
      surroundings.marker === 'habit'
        ? usualsNamedInPart(said, usuals)
        : usualsNamedInPart(
            said,
            usuals.filter((usual) => !isNamedAfterFoods(usual)),
            head,
          );
    return { ...surroundings, by: 'part', named, savedName: null, usuals: candidates };
  });
  const known = readings.find((reading) => reading.usuals.length > 0);
  if (known || marker.kind !== 'habit') return known ?? null;
  const unnamed = { marker: 'habit', by: 'habit', named: marker, savedName: null } as const;
  return readings[0] ?? { ...surroundingsOf(marker, message), ...unnamed, usuals: [] };
}

type Accepts = (reference: Reference) => boolean;

/** The references in a message that the caller accepts, in order. One turned down leaves its words free. */
export function findReferences(message: Message, usuals: readonly Usual[], accepts: Accepts): Reference[] {
  const references = namedReferences(message, usuals, accepts);
  const { tokens } = message;
  for (const [at, marker] of tokens.entries()) {
    if (!isMarker(marker) || isMarker(tokens[at + 1])) continue;
    if (references.some((reference) => overlaps(reference, marker))) continue;
    const reference = markedReference(marker, message, usuals);
    const isFree = reference && !references.some(({ named }) => overlaps(named, reference.named));
    if (isFree && accepts(reference)) references.push(reference);
  }
  return references.sort((a, b) => a.named.start - b.named.start);
}
