import { normaliseDigits } from './numbers';
import { simplifyHan } from './simplified-han';

export interface Span {
  start: number;
  end: number;
}

/** `key` is what cues are matched against. It is as long as `text`, so a span fits both. */
export interface FoldedText {
  text: string;
  key: string;
}

/** A set of phrases that signal one meaning. Every method takes a folded key. */
export interface Cues {
  test(key: string): boolean;
  /** The leftmost match; of several there, the one listed first. */
  find(key: string): Span | null;
  findAll(key: string): Span[];
  /** Blanks every match and keeps the length. */
  erase(key: string): string;
}

function foldCharacters(text: string): string {
  return text
    .replace(/[\u00c0-\u024f]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[\u4e00-\u9fff]/g, simplifyHan)
    .replace(/[‘’`]/g, "'")
    .replace(/[-‐]/g, ' ')
    .toLowerCase();
}

/** Folds width, case, Latin accents, hyphens, and traditional Chinese into simplified. */
export function foldText(typed: string): FoldedText {
  const text = normaliseDigits(typed.replace(/´/g, "'"))
    .replace(/œ/g, 'oe')
    .replace(/Œ/g, 'Oe')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  return { text, key: foldCharacters(text) };
}

export function sliceText({ text, key }: FoldedText, start: number, end?: number): FoldedText {
  return { text: text.slice(start, end), key: key.slice(start, end) };
}

const NOT_INSIDE_A_WORD = '(?!(?<=[a-z])[a-z])';
const LATIN_GAP = `${NOT_INSIDE_A_WORD}.{0,30}?${NOT_INSIDE_A_WORD}`;
const EAST_ASIAN_GAP = '.{0,8}?';
const EAST_ASIAN = /[\u3040-\ud7af]/;

const NOTATION: Record<string, string> = {
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '*': '[a-z]{0,12}',
  '#': '\\d{1,6}(?:[.,]\\d{1,3})?',
  '<': '(?<![\\uac00-\\ud7af])',
  '>': '(?![\\uac00-\\ud7af])',
  ' ': ' ?',
  "'": "[' ]?",
};

function compileLine(line: string): string {
  const gap = EAST_ASIAN.test(line) ? EAST_ASIAN_GAP : LATIN_GAP;
  return foldCharacters(line).replace(/[([\]*#<> '~.?+{}\\]/g, (mark) =>
    mark === '~' ? gap : (NOTATION[mark] ?? `\\${mark}`),
  );
}

/**
 * Compiles phrases, on first use. Latin phrases match whole words only, spaces and apostrophes are
 * optional, and a Chinese phrase matches both scripts.
 *
 *     a|b  either           (a|b)  either, within a phrase     [a|b]  one of them, or neither
 *     *    any word ending  ~      a few words of anything     #      a number in digits
 *     ^ $  start and end    < >    start and end of a Korean word
 *
 * Nothing repeats without a bound, so matching is linear in the length of the text.
 */
export function cues(...lines: string[]): Cues {
  let compiled: RegExp | undefined;
  const pattern = (): RegExp => {
    const phrases = lines.map(compileLine).join('|') || '(?!)';
    compiled = new RegExp(`${NOT_INSIDE_A_WORD}(?:${phrases})${NOT_INSIDE_A_WORD}`, 'g');
    return compiled;
  };
  const fromStart = (): RegExp => {
    const expression = compiled ?? pattern();
    expression.lastIndex = 0;
    return expression;
  };
  const find = (key: string, expression = fromStart()): Span | null => {
    const match = expression.exec(key);
    return match && { start: match.index, end: match.index + match[0].length };
  };
  return {
    test: (key) => fromStart().test(key),
    find: (key) => find(key),
    findAll(key) {
      const expression = fromStart();
      const spans: Span[] = [];
      for (let span = find(key, expression); span; span = find(key, expression)) {
        if (span.end > span.start) spans.push(span);
        else expression.lastIndex += 1;
      }
      return spans;
    },
    erase: (key) => key.replace(fromStart(), (match) => ' '.repeat(match.length)),
  };
}
