import { withoutAccents } from '../text/names';
import { normaliseDigits, parseNumber } from '../text/numbers';
import { simplifyHan } from '../text/simplified-han';
import { UNIT_WORDS, type LabelUnit } from './label-words';
import { withoutStraySpaces } from './text-rows';

export function foldLabelText(text: string): string {
  const folded = withoutAccents(normaliseDigits(text).toLowerCase()).replace(/\p{Script=Han}/gu, simplifyHan);
  return withoutStraySpaces(folded).replace(/(?<=\p{Script=Hangul}) +(?=\p{Script=Hangul})/gu, '');
}

/** The source of a pattern that matches the longest of these words in folded text. */
export function anyOf(words: readonly string[]): string {
  const longestFirst = words.map(foldLabelText).sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.join('|')})`;
}

export function keyOfWord<Key extends string>(lists: Record<Key, string[]>, word: string): Key | undefined {
  return (Object.keys(lists) as Key[]).find((key) => lists[key].map(foldLabelText).includes(word));
}

const REPAIRS: readonly (readonly [RegExp, string])[] = [
  // Letters that stand for digits: "Og", "2OO", "lg".
  [/(?<![a-z])o(?= ?g\b|[.,]\d)/g, '0'],
  [/(?<=\d[.,]?o*)o(?![a-fh-jl-z][a-z]|z)/g, '0'],
  [/(?<![a-z])[li|](?=\d*g\b)/g, '1'],
  // A bracketed weight whose g became a 9: "(509)".
  [/(?<=\(\d+)9(?=\))/g, 'g'],
  // Spaces inside a number: "8. 5 g", "1 240 kJ".
  [/(?<=\d[.,]) (?=\d{1,2}(?!\d))/g, ''],
  [/(?<=(?:^|[^\d.,])[1-3]) (?=\d{3} ?kj)/g, ''],
  // Shares of a day, and the footnote that says what a day is.
  [/\d+(?:[.,]\d+)? ?%/g, ' '],
  [/(?:8[ ,.]?400 ?kj\W*)?\b2[ ,.]?000 ?k?cal[a-z]*|calories:? 2,000 2,500/g, ' '],
];

/** Mends what recognisers get wrong in figures, and drops the figures that are not amounts. */
export function repairFigures(folded: string): string {
  return REPAIRS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), folded);
}

export interface Figure {
  value: number;
  unit: LabelUnit | null;
}

export const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const TOKEN = new RegExp(`${NUMBER}|(?<![a-z])${anyOf(Object.values(UNIT_WORDS).flat())}(?![a-z])`, 'g');

/** Either mark may be the decimal one. Labels never print three decimals, so "1.240" is 1240. */
export function labelNumber(printed: string): number | null {
  return parseNumber(printed.replace('.', ','), 'en');
}

/** Reads "837 kJ / 200 kcal", "kJ 837 kcal 200" and "(kJ/kcal) 837/200" alike. */
export function figuresIn(text: string): Figure[] {
  const tokens = (text.match(TOKEN) ?? []).flatMap(
    (token) => keyOfWord(UNIT_WORDS, token) ?? labelNumber(token) ?? [],
  );
  const unitsComeFirst = typeof tokens[0] === 'string';
  const figures: Figure[] = [];
  let leading: LabelUnit[] = [];
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    if (typeof token === 'string') {
      leading = typeof tokens[index - 1] === 'string' ? [...leading, token] : [token];
    } else if (unitsComeFirst) {
      figures.push({ value: token, unit: leading[0] ?? null });
      leading = [...leading.slice(1), ...leading.slice(0, 1)];
    } else {
      figures.push({ value: token, unit: typeof next === 'string' ? next : null });
    }
  });
  return figures;
}
