import { normaliseDigits } from './numbers';

// Singular and plural meet at one stem, which need not be a word: cookie, cookies → cooky.
const PLURAL_ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/(..)ies?$/, '$1y'],
  [/(l|ea|oa)ves$/, '$1f'],
  [/(ue|[ií])ces?$/, '$1z'],
  [/(au|ou)x$/, '$1'],
  [/(.(?:ch|sh|ss)|..[xolnr])es?$/, '$1'],
  [/(.[^s])s$/, '$1'],
];

function withoutPlural(word: string): string {
  const ending = PLURAL_ENDINGS.find(([pattern]) => pattern.test(word));
  return ending ? word.replace(ending[0], ending[1]) : word;
}

/** Takes the accents off Latin letters only: the marks on kana make a different word. */
export function withoutAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/gi, '$1')
    .normalize('NFC')
    .replace(/œ/g, 'oe');
}

/** The words of a name, with case, width, punctuation and plurals folded. */
export function nameWords(text: string): string[] {
  const folded = normaliseDigits(text).toLowerCase().replace(/['’]/g, '').replace(/œ/g, 'oe');
  return (folded.match(/\d+[.,]\d+|[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu) ?? []).map(withoutPlural);
}

/** Equal for names that differ only in case, width, spacing, punctuation or plurals. It holds no spaces. */
export function nameKey(text: string): string {
  return nameWords(text).join('');
}

/** `nameKey` without Latin accents, for a name typed in a hurry. Try `nameKey` first: pâte is not pâté. */
export function looseNameKey(text: string): string {
  return nameKey(withoutAccents(text.toLowerCase()));
}
