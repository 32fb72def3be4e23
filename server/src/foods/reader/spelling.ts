import { distance } from 'fastest-levenshtein';

import type { Atom } from './atoms';
import type { Lexicon } from './lexicon';
import { isInDictionary, rarityOf } from './ordinary-words';

const SHORTEST_CORRECTED = 5;
const SHORTEST_HALF = 3;
const SHORTEST_WITH_ANY_SLIP = 8;
// Each one costs a scan of the dictionary. Any more in a message stay unknown words.
const MAX_TYPOS = 12;

/** A word as it sounds, roughly: what stays the same through doubled letters and wrong vowels. */
function skeleton(word: string): string {
  return word
    .replace(/ck|qu?|k/g, 'c')
    .replace(/z/g, 's')
    .replace(/v/g, 'b')
    .replace(/(?<=.)h/g, '')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeiouy]+/g, 'a');
}

function isTransposed(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return word === typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2);
}

/** Short words have too many neighbours, so a changed consonant counts as a slip only in a long one. */
function isSlip(typed: string, word: string): boolean {
  const edits = distance(typed, word);
  if (edits > 2) return false;
  const isLong = typed.length >= SHORTEST_WITH_ANY_SLIP;
  if (edits === 2) return isTransposed(typed, word) || (isLong && skeleton(typed) === skeleton(word));
  return isLong || typed.length < word.length || skeleton(typed) === skeleton(word);
}

const byInitial = new WeakMap<Lexicon, Map<string, string[]>>();

/** The lexicon's words that begin alike, the most used first. */
function wordsLike(typed: string, lexicon: Lexicon): string[] {
  const known = byInitial.get(lexicon) ?? new Map<string, string[]>();
  byInitial.set(lexicon, known);
  const initial = typed.charAt(0);
  const words =
    known.get(initial) ??
    [...lexicon.vocabulary]
      .filter(([word]) => word.startsWith(initial) && word.length >= SHORTEST_CORRECTED)
      .sort(([, a], [, b]) => b - a)
      .map(([word]) => word);
  known.set(initial, words);
  return words;
}

function respelled(typed: string, lexicon: Lexicon): string[] | undefined {
  const { language, vocabulary } = lexicon;
  const singular = typed.endsWith('s') ? lexicon.stemOf({ plain: typed, script: 'latin' }) : typed;
  const word = wordsLike(typed, lexicon).find(
    (known) =>
      Math.abs(known.length - typed.length) <= 3 &&
      (isSlip(typed, known) ||
        (singular !== typed && singular.length >= SHORTEST_CORRECTED && isSlip(singular, known))),
  );
  if (word && (!language.notNouns.test(typed) || word.slice(-2) === typed.slice(-2))) return [word];
  // A name typed without its space: "peanutbutter".
  for (let cut = 3; cut <= typed.length - 3; cut++) {
    const halves = [typed.slice(0, cut), typed.slice(cut)];
    const key = halves.map((plain) => lexicon.stemOf({ plain, script: 'latin' })).join(' ');
    if (vocabulary.has(halves[0] ?? '') && lexicon.sensesOf(key)) return halves;
  }
  return undefined;
}

/** Closes up a name that was typed as two words: "meat loaf", "water melon". */
export function closeUpNames(atoms: readonly Atom[], lexicon: Lexicon): Atom[] {
  const closed: Atom[] = [];
  for (const atom of atoms) {
    const last = closed.at(-1);
    const isPair =
      last?.script === 'latin' && Math.min(last.plain.length, atom.plain.length) >= SHORTEST_HALF;
    const whole = isPair && {
      ...last,
      text: last.text + atom.text,
      plain: last.plain + atom.plain,
      end: atom.end,
    };
    const isName = whole && lexicon.sensesOf(lexicon.stemOf(whole))?.[0]?.meaning.role === 'food';
    const key = isName ? lexicon.extendKey(lexicon.stemOf(last), atom) : '';
    if (isName && !lexicon.sensesOf(key) && !lexicon.hasLonger(key)) closed[closed.length - 1] = whole;
    else closed.push(atom);
  }
  return closed;
}

function withoutDiminutive(typed: string, lexicon: Lexicon): string | undefined {
  return lexicon.language.diminutives
    ?.map(([ending, plain]) => typed.replace(ending, plain))
    .find((plain) => plain !== typed && lexicon.sensesOf(lexicon.stemOf({ plain, script: 'latin' })));
}

/** Corrects words that are in no dictionary. An ordinary word is never changed, however like a food it is. */
export function correctSpelling(
  atoms: Atom[],
  lexicon: Lexicon,
  isKnownElsewhere: (atom: Atom) => boolean,
): Atom[] {
  let suspects = 0;
  return atoms.flatMap((atom) => {
    const { plain, script } = atom;
    if (script !== 'latin' || plain.length < SHORTEST_CORRECTED) return [atom];
    const plainer = lexicon.sensesOf(lexicon.stemOf(atom)) ? undefined : withoutDiminutive(plain, lexicon);
    if (plainer && !lexicon.vocabulary.has(plain)) return [{ ...atom, text: plainer, plain: plainer }];
    const isKnown = lexicon.vocabulary.has(plain) || lexicon.sensesOf(lexicon.stemOf(atom));
    if (isKnown || rarityOf(plain, lexicon.language) !== 'strange' || isKnownElsewhere(atom)) return [atom];
    const words = suspects < MAX_TYPOS ? respelled(plain, lexicon) : undefined;
    if (words) suspects += 1;
    if (!words || (words.length === 1 && isInDictionary([atom.text, plain], lexicon.language))) return [atom];
    return words.map((word) => ({ ...atom, text: word, plain: word }));
  });
}
