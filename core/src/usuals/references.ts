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
    if (accepts(reference)) references.push(reference);
  }
  return references;
}

/** The words that a marker describes: "my regular bagel", "el batido de siempre". */
function wordsMarkedBy(marker: Token, { tokens, language }: Message): Span | null {
  const [before, after] = tokensAround(tokens, marker);
  const run = (side: Token[]): Token[] =>
    takeWhile(side, ({ kind }) => kind === 'word' || kind === 'link').filter(({ kind }) => kind === 'word');
  const following = run(after);
  const mayPrecede = marker.kind === 'habit' && MESSAGE_WORDS[language].modifiersGo === 'after';
  const words = mayPrecede && following.length === 0 ? run(before).reverse() : following;
  const [first] = words;
  return first ? { start: first.start, end: words.at(-1)?.end ?? first.end } : null;
}

function markedReference(marker: Token, message: Message, usuals: readonly Usual[]): Reference | null {
  const named = wordsMarkedBy(marker, message);
  if (!named) {
    if (marker.kind !== 'habit') return null;
    return {
      ...surroundingsOf(marker, message),
      marker: 'habit',
      by: 'habit',
      named: marker,
      savedName: null,
      usuals: [],
    };
  }
  const surroundings = surroundingsOf(named, message);
  // "My shake" can be the gym shake, but "my chicken" is not the chicken wrap.
  const head = MESSAGE_WORDS[message.language].modifiersGo === 'before' ? 'end' : 'start';
  const isHabit = surroundings.marker === 'habit';
  const said = message.text.slice(named.start, named.end);
  const candidates = usualsNamedInPart(said, usuals, isHabit ? undefined : head);
  if (!isHabit && candidates.length === 0) return null;
  return { ...surroundings, by: 'part', named, savedName: null, usuals: candidates };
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
