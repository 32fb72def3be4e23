import { foldText, type Span } from '../text/cues';

/**
 * The lexicon's entries, separated by a comma and a space and spelled naturally. Unlike cues, which only
 * signal a meaning, they cut a message into tokens: so the longest wins, and each is a pattern that may
 * look at its neighbours. `*` is any ending, `~` a few other words, `#` digits and `_` the edge of a word.
 */
export type Phrases = string;

const LETTER = '[a-z가-힣]';
const LATIN_EDGE = '(?!(?<=[a-z])[a-z])';
const SHORTHAND: Record<string, string> = {
  '(': '(?:',
  '*': `${LETTER}{0,12}`,
  '~': '.{0,28}?',
  '#': '\\d{1,9}',
  _: `(?!(?<=${LETTER})${LETTER})`,
  "'": "[' ]?",
};

/** A phrase's length without what it only looks at. */
function reach(phrase: string): number {
  return phrase.replace(/\(\?<?[=!].*?\)/g, '').length;
}

function listOf(phrases: Phrases): string[] {
  return phrases
    .trim()
    .split(/,\s+/)
    .filter(Boolean)
    .sort((a, b) => reach(b) - reach(a));
}

/** A list as one group, for use inside another phrase. */
export function anyOf(phrases: Phrases): string {
  return `(${listOf(phrases).join('|')})`;
}

function sourceOf(phrase: string): string {
  const space = /[぀-힣]/.test(phrase) ? ' ?' : ' ';
  return foldText(phrase).key.replace(/[*~#_' ]|\((?!\?)/g, (mark) => SHORTHAND[mark] ?? space);
}

const compiled = new Map<Phrases, RegExp>();

function patternOf(phrases: Phrases): RegExp {
  let pattern = compiled.get(phrases);
  if (!pattern) {
    const choices = listOf(phrases).map(sourceOf).join('|') || '(?!)';
    pattern = new RegExp(`${LATIN_EDGE}(?:${choices})${LATIN_EDGE}`, 'g');
    compiled.set(phrases, pattern);
  }
  return pattern;
}

export function findPhrases(key: string, phrases: Phrases): Span[] {
  const pattern = patternOf(phrases);
  const spans: Span[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(key); match; match = pattern.exec(key)) {
    if (match[0]) spans.push({ start: match.index, end: pattern.lastIndex });
    else pattern.lastIndex += 1;
  }
  return spans;
}

export function hasPhrase(key: string, phrases: Phrases): boolean {
  return key.search(patternOf(phrases)) >= 0;
}

export function covers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}
