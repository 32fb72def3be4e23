import type { Span } from '../text/cues';
import type { Language } from './language';
import { lexiconOf, type Meaning } from './lexicon';
import { findPhrases } from './phrases';
import type { TimeHint } from './when';

export type Token = Span & Meaning;

/** Splits a message into the phrases that the lexicon knows, longest first, and the words between. */
export function tokenise(key: string, language: Language): Token[] {
  const found = lexiconOf(language).flatMap((entry) =>
    findPhrases(key, entry.phrases).map((span) => ({ ...span, entry })),
  );
  found.sort((a, b) => b.end - b.start - (a.end - a.start));
  const unclaimed = key.split('');
  const claimed = new Uint8Array(key.length);
  const tokens: Token[] = [];
  for (const { start, end, entry } of found) {
    if (claimed.subarray(start, end).includes(1)) continue;
    claimed.fill(1, start, end);
    unclaimed.fill(' ', start, end);
    tokens.push({ start, end, ...entry.read(key.slice(start, end)) });
  }
  for (const { index, 0: word } of unclaimed.join('').matchAll(/[\p{L}\p{N}]+/gu)) {
    tokens.push({ start: index, end: index + word.length, kind: 'word' });
  }
  return tokens.sort((a, b) => a.start - b.start);
}

export function timeHints(tokens: readonly Token[]): TimeHint[] {
  return tokens.flatMap((token) => (token.kind === 'time' ? [token.hint] : []));
}

/** Several numbers as one count: "one and a half" adds up, and "half of two" multiplies. */
export function countOf(values: readonly number[]): number {
  const [whole = 1, part] = values;
  if (values.length === 2 && whole >= 1 && part === 0.5) return whole + part;
  return values.reduce((product, value) => product * value, 1);
}
