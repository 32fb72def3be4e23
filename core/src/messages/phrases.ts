import { normaliseDigits } from '../text/numbers';
import { SIMPLIFIED, TRADITIONAL } from './words/han-variants';

/**
 * Phrases separated by a comma and a space, spelled naturally. Besides `(a|b)`, `[ab]`, `?`, `^`, `$`
 * and lookarounds, a phrase may hold `*` for any ending, `…` for a few other words, `#` for digits
 * and `_` for the edge of a Korean word. Latin words only ever match whole.
 */
export type Phrases = string;

export interface Span {
  start: number;
  end: number;
}

const LETTER = '[a-zœ가-힣]';
const LATIN_EDGE = '(?!(?<=[a-zœ])[a-zœ])';
const SHORTHAND: Record<string, string> = {
  '*': `${LETTER}*`,
  '…': '.{0,28}?',
  '#': '\\d+',
  _: `(?!(?<=${LETTER})${LETTER})`,
  "'": "[' ]?",
  '’': "'",
};
const SIMPLER = new Map([...TRADITIONAL].map((character, at) => [character, SIMPLIFIED.charAt(at)]));

/** The text that spans refer to: widths folded, spaces collapsed, line breaks kept. */
export function tidyText(text: string): string {
  return normaliseDigits(text)
    .replace(/[‘’`]/g, "'")
    .replace(/\s+/g, (gap) => (gap.includes('\n') ? '\n' : ' '))
    .trim();
}

/** Folds case, Latin accents and Traditional characters one for one, so that spans still hold. */
export function foldText(tidy: string): string {
  return tidy
    .replace(/[A-ZÀ-ž]/g, (letter) => letter.normalize('NFD').charAt(0).toLowerCase())
    .replace(/[一-鿿]/g, (character) => SIMPLER.get(character) ?? character);
}

function listOf(phrases: Phrases): string[] {
  return phrases
    .trim()
    .split(/,\s+/)
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
}

/** A list as one group, for use inside another phrase. */
export function anyOf(phrases: Phrases): string {
  return `(${listOf(phrases).join('|')})`;
}

function sourceOf(phrase: string): string {
  const space = /[぀-힣]/.test(phrase) ? ' ?' : '[ -]';
  return foldText(phrase).replace(/[*…#_'’ ]|\((?!\?)/g, (mark) =>
    mark === '(' ? '(?:' : (SHORTHAND[mark] ?? space),
  );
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

export function findPhrases(folded: string, phrases: Phrases): Span[] {
  const pattern = patternOf(phrases);
  const spans: Span[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(folded); match; match = pattern.exec(folded)) {
    if (match[0]) spans.push({ start: match.index, end: pattern.lastIndex });
    else pattern.lastIndex += 1;
  }
  return spans;
}

export function hasPhrase(folded: string, phrases: Phrases): boolean {
  return folded.search(patternOf(phrases)) >= 0;
}

export function covers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}
