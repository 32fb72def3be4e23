import { distance } from 'fastest-levenshtein';

import { MESSAGE_WORDS, type Language } from '../messages/language';
import type { Message } from '../messages/message';
import { findPhrases } from '../messages/phrases';
import { foldText, type Span } from '../text/cues';
import { looseNameKey, withoutAccents } from '../text/names';
import { namesOf, type Usual } from './usual-names';

/** A word of a spaced script, or one character of the others. */
interface Piece extends Span {
  key: string;
}

interface SavedName {
  usual: Usual;
  name: string;
  keys: string[];
  key: string;
}

export interface NameMatch extends Span {
  usual: Usual;
  /** The name or alias that matched. */
  name: string;
  isTypo: boolean;
}

const PIECE =
  /[぀-ヺー-鿿가-힣]|[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]+(?:'s(?![a-z]))?|\d+|\p{Extended_Pictographic}/gu;
const UNSPACED = /[぀-힣]/;
const SPELLED_AMPERSAND = new Set(['and', 'n', 'y', 'et']);
const HIRAGANA_TO_KATAKANA = 0x60;
const SHORTEST_TYPO = { spaced: 5, unspaced: 3 };
const TWO_TYPOS_FROM = 12;
const MOST_REMEMBERED_WORDS = 10_000;

const wordKeys = new Map<string, string>();

/** Every name's words are keyed for every message, and most of them recur. */
function wordKey(word: string): string {
  if (wordKeys.size >= MOST_REMEMBERED_WORDS) wordKeys.clear();
  const key = wordKeys.get(word) ?? looseNameKey(word);
  wordKeys.set(word, key);
  return key;
}

function keyOf(piece: string): string {
  if (!UNSPACED.test(piece)) return wordKey(piece);
  return /[ぁ-ゖ]/.test(piece) ? String.fromCharCode(piece.charCodeAt(0) + HIRAGANA_TO_KATAKANA) : piece;
}

function piecesOf(folded: string): Piece[] {
  return [...folded.matchAll(PIECE)]
    .filter(([piece]) => !SPELLED_AMPERSAND.has(piece))
    .map(({ index, 0: piece }) => ({ start: index, end: index + piece.length, key: keyOf(piece) }));
}

export function nameKeys(name: string): string[] {
  return piecesOf(foldText(name).key).map((piece) => piece.key);
}

/** "My work lunch" also answers to "work lunch". */
function savedNames(usual: Usual, language: Language): SavedName[] {
  return namesOf(usual).flatMap((name) => {
    const folded = foldText(name).key;
    const [owner] = findPhrases(folded, MESSAGE_WORDS[language].mine);
    const spellings = owner?.start === 0 ? [folded, folded.slice(owner.end)] : [folded];
    return spellings
      .map((spelling) => piecesOf(spelling).map(({ key }) => key))
      .map((keys) => ({ usual, name, keys, key: keys.join('') }));
  });
}

function isTypoOf(typed: string, { key }: SavedName): boolean {
  const allowed = key.length >= TWO_TYPOS_FROM ? 2 : 1;
  if (key.length < SHORTEST_TYPO[UNSPACED.test(key) ? 'unspaced' : 'spaced']) return false;
  if (Math.abs(typed.length - key.length) > allowed) return false;
  const edits = distance(typed, key);
  const letters = (word: string): string => [...word].sort().join('');
  return edits <= allowed || (edits === 2 && letters(typed) === letters(key));
}

/** Leaving accents out is haste, but other accents make another word: pâte is not pâté. */
function hasOtherAccents(typed: string, name: string): boolean {
  const accented = (text: string): string[] =>
    text
      .toLowerCase()
      .split(/\P{L}+/u)
      .filter((word) => word !== withoutAccents(word))
      .map((word) => word.replace(/[sx]$/, ''));
  const saved = accented(name);
  return accented(typed).some((word) => !saved.includes(word));
}

function matchesFrom(pieces: Piece[], first: number, saved: SavedName, text: string): NameMatch[] {
  const start = pieces[first]?.start ?? 0;
  const matches: NameMatch[] = [];
  let typed = '';
  for (const { key, end } of pieces.slice(first, first + saved.keys.length + 2)) {
    typed += key;
    const isExact = typed === saved.key && !hasOtherAccents(text.slice(start, end), saved.name);
    const match = { start, end, usual: saved.usual, name: saved.name, isTypo: !isExact };
    if (isExact) return [match];
    if (typed === saved.key || isTypoOf(typed, saved)) matches.push(match);
  }
  return matches;
}

// One message is searched several times, always with the same list.
const indexes = new WeakMap<readonly Usual[], { language: Language; byInitial: Map<string, SavedName[]> }>();

/** A slip in the first letter is rare, and often makes another food: toast, roast. */
function namesByInitial(usuals: readonly Usual[], language: Language): Map<string, SavedName[]> {
  const known = indexes.get(usuals);
  if (known?.language === language) return known.byInitial;
  const byInitial = new Map<string, SavedName[]>();
  for (const saved of usuals.flatMap((usual) => savedNames(usual, language))) {
    byInitial.set(saved.key.charAt(0), [...(byInitial.get(saved.key.charAt(0)) ?? []), saved]);
  }
  indexes.set(usuals, { language, byInitial });
  return byInitial;
}

/** Where the message spells a usual's name or alias, exact and longer matches first. They may overlap. */
export function findNames({ text, key: folded, language }: Message, usuals: readonly Usual[]): NameMatch[] {
  if (usuals.length === 0) return [];
  const byInitial = namesByInitial(usuals, language);
  const pieces = piecesOf(folded);
  const overshoot = (match: NameMatch): number => Math.abs(match.end - match.start - match.name.length);
  return pieces
    .flatMap((piece, at) =>
      (byInitial.get(piece.key.charAt(0)) ?? []).flatMap((saved) => matchesFrom(pieces, at, saved, text)),
    )
    .sort(
      (a, b) =>
        Number(a.isTypo) - Number(b.isTypo) ||
        (a.isTypo ? overshoot(a) - overshoot(b) : b.end - b.start - (a.end - a.start)),
    );
}

/** A name's words between spaces, so that one name includes another only in whole words. */
export function spacedKey(name: string): string {
  return ` ${nameKeys(name).join(' ')} `;
}

/** The usuals with a name that holds these words; with `side`, only at that end of the name. */
export function usualsNamedInPart(said: string, usuals: readonly Usual[], side?: 'start' | 'end'): Usual[] {
  const part = spacedKey(said);
  const holdsPart = (name: string): boolean => {
    const whole = spacedKey(name);
    if (side) return side === 'start' ? whole.startsWith(part) : whole.endsWith(part);
    return whole.includes(part);
  };
  return usuals.filter((usual) => namesOf(usual).some(holdsPart));
}
