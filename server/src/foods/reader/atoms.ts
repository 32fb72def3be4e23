import { withoutAccents } from '@tracker/core/text/names';

export type Script = 'digits' | 'latin' | 'han' | 'hiragana' | 'katakana' | 'hangul' | 'other' | 'mark';

/** The smallest piece that the reader looks up: a number, a Latin word, or one CJK character. */
export interface Atom {
  /** In lower case, with its accents. */
  text: string;
  /** Without them. */
  plain: string;
  script: Script;
  start: number;
  end: number;
  afterSpace: boolean;
}

const PATTERNS: [Script, RegExp][] = [
  // A clock time or a percentage is no amount, so it is read as a word.
  ['latin', /\d{1,2}:\d\d|\d+(?:[.,]\d+)? ?%/u],
  ['digits', /(?:\d+[ -](?=[1-7]\/))?\d+\/\d{1,2}(?!\d)|\d{1,2} \d{3}(?= ?k(?:cal|j))/u],
  ['digits', /\d+(?:[.,]\d+)*|(?<![\p{L}\d.])\.\d+/u],
  ['latin', /\p{Script=Latin}+(?:['’][st](?!\p{L}))?/u],
  ['han', /\p{Script=Han}/u],
  ['hiragana', /\p{Script=Hiragana}/u],
  ['katakana', /[\p{Script=Katakana}ー]/u],
  ['hangul', /\p{Script=Hangul}/u],
  ['other', /\p{L}[\p{L}\p{M}]*/u],
  ['mark', /[,.;:!?()[\]+&/\n、。・•—–~〜]|(?<=\d)-(?=\d)|(?<!\S)-(?!\S)/u],
];
const ATOM = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern.source})`).join('|'), 'giu');
const ACCENTED = /[À-ɏḀ-ỿ]/;

/** `text` must be width-folded already, since the atoms point into it. */
export function atomsOf(text: string): Atom[] {
  return Array.from(text.matchAll(ATOM), (match) => {
    const script = PATTERNS[match.indexOf(match[0], 1) - 1]?.[0] ?? 'other';
    const lower = match[0].toLowerCase();
    const folded = script === 'latin' ? lower.replace(/['’ ]/g, '') : lower;
    return {
      text: folded,
      plain: ACCENTED.test(folded) ? withoutAccents(folded) : folded,
      script,
      start: match.index,
      end: match.index + match[0].length,
      afterSpace: text[match.index - 1] === ' ',
    };
  });
}

export function isCjk(script: Script): boolean {
  return script === 'han' || script === 'hiragana' || script === 'katakana' || script === 'hangul';
}
