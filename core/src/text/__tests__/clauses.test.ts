import { expect, test } from 'vitest';

import { splitClauses, withoutClauses } from '../clauses';
import { cues, foldText } from '../cues';

const split = (typed: string) => splitClauses(foldText(typed), cues('but'));

test.each([
  ['Toast, eggs but no ham.', ['Toast', 'eggs', 'no ham']],
  ['1,5 l of milk at 7:30; 2.5 buns', ['1,5 l of milk at 7:30', '2.5 buns']],
  ['ご飯、味噌汁。お茶', ['ご飯', '味噌汁', 'お茶']],
  ['🍕 "pizza"!!\n\n…', ['pizza']],
  ['?!', []],
])('%j', (typed, texts) => {
  expect(split(typed).map(({ text }) => text)).toEqual(texts);
});

test('a clause knows its sentence, and whether it is asked', () => {
  expect(
    split('Soup, bread. Is that much 🙂 ? ¿y ahora').map((each) => [each.sentence, each.isAsked]),
  ).toEqual([
    [0, false],
    [0, false],
    [1, true],
    [2, true],
  ]);
});

test('a dropped clause takes its punctuation with it', () => {
  const whole = foldText('I avoid dairy, had toast. Thanks!');
  const clauses = splitClauses(whole);
  expect(withoutClauses(whole, clauses, new Set(clauses.slice(0, 1)))).toBe('had toast. Thanks!');
});
