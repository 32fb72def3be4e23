import type { Span } from '../text/cues';
import type { Language } from './language';
import { lexiconOf, type LexiconEntry, type Meaning } from './lexicon';
import { findPhrases } from './phrases';
import type { TimeHint } from './when';

export type Token = Span & Meaning;

const WORD = /[\p{L}\p{N}]+/gu;
const CLAIMED = '\0';

/** Splits a message into the phrases that the lexicon knows, longest first, and the words between. */
export function tokenise(key: string, language: Language): Token[] {
  const found: { span: Span; entry: LexiconEntry }[] = [];
  for (const entry of lexiconOf(language)) {
    for (const span of findPhrases(key, entry.phrases)) found.push({ span, entry });
  }
  found.sort((a, b) => b.span.end - b.span.start - (a.span.end - a.span.start));
  const unclaimed = key.split('');
  const tokens: Token[] = [];
  for (const { span, entry } of found) {
    if (unclaimed.slice(span.start, span.end).includes(CLAIMED)) continue;
    unclaimed.fill(CLAIMED, span.start, span.end);
    tokens.push(Object.assign(span, entry.read(key.slice(span.start, span.end))));
  }
  const rest = unclaimed.join('');
  for (let word = WORD.exec(rest); word; word = WORD.exec(rest)) {
    tokens.push({ start: word.index, end: WORD.lastIndex, kind: 'word' });
  }
  return tokens.sort((a, b) => a.start - b.start);
}

export function timeHints(tokens: readonly Token[]): TimeHint[] {
  return tokens.flatMap((token) => (token.kind === 'time' ? [token.hint] : []));
}

/** Several numbers as one count: "one and a half" adds up, and "half of two" multiplies. */
export function countOf(values: readonly number[]): number {
  const [whole = 1, part] = values;
  if (values.length === 2 && whole >= 1 && (part === 0.5 || part === 1.5)) return whole + 0.5;
  return values.reduce((product, value) => product * value, 1);
}
