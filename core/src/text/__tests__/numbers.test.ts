import { expect, it } from 'vitest';

import { parseEnergy, parseNumber } from '../numbers';

it.each([
  ['93,5', 'en', 93.5],
  ['1,5', 'en', 1.5],
  ['1.5', 'fr', 1.5],
  ['1,200', 'en', 1200],
  ['1,200', 'fr', 1.2],
  ['1.200', 'es', 1200],
  ['0,500', 'en', 0.5],
  ['1 200', 'fr', 1200],
  ['1\u202f200,5', 'fr', 1200.5],
  ['1,200.5', 'es', 1200.5],
  ['１３０', 'ja', 130],
  ['１．５', 'ja', 1.5],
  ['½', 'en', 0.5],
  ['1½', 'en', 1.5],
  ['1 1/2', 'en', 1.5],
  [' .5 ', 'en', 0.5],
] as const)('reads %j in %s as %d', (typed, locale, value) => {
  expect(parseNumber(typed, locale)).toBe(value);
});

it.each(['', 'abc', '-5', '1,2,3', '1/0', '1e3', '12 34'])('does not guess at %j', (typed) => {
  expect(parseNumber(typed, 'en')).toBeNull();
});

it('converts kilojoules, and leaves kcal alone', () => {
  expect(parseEnergy('837 kJ', 'en')).toBeCloseTo(200, 0);
  expect(parseEnergy('２００ｋｃａｌ', 'ja')).toBe(200);
});
