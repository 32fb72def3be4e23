import { TONES, type Locale } from '@tracker/core/records/vocabulary';
import { expect, test } from 'vitest';

import { readFoods } from '../../foods/read-foods';
import { Conversation } from '../conversation';
import { EMPTY_READING } from '../reading';

function withUsuals(usuals: Record<string, string>): Conversation {
  const chat = new Conversation();
  for (const [name, meal] of Object.entries(usuals)) {
    chat.say(meal);
    chat.confirm();
    chat.say(`save that as ${name}`);
  }
  return chat;
}

const itemsOf = (reply) => reply.proposedEntries.flatMap(({ items }) => items);
const offered = (reply) => reply.message.suggestions.map(({ entry }) => entry);

test('"my usual coffee" is the only usual that is one, asks between two, and is never a tea', () => {
  const one = withUsuals({ wakeup: 'a latte', calm: 'green tea' }).say('my usual coffee');
  expect(itemsOf(one)).toMatchObject([{ name: 'latte', origin: 'usual' }]);
  const two = withUsuals({ wakeup: 'a latte', jolt: 'an espresso' }).say('my usual coffee');
  expect(two.message?.choices).toEqual(['wakeup', 'jolt']);
  expect(withUsuals({ calm: 'green tea' }).say('my usual coffee').proposedEntries).toEqual([]);
});

test('"both" answers "which one?"', () => {
  const chat = withUsuals({ 'gym shake': 'a protein shake', 'treat shake': 'a milkshake' });
  chat.say('my usual shake');
  expect(itemsOf(chat.say('both'))).toHaveLength(2);
});

test('a question scales a usual', () => {
  const chat = new Conversation().add('usualMeal', { name: 'shake', kcal: 300 });
  expect(chat.say('how many calories in half my shake?').text).toContain('**150 kcal**');
});

test.each([
  'what did I eat on December 1?',
  'what did I have 2 months ago',
  'how much protein did I have 6 weeks ago?',
])('"%s" is not told that nothing is logged', (text) =>
  expect(new Conversation().say(text).text).toContain('only the last month'),
);

test('the last time, the targets and a comparison come from the diary', () => {
  const chat = new Conversation();
  chat.say('pizza on Monday');
  chat.confirm();
  expect(chat.say('when did I last have pizza?').text).toContain('Monday, January 4');
  expect(chat.say('when did I last have sushi?').text).toContain('don’t see');
  expect(chat.say("what's my calorie goal").text).toContain('**2000 kcal**');
  expect(chat.say('which has more calories, a banana or an apple?').text).toMatch(/Banana: .*Apple: /);
});

test('suggestions hold earlier meals of that hour, and follow "something else" and "lighter"', () => {
  const chat = new Conversation();
  chat.say('salmon, potatoes and broccoli last night');
  chat.confirm();
  const first = offered(chat.say('what should I eat?'));
  expect(first.map(({ name }) => name)).toContain(chat.rows('mealEntry')[0]?.name);
  const second = offered(chat.say('something else'));
  expect(second.filter(({ name }) => first.some((each) => each.name === name))).toEqual([]);
  const kcal = (entries) => entries.reduce((sum, entry) => sum + entry.kcal, 0);
  expect(kcal(offered(chat.say('anything lighter?')))).toBeLessThan(kcal(second));
});

test('suggestions keep under a limit that the question gives', () => {
  const entries = offered(new Conversation().say('what can I have under 300 calories?'));
  expect(entries.map(({ kcal }) => kcal <= 300)).toEqual([true, true, true]);
});

test.each(['No dairy, please', 'Lactose intolerant', 'Alergia a la leche', 'ヴィーガン'])(
  'a menu respects "%s" synced as text only',
  (text) => {
    const chat = new Conversation().add('memoryItem', {
      kind: 'restriction',
      text,
      createdAt: '2027-01-01T00:00:00Z',
    });
    const menu = ['mac and cheese', 'apple'].map((name) => ({
      name,
      description: '',
      foods: readFoods(name, 'en', []),
      dietTags: [],
    }));
    expect(
      offered(chat.say('', { kind: 'menu' }, { ...EMPTY_READING, menu })).map(({ name }) =>
        name.toLowerCase(),
      ),
    ).toEqual(['apple']);
  },
);

test.each<[string, Locale]>([
  ['Sarah had a burger', 'en'],
  ['田中さんがラーメンを食べた', 'ja'],
  ['민수가 햄버거 먹었어', 'ko'],
  ['小王吃了汉堡', 'zh-Hans'],
  ["what's the capital of France?", 'en'],
])('"%s" gets an answer and no card', (text, locale) => {
  expect(new Conversation({ locale }).say(text)).toMatchObject({ proposedEntries: [], failed: false });
});

test('"just made" starts a meal of its own, and doubt changes nothing', () => {
  const chat = new Conversation();
  chat.say('a salad');
  chat.say('just made a smoothie');
  expect(chat.say('that seems high').text).toContain('only an estimate');
  expect(chat.rows('card').map(({ status }) => status)).toEqual(['pending', 'pending']);
});

test.each(TONES)('the %s tone never greets two meals in a row with the same words', (tone) => {
  const chat = new Conversation().add('preference', { id: 'tone', tone });
  const texts = ['toast', 'an apple', 'soup', 'a taco', 'rice', 'a pear', 'sushi', 'a bagel'].map(
    (meal) => chat.say(`just had ${meal}`).text,
  );
  expect(texts.filter((text, at) => text === texts[at - 1])).toEqual([]);
});

test.each([
  ['en', 'a latte', 'but with oat milk', 'a latte with oat milk'],
  ['en', 'toast and a flat white', 'oat milk instead', 'toast and a flat white with oat milk'],
  ['fr', 'un latte', "mais avec du lait d'avoine", "un latte au lait d'avoine"],
] as const)('in %s, "%s" then "%s" gives the foods of "%s"', (locale, meal, change, atOnce) => {
  const chat = new Conversation({ locale });
  chat.say(meal);
  const foodsOf = (reply) => itemsOf(reply).map(({ foodId, kcal }) => ({ foodId, kcal }));
  expect(foodsOf(chat.say(change))).toEqual(foodsOf(new Conversation({ locale }).say(atOnce)));
});

test('more of what a dish holds comes on top of it', () => {
  const chat = new Conversation();
  const [before] = chat.say('a cheeseburger').proposedEntries;
  expect(chat.say('plus cheese').proposedEntries[0].kcal).toBeGreaterThan(before.kcal);
});

test('a meal that the user forgot to log is its own entry, and a forgotten item joins the last', () => {
  const afterPizza = (text: string) => {
    const chat = new Conversation();
    chat.say('a slice of pizza');
    chat.confirm();
    return itemsOf(chat.say(text)).map(({ name }) => name);
  };
  expect(afterPizza('forgot to log an apple')).toEqual(['apple']);
  expect(afterPizza('forgot the apple')).toEqual(['pizza', 'apple']);
});

test('in Korean, eating with someone is the user’s meal, and their eating is not', () => {
  const entriesFor = (text: string) => new Conversation({ locale: 'ko' }).say(text).proposedEntries.length;
  expect(['친구들이랑 삼겹살 먹었어', '친구랑 동생이 피자 먹었어'].map(entriesFor)).toEqual([1, 0]);
});
