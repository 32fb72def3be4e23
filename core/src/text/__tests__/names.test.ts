import { expect, it } from 'vitest';

import { looseNameKey, nameKey } from '../names';

it.each([
  ['Greek  Yogurts!', 'greek yogurt'],
  ['berries', 'berry'],
  ['cookies', 'cookie'],
  ['sandwiches', 'sandwich'],
  ['tomatoes', 'tomato'],
  ['frijoles', 'frijol'],
  ['nueces', 'nuez'],
  ['gâteaux', 'gâteau'],
  ["mom's pie", 'moms pie'],
  ['ﾌﾟﾛﾃｲﾝ', 'プロテイン'],
  ['김치 찌개', '김치찌개'],
])('gives "%s" the key of "%s"', (first, second) => {
  expect(nameKey(first)).toBe(nameKey(second));
});

it('folds Latin accents only in the loose key, and kana marks in neither', () => {
  expect(nameKey('pâte')).not.toBe(nameKey('pâté'));
  expect(looseNameKey('Thé vert')).toBe(looseNameKey('the vert'));
  expect(looseNameKey('パン')).not.toBe(looseNameKey('バン'));
});
