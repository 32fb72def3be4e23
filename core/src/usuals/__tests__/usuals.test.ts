import { describe, expect, test } from 'vitest';

import { mealFromItems } from '../../cards/meal';
import { cardIdFor, entryIdFor } from '../../records/ids';
import { mealItemSchema } from '../../records/meals';
import type { Locale } from '../../records/vocabulary';
import { likelyUsuals } from '../likely-usuals';
import { usualToAutoSave } from '../repeat-meal';
import { usesByUsual } from '../use-count';
import { usualCardFor } from '../usual-card';
import { mealFromUsual, usualFromMeal } from '../usual-entry';
import { clashingUsual, type Usual } from '../usual-names';

function usual(name: string, kcal: number, aliases: string[] = []): Usual {
  return { table: 'usualMeal', id: name, name, aliases, kcal, proteinG: 25, carbG: 3, fatG: 2, items: [] };
}

function meal(day: string, ...foods: string[]) {
  const items = foods.map((name) => mealItemSchema.parse({ name, foodId: name, kcal: 100 }));
  return mealFromItems(items, { eatenAt: `2027-01-0${day}T12:00:00.000Z`, timeZone: 'UTC', source: 'text' });
}

const shake = usual('shake', 130, ['protein shake']);
const oats = usual('overnight oats', 380);
const sentAt = '2027-01-06T20:00:00.000Z';
const habits = [
  mealFromUsual(oats, '2027-01-04T07:30:00.000Z', 'UTC'),
  mealFromUsual(oats, '2027-01-05T08:10:00.000Z', 'UTC'),
  mealFromUsual(shake, '2027-01-05T19:00:00.000Z', 'UTC'),
];

function card(text: string, usuals = [shake, oats], locale: Locale = 'en', entries: typeof habits = []) {
  return usualCardFor({ id: 'm', text, locale, sentAt, timeZone: 'UTC' }, usuals, entries);
}

describe('a card made on the device', () => {
  test('has the usual’s numbers and ids that the server derives too', () => {
    expect(card('my usual shake')).toMatchObject({
      id: cardIdFor('m'),
      status: 'pending',
      entries: [
        {
          id: entryIdFor(cardIdFor('m'), 0),
          name: 'shake',
          kcal: 130,
          proteinG: 25,
          carbG: 3,
          fatG: 2,
          source: 'usual',
        },
      ],
    });
  });

  test.each<[string, number]>([
    ['ＰＲＯＴＥＩＮ  Shakes!', 130],
    ['half my shake', 65],
    ['shake ×2', 260],
    ['one and a half shakes', 195],
    ['2 shakes + my overnight oats', 640],
    ['had my shake, times two', 260],
  ])('for "%s"', (text, kcal) => {
    expect(card(text)?.entries[0]?.kcal).toBe(kcal);
  });

  test.each<[string, string, Locale, number | undefined]>([
    ['thé vert', 'the vert', 'fr', 100],
    ['pâté', 'pâte', 'fr', undefined],
    ['café con leche', 'dos cafes con leche', 'es', 200],
    ['プロテイン', 'いつものﾌﾟﾛﾃｲﾝ、半分', 'ja', 50],
    ['パン', 'バン', 'ja', undefined],
    ['パン', 'パンナコッタ', 'ja', undefined],
    ['두유라떼', '두유 라떼 두 잔 마셨어', 'ko', 200],
    ['김', '김치', 'ko', undefined],
    ['燕麦杯', '吃了兩份燕麥杯', 'zh-Hant', 200],
    ['茶', '茶叶蛋', 'zh-Hans', undefined],
  ])('with the usual %s, for "%s"', (name, text, locale, kcal) => {
    expect(card(text, [usual(name, 100)], locale)?.entries[0]?.kcal).toBe(kcal);
  });

  test.each([
    'milkshake',
    'didn’t have my shake',
    'how much protein is in my shake?',
    'my shake?',
    'my shake tomorrow',
    'my shake and a banana',
    'and my shake',
    'it was my shake',
    '200 g of shake',
    '100 shakes',
    '0 shakes',
    'shake for breakfast and overnight oats for lunch',
    'the usual',
  ])('is left to the server for "%s"', (text) => {
    expect(card(text)).toBeNull();
  });

  test('follows habit for "the usual" and for a named meal', () => {
    expect(card('the usual', undefined, 'en', habits)?.entries[0]?.name).toBe('shake');
    expect(card('my usual breakfast', undefined, 'en', habits)?.entries[0]).toMatchObject({
      name: 'overnight oats',
      eatenAt: '2027-01-06T08:00:00.000Z',
    });
  });
});

test('the likeliest usual depends on the hour', () => {
  const at = (now: string) => likelyUsuals([shake, oats], habits, now, 'UTC').map(({ name }) => name);
  expect(at('2027-01-06T08:00:00Z')).toEqual(['overnight oats', 'shake']);
  expect(at('2027-01-06T20:00:00Z')).toEqual(['shake', 'overnight oats']);
});

test('uses are counted from entries', () => {
  expect(usesByUsual(habits).get(oats.id)).toEqual({ useCount: 2, lastUsedAt: '2027-01-05T08:10:00.000Z' });
});

test('a usual whose totals were edited logs those totals, not its parts', () => {
  const edited = { ...usualFromMeal(meal('1', 'egg', 'toast'), 'Brunch'), kcal: 260 };
  expect(mealFromUsual(edited, sentAt, 'UTC')).toMatchObject({
    kcal: 260,
    items: [{ name: 'Brunch', kcal: 260 }],
  });
});

test('names and aliases clash after normalising', () => {
  expect(clashingUsual(['Protein-Shakes'], [shake, oats])).toBe(shake);
  expect(clashingUsual(['SHAKE'], [shake, oats], shake.id)).toBeNull();
});

describe('a repeated meal', () => {
  const first = meal('4', 'egg', 'toast');
  const again = meal('5', 'toast', 'egg');

  test('is saved on its second day, not twice in one', () => {
    expect(usualToAutoSave(again, [first], [], () => false)).toMatchObject({ name: 'Toast, egg', kcal: 200 });
    expect(usualToAutoSave(first, [first], [], () => false)).toBeNull();
    expect(usualToAutoSave(meal('5', 'egg'), [first], [], () => false)).toBeNull();
  });

  test('is not saved again, nor once removed, however it is worded', () => {
    const saved = usualToAutoSave(again, [first], [], () => false)!;
    const reworded = meal('6', 'egg', 'toast');
    expect(usualToAutoSave(reworded, [first], [{ ...saved, name: 'Brunch' }], () => false)).toBeNull();
    expect(usualToAutoSave(reworded, [first], [], (id) => id === saved.id)).toBeNull();
  });
});
