import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cues, foldText } from '../cues';

const matches = (line: string, text: string) => cues(line).test(foldText(text).key);

test.each([
  ['ham', 'a HAM roll', 'a hamburger'],
  ['crème brûlée', 'Creme-Brulee', 'creme'],
  ["don't", 'I dont', 'donut'],
  ['(a|the) [big] pie', 'the pie', 'big pie'],
  ['hurt*', 'hurting', 'yoghurt'],
  ['no ~ today', 'no more cake today', `no ${'very '.repeat(10)}today`],
  ['# kg', '７２,５kg', 'some kg'],
  ['^no$', 'No', 'no thanks'],
  ['<배>', '배 먹었어', '배추'],
  ['过敏', '過敏', '敏'],
  ['a.m', 'a.m', 'arm'],
])('%s is in "%s" and not in "%s"', (line, holds, lacks) => {
  expect([matches(line, holds), matches(line, lacks)]).toEqual([true, false]);
});

test('no phrases match nothing', () => {
  expect(cues().test('')).toBe(false);
});

test('matches are found from the left, however often the cues are used', () => {
  const fruit = cues('fig|pear');
  expect(fruit.findAll('pear, fig')).toEqual([
    { start: 0, end: 4 },
    { start: 6, end: 9 },
  ]);
  expect(fruit.find('pear, fig')).toEqual({ start: 0, end: 4 });
  expect(fruit.erase('a fig roll')).toBe('a     roll');
  expect(cues('[fig]').findAll('no fig')).toEqual([{ start: 3, end: 6 }]);
});

test('a key is as long as its text, so that one span fits both', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
      const { text, key } = foldText(`İœ${typed}`);
      expect(key).toHaveLength(text.length);
    }),
    { seed: 1 },
  );
});
