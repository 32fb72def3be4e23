import type { Locale } from '../records/vocabulary';

export const KJ_PER_KCAL = 4.184;

const DECIMAL_COMMA_LOCALES: readonly Locale[] = ['es', 'fr'];
const FRACTION = /^(?:(\d+) )?(\d+)\/(\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/** Folds widths, and writes "1½" as "1 1/2" rather than the "11⁄2" that NFKC alone gives. */
export function normaliseDigits(text: string): string {
  return text
    .replace(/(\p{Nd})(?=[¼-¾⅐-⅞])/gu, '$1 ')
    .normalize('NFKC')
    .replace(/⁄/g, '/');
}

/** Reads one non-negative number as people type it: 1,5 · 1.5 · 1,200 · 1 200 · １３０ · 1½. */
export function parseNumber(typed: string, locale: Locale): number | null {
  const text = normaliseDigits(typed).trim().replace(/\s+/g, ' ');
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    return Number(denominator) === 0 ? null : Number(whole) + Number(numerator) / Number(denominator);
  }
  const [, digits = '', separator, decimals] = GROUPED.exec(text) ?? [];
  const decimalMark = DECIMAL_COMMA_LOCALES.includes(locale) ? ',' : '.';
  const isLoneDecimalMark = separator === decimalMark && !decimals && digits.split(decimalMark).length === 2;
  if (separator && !isLoneDecimalMark) return Number(`${digits.replace(/\D/g, '')}.${decimals ?? 0}`);
  return PLAIN.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Reads an energy in kcal, converting one that is marked as kilojoules. */
export function parseEnergy(typed: string, locale: Locale): number | null {
  const [, digits = '', unit = ''] =
    /^(.*?)(kj|kcal|cal|calories?)?$/i.exec(normaliseDigits(typed).trim()) ?? [];
  const value = parseNumber(digits, locale);
  return value !== null && unit.toLowerCase() === 'kj' ? value / KJ_PER_KCAL : value;
}
