import { parseNumber } from '@tracker/core/text/numbers';

import { isCjk, type Atom } from './atoms';
import { writtenOf, type Lexicon, type Sense } from './lexicon';
import type { Meaning } from './token';

/** A stretch of atoms and what it can mean. No meaning at all is an unknown word. */
export interface Match {
  atoms: Atom[];
  meanings: Meaning[];
}

interface Path {
  cost: number;
  length: number;
  senses: readonly Sense[];
}

const WORD_COST = 10;
const UNKNOWN_COST = 16;

function mayContinue(first: Atom, next: Atom): boolean {
  if (!next.afterSpace || !isCjk(next.script)) return true;
  // Korean spaces a name as it likes, but a name never starts inside one word and ends in another.
  return next.script === 'hangul' && (first.afterSpace || first.start === 0);
}

/** On a tie, "coffee with milk" gives way to the "milk chocolate" or "oat milk" beside it. */
function costOf(span: readonly Atom[], lexicon: Lexicon): number {
  const hasJoiningWord = span.length > 2 && lexicon.partsAt(span) > 0;
  return WORD_COST + (hasJoiningWord && span[0]?.script === 'latin' ? 1 : 0);
}

function bestPathFrom(
  from: number,
  atoms: readonly Atom[],
  lexicons: readonly Lexicon[],
  paths: Path[],
): Path {
  const after = (length: number): number => paths[from + length]?.cost ?? 0;
  const first = atoms[from];
  let best: Path = {
    cost: after(1) + (first?.script === 'digits' ? WORD_COST : UNKNOWN_COST),
    length: 1,
    senses: [],
  };
  for (const lexicon of lexicons) {
    let key = '';
    for (let length = 1, atom = first; first && atom; atom = atoms[from + length++]) {
      if (length > 1 && !(lexicon.hasLonger(key) && mayContinue(first, atom))) break;
      key = lexicon.extendKey(key, atom);
      const senses = lexicon.sensesOf(key);
      if (!senses) continue;
      const cost = costOf(atoms.slice(from, from + length), lexicon) + after(length);
      // On a tie the name nearer the head of the phrase stays whole.
      const winsTie = lexicon.language.headFirst && length > best.length;
      if (cost < best.cost || (cost === best.cost && winsTie)) best = { cost, length, senses };
    }
  }
  return best;
}

/** The senses spelled as typed, if any are: "frites" is a food and "frite" a way of cooking. */
function meaningsAsTyped(senses: readonly Sense[], atoms: Atom[]): Meaning[] {
  const written = senses.length > 1 ? writtenOf(atoms) : '';
  const singular = written.replace(/s$/, '');
  const exact = senses.filter((sense) => sense.written === written);
  const inflected = senses.filter((sense) => sense.written.replace(/s$/, '') === singular);
  const closest = [exact, inflected].find((some) => some.length > 0) ?? senses;
  const isKept = (sense: Sense): boolean =>
    closest.includes(sense) || (sense.meaning.role === 'unit' && inflected.includes(sense));
  return senses.filter(isKept).map((sense) => sense.meaning);
}

function digitMeanings({ text }: Atom, lexicon: Lexicon): Meaning[] {
  const value = parseNumber(text.replace('-', ' '), lexicon.language.locale);
  return [value === null ? { role: 'stop' } : { role: 'number', value }];
}

/** Cuts a message into the fewest names and words that the lexicons know, the first lexicon winning a tie. */
export function matchWords(atoms: readonly Atom[], lexicons: readonly [Lexicon, ...Lexicon[]]): Match[] {
  const paths = new Array<Path>(atoms.length);
  for (let from = atoms.length - 1; from >= 0; from--)
    paths[from] = bestPathFrom(from, atoms, lexicons, paths);
  const matches: Match[] = [];
  for (let from = 0, path = paths[0]; path; from += path.length, path = paths[from]) {
    const span = atoms.slice(from, from + path.length);
    const digits = path.length === 1 && span[0]?.script === 'digits' ? span[0] : undefined;
    matches.push({
      atoms: span,
      meanings: digits ? digitMeanings(digits, lexicons[0]) : meaningsAsTyped(path.senses, span),
    });
  }
  return matches;
}
