import { budgetFor, DEFAULT_TARGETS } from '@tracker/core/diary/budget';
import { sumNutrition } from '@tracker/core/diary/nutrition';
import { TABLE_FIELDS } from '@tracker/core/records/rows';
import { LOCALES } from '@tracker/core/records/vocabulary';
import { usesByUsual } from '@tracker/core/usuals/use-count';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { Conversation, type ConversationOptions } from '../conversation';
import { firstMiss, readCases } from '../conversation-cases';
import { MEAL_SENTENCES } from '../meals/sentences/tell';

const SHAKE = { id: 'shake', name: 'shake', kcal: 130, proteinG: 25, carbG: 3, fatG: 2 };
const CASES = readCases(new URL('../../../../bench/cases/conversation-meals.jsonl', import.meta.url));

function withShake(options?: ConversationOptions) {
  return new Conversation(options).add('usualMeal', SHAKE);
}

function itemsOnCard(chat: Conversation) {
  return chat.latestCard().entries.flatMap(({ items }) => items);
}

test.each([...new Set(CASES.map(({ group }) => group))])('the %s cases', (name) => {
  expect(CASES.filter(({ group }) => group === name).flatMap((each) => firstMiss(each) ?? [])).toEqual([]);
});

describe('only Confirm logs', () => {
  test('a card that was not confirmed is not in the diary, and the assistant says so', () => {
    const chat = new Conversation();
    expect(chat.say('add an apple').proposedEntries).toHaveLength(1);
    expect(chat.say('did you log it?').text).toMatch(/not yet/i);
    expect(chat.rows('mealEntry')).toEqual([]);
  });

  test('no reply to a meal claims that it is logged', () => {
    expect(JSON.stringify(MEAL_SENTENCES.en)).not.toMatch(/logged/i);
  });

  test('a usual is logged with its numbers, once however often Confirm is tapped', () => {
    const chat = withShake();
    chat.say('my usual shake');
    const card = chat.latestCard();
    chat.confirm(card);
    chat.confirm(card);
    const entries = chat.rows('mealEntry');
    expect(entries).toMatchObject([{ kcal: 130, proteinG: 25, carbG: 3, fatG: 2, source: 'usual' }]);
    expect(usesByUsual(entries).get('shake')?.useCount).toBe(1);
    expect(budgetFor(entries, DEFAULT_TARGETS).remaining.kcal).toBe(1870);
  });

  test('changing or deleting a usual leaves what was logged', () => {
    const chat = withShake();
    chat.say('my shake');
    chat.confirm();
    chat.add('usualMeal', { ...SHAKE, kcal: 160 }).write({ remove: [{ table: 'usualMeal', id: 'shake' }] });
    expect(chat.rows('mealEntry')).toMatchObject([{ kcal: 130 }]);
  });
});

describe('a first card', () => {
  test('comes at once, with the amounts that were assumed', () => {
    const chat = new Conversation();
    chat.say('toast with a little butter');
    expect(itemsOnCard(chat)).toMatchObject([{ grams: expect.any(Number) }, { grams: expect.any(Number) }]);
  });

  test('reads a weight as grams, and refuses what is over the limit instead of clamping it', () => {
    const chat = new Conversation();
    expect(chat.say('75 g dry lentils, 351 kcal per 100 g').proposedEntries).toMatchObject([{ kcal: 263 }]);
    const refused = chat.say('3 kg of dry lentils');
    expect(refused.proposedEntries).toEqual([]);
    expect(refused.text).toContain('5000');
  });

  test('names what it could not count, and the user’s figure becomes that food', () => {
    const chat = new Conversation();
    expect(chat.say('I had some zorblat').text).toMatch(/not counted.*zorblat/i);
    chat.say('about 300');
    chat.confirm();
    expect(chat.say('two zorblats').proposedEntries).toMatchObject([{ kcal: 600 }]);
  });

  test('files last night under the day before the message was written', () => {
    const chat = new Conversation({ sentAt: '2027-01-04T23:00:00.000Z', timeZone: 'Asia/Tokyo' });
    expect(chat.say('pizza last night').proposedEntries).toMatchObject([{ day: '2027-01-04' }]);
  });
});

describe('before Confirm', () => {
  test('a correction supersedes the card and leaves the other items alone', () => {
    const chat = new Conversation();
    chat.say('chicken 200 kcal, pudding 220 kcal');
    const { id, entries } = chat.latestCard();
    expect(chat.say('the pudding is 150 kcal').proposedEntries).toMatchObject([{ kcal: 350 }]);
    expect(itemsOnCard(chat)[0]).toEqual(entries[0]?.items[0]);
    chat.confirm(chat.rows('card').find((card) => card.id === id));
    expect(chat.rows('mealEntry')).toEqual([]);
  });

  test('a new meal leaves the pending card pending, and "never mind" drops only the last', () => {
    const chat = new Conversation();
    for (const text of ['a banana', 'a flat white', 'never mind']) chat.say(text);
    expect(chat.rows('card').map(({ status }) => status)).toEqual(['pending', 'discarded']);
  });

  test('a part of a dish can be left out or swapped', () => {
    const chat = new Conversation();
    const whole = chat.say('a cheeseburger').proposedEntries[0]!.kcal;
    expect(chat.say('no cheese').proposedEntries[0]?.kcal).toBeLessThan(whole);
    chat.say('a latte');
    chat.say('oat milk instead');
    expect(chat.latestCard().entries[0]?.name).toMatch(/latte.*oat|oat.*latte/i);
  });
});

describe('after Confirm', () => {
  function withEggs() {
    const chat = new Conversation();
    chat.say('2 eggs, 140 kcal');
    chat.confirm();
    return chat;
  }

  test('a correction changes the same entry, and only once confirmed', () => {
    const chat = withEggs();
    const [entry] = chat.rows('mealEntry');
    chat.say('actually it was four');
    chat.say('no wait, three');
    expect(chat.latestCard()).toMatchObject({
      before: [{ id: entry?.id, kcal: 140 }],
      entries: [{ kcal: 210 }],
    });
    expect(chat.rows('mealEntry')).toEqual([entry]);
    chat.confirm();
    expect(chat.rows('mealEntry')).toMatchObject([{ id: entry?.id, kcal: 210 }]);
  });

  test.each(['delete that', 'delete the eggs'])('"%s" proposes a deletion', (text) => {
    const chat = withEggs();
    chat.say(text);
    expect(chat.rows('mealEntry')).toHaveLength(1);
    chat.confirm();
    expect(chat.rows('mealEntry')).toEqual([]);
  });

  test('an older entry is found by its food or by its time', () => {
    const chat = new Conversation();
    for (const text of ['a 500 kcal burrito for lunch', 'a 250 kcal bagel for breakfast', 'a banana']) {
      chat.say(text);
      chat.confirm();
    }
    chat.say('the burrito was 650 kcal');
    expect(chat.latestCard()).toMatchObject({ before: [{ kcal: 500 }], entries: [{ kcal: 650 }] });
    chat.say('delete breakfast');
    expect(chat.latestCard()).toMatchObject({ before: [{ kcal: 250 }], entries: [] });
  });

  test('hours later, "add an apple" is a meal of its own', () => {
    const chat = withEggs();
    chat.sentAt = '2027-01-06T23:00:00.000Z';
    chat.say('add an apple');
    expect(chat.latestCard()).toMatchObject({ before: [], entries: [{ name: 'Apple' }] });
  });
});

describe('saving a usual', () => {
  test.each([
    ['en', '2 eggs and toast', 'save that as my work lunch', 'work lunch'],
    ['es', 'dos huevos y una manzana', 'guárdalo como Cena rápida', 'Cena rápida'],
    ['fr', 'deux œufs et une pomme', 'enregistre ça comme « repas express »', 'repas express'],
    ['ja', '卵2個とバナナ', 'これを「筋トレ飯」として保存して', '筋トレ飯'],
    ['ko', '계란 두 개랑 바나나', '이거 헬스 식단으로 저장해 줘', '헬스 식단'],
    ['zh-Hans', '两个鸡蛋和一根香蕉', '把这个保存为健身餐', '健身餐'],
    ['zh-Hant', '兩顆雞蛋和一根香蕉', '存成健身餐', '健身餐'],
  ] as const)('by saying so in %s', (locale, meal, wish, name) => {
    const chat = new Conversation({ locale });
    const [{ kcal } = { kcal: 0 }] = chat.say(meal).proposedEntries;
    expect(chat.say(wish).message?.savedUsuals).toMatchObject([{ name }]);
    expect(chat.rows('mealEntry')).toEqual([]);
    expect(chat.say(name).proposedEntries).toMatchObject([{ name, kcal, source: 'usual' }]);
  });

  test('a name that is taken is replaced only on request', () => {
    const chat = withShake();
    chat.say('a 300 kcal smoothie');
    expect(chat.say('save it as Shakes').message?.choices).toEqual(['Replace']);
    expect(chat.rows('usualMeal')).toMatchObject([{ kcal: 130 }]);
    chat.say('Replace');
    expect(chat.rows('usualMeal')).toMatchObject([{ id: 'shake', name: 'shake', kcal: 300 }]);
  });

  test('one that goes by the names of its foods does not multiply their amounts', () => {
    const chat = new Conversation();
    const [{ kcal } = { kcal: 0 }] = chat.say('2 eggs and toast, save that as a usual').proposedEntries;
    expect(chat.say('eggs and toast').proposedEntries).toMatchObject([{ kcal, source: 'usual' }]);
    expect(chat.say('2 eggs and toast').proposedEntries).toMatchObject([{ kcal, source: 'text' }]);
    expect(chat.say('an egg and toast').proposedEntries[0]?.kcal).toBeLessThan(kcal);
  });

  test('a change for this once leaves the usual as it is', () => {
    const chat = new Conversation();
    chat.say('oatmeal 150 kcal and a banana 100 kcal, save that as my power bowl');
    const saved = chat.rows('usualMeal');
    expect(chat.say('my power bowl, no banana').proposedEntries).toMatchObject([
      { kcal: 150, source: 'usual' },
    ]);
    expect(chat.say('make that two').proposedEntries).toMatchObject([{ kcal: 300 }]);
    chat.confirm();
    expect(chat.rows('usualMeal')).toEqual(saved);
  });
});

test.each(['the second one', '2', 'I’ll have option 2'])(
  '"%s" picks a suggestion with the numbers shown',
  (text) => {
    const chat = new Conversation();
    const { name, kcal } = chat.say('what should I eat?').message!.suggestions[1]!.entry;
    expect(chat.say(text).proposedEntries).toMatchObject([{ name, kcal }]);
  },
);

test('whatever is said, every row is one that a device accepts, and totals are the sum of their items', () => {
  const phrases = [
    ...CASES.flatMap(({ turns }) => turns.map(({ say }) => say)),
    '0',
    '0.001',
    '99999',
    '1/0',
    'x'.repeat(300),
  ];
  const text = fc.array(
    fc.oneof(fc.constantFrom(...phrases), fc.string({ unit: 'grapheme', maxLength: 4 })),
    { maxLength: 2 },
  );
  const turns = fc.array(fc.tuple(text, fc.boolean()), { minLength: 1, maxLength: 5 });
  const property = fc.property(fc.constantFrom(...LOCALES), turns, (locale, said) => {
    const chat = withShake({ locale });
    for (const [words, confirms] of said) {
      if (chat.say(words.join(' ')).proposedEntries.length > 0 && confirms) chat.confirm();
    }
    for (const table of ['card', 'chatMessage', 'mealEntry', 'usualMeal', 'food'] as const) {
      for (const row of chat.rows(table)) TABLE_FIELDS[table].parse(row);
    }
    for (const entry of chat.rows('card').flatMap(({ entries }) => entries)) {
      expect(entry).toMatchObject(sumNutrition(entry.items));
    }
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
