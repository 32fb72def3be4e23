import { expect, test } from 'vitest';

import { entry, message } from '../../../__tests__/support';
import { cannedReply } from '../../../stand-in/canned-replies';
import { FAILED, newFood, serverWithModel } from '../../model-reader/__tests__/support';
import { printedDishes } from '../menu-lines';

const { model, device, logged } = await serverWithModel();

const JPEG = Buffer.from('\xff\xd8\xff\xe0 a private picture of lunch', 'latin1').toString('base64');
const photoOf = (kind, fields = {}) => ({ ...message(''), kind, photo: JPEG, ...fields });
const menuOf = (text, locale = 'en') => ({ ...message(text), kind: 'menu', locale });
const seen = (...foods) => ({ answer: { foods } });
const dish = (said, kcal, dietTags = []) => ({
  said,
  id: null,
  description: null,
  grams: 200,
  newFood: newFood(said, kcal / 2, { dietTags }),
});
const suggestionsOf = ({ rows }) => rows.find(({ role }) => role === 'assistant').suggestions;
const offered = (reply) => suggestionsOf(reply).map(({ entry, overBudget }) => [entry.name, overBudget]);
const eaten = (kcal) => entry('eaten', { kcal, eatenAt: new Date().toISOString() });
const restriction = (text, dietTags) => ({
  table: 'memoryItem',
  id: text,
  kind: 'restriction',
  text,
  dietTags,
});

test('a plate gives an ordinary card, costs one photo, and is neither stored nor logged', async () => {
  const user = await device();
  const reply = await user.send(photoOf('plate'), seen(dish('broccoli', 800), dish('moonfizz', 120)));
  const [{ source, items }] = reply.proposedEntries;
  expect(model.requests[0].images).toEqual([`data:image/jpeg;base64,${JPEG}`]);
  expect(source).toBe('photo');
  expect(items[0].kcal).toBeLessThan(100);
  expect(items[1]).toMatchObject({ kcal: 120, grams: 200 });
  expect(reply.allowance).toMatchObject({ photosUsed: 1, messagesUsed: 0 });
  await user.send(photoOf('plate'), { status: 400 });
  expect(JSON.stringify([await user.client.pullAll(), logged])).not.toContain(JPEG.slice(8, 30));
});

test.each(['plate', 'menu'])('a blurred %s, or a file that is no JPEG, fails at no cost', async (kind) => {
  const user = await device();
  expect(await user.send(photoOf(kind), seen())).toMatchObject(FAILED);
  expect(await user.send(photoOf(kind, { photo: btoa('%PDF-1.7') }))).toMatchObject(FAILED);
  expect(model.requests).toEqual([]);
});

test('a huge photo is refused by its limit', async () => {
  const photo = Buffer.alloc(4 * 1024 * 1024 + 1).toString('base64');
  expect(await (await device()).send(photoOf('plate', { photo }))).toEqual({
    error: 'too_large',
    message: 'The photo is larger than 4 MB.',
  });
});

test.each(['plate', 'menu'])('without consent, a %s photo says that it needs a model', async (kind) => {
  const reply = await (await device(undefined, 'declined')).send(photoOf(kind));
  expect(reply).toMatchObject({ ...FAILED, text: expect.stringContaining('needs an AI model') });
  expect(model.requests).toEqual([]);
});

test('a menu offers what fits and suits, or else the nearest, marked as over', async () => {
  const user = await device();
  const menu = seen(
    dish('Zorb', 800),
    dish('Quux', 400),
    dish('Blap', 300, ['dairy']),
    dish('Snid', 300, null),
    { ...dish('Frob', 300), description: 'topped with parmesan' },
  );
  await user.client.push([eaten(1500), restriction('Avoids dairy', ['dairy'])]);
  const reply = await user.send(photoOf('menu'), menu);
  expect(offered(reply)).toEqual([['Quux', false]]);
  expect(reply).toMatchObject({ proposedEntries: [], allowance: { photosUsed: 1, messagesUsed: 0 } });
  expect(model.requests[0].raw).not.toContain('Avoids dairy');
  await user.client.push([{ ...eaten(400), id: 'more' }]);
  expect(offered(await user.send(photoOf('menu'), menu))).toEqual([
    ['Quux', true],
    ['Zorb', true],
  ]);
});

test("with no model, a menu's lines are estimated, and descriptions count against restrictions", async () => {
  const user = await device(undefined, 'declined');
  await user.client.push([
    restriction('Allergic to peanuts', ['peanut']),
    restriction('Avoids mushrooms', []),
  ]);
  const lines = ['SALADS', 'Chicken salad $12', 'with crushed peanuts', 'MAINS', 'Grilled salmon .... 18.50'];
  const reply = await user.send(
    menuOf([...lines, 'Omelette 9', 'with mushrooms', 'The Zorblax 14'].join('\n')),
  );
  expect(offered(reply)).toEqual([['Grilled salmon', false]]);
  expect(suggestionsOf(reply)[0].entry.kcal).toBeLessThan(600);
  expect(reply.text).toContain('The Zorblax');
  expect(reply.allowance).toMatchObject({ photosUsed: 1, messagesUsed: 0 });
});

test.each([
  ['Pizza\nMargherita\ntomato, basil\n£9.50\n\n2. Calzone (v) - ham 11', ['Margherita', 'Calzone']],
  ['Entrées\nSoupe à l’oignon 8€50\nSteak frites … 19,00 €', ['Soupe à l’oignon', 'Steak frites']],
  ['Postres:\nFlan\nTarta de queso', ['Flan', 'Tarta de queso']],
  ['丼もの\n親子丼　８５０円（税込）\n天丼 ¥1,200', ['親子丼', '天丼']],
  ['식사류\n비빔밥 9,000원\n김치찌개 8000', ['비빔밥', '김치찌개']],
  ['热菜\n宫保鸡丁 38元/份\n牛肉麵 NT$180', ['宫保鸡丁', '牛肉麵']],
  ['Burger 650 kcal 12.00\nSoup 6 / 9', ['Burger 650 kcal', 'Soup']],
])('the dishes of %j', (text, names) => {
  expect(printedDishes(text).map(({ name }) => name)).toEqual(names);
});

test("the stand-in's canned plate and menu are readable", async () => {
  const user = await device();
  expect((await user.send(photoOf('plate'), cannedReply)).proposedEntries[0].items).toHaveLength(3);
  expect(offered(await user.send(photoOf('menu'), cannedReply)).length).toBeGreaterThan(2);
});
