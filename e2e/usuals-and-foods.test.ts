import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';

import { storedRows } from './support/account';
import { button, field, say } from './support/actions';
import { setUpApp } from './support/app';
import { SHAKE } from './support/rows';

const app = setUpApp();

const OATS = { ...SHAKE, id: 'oats', name: 'oats', aliases: ['porridge'], kcal: 300, carbG: 45 };

function food(name: string, fields: object = {}): object {
  const numbers = { kcal: 200, proteinG: 10, carbG: 22, fatG: 8, basis: '100g', portionGrams: 50 };
  return { table: 'food', id: name, key: name, name, origin: 'stated', ...numbers, ...fields };
}

async function choose(page: Page, row: string, action: string): Promise<void> {
  await button(page, new RegExp(`^${row}, `)).click();
  await button(page.getByRole('dialog'), new RegExp(`^${action}`)).click();
}

describe('Usual Meals', () => {
  it('logs a usual and counts it, and Undo takes both back', async () => {
    const { page, account } = await app.open({ path: '/usuals', rows: [SHAKE] });
    await button(page, 'Log shake, 130 kcal').click();
    await page.getByText('Logged once · Today').waitFor();
    await choose(page, 'shake', 'Log it now');
    await page.getByText('Logged 2 times · Today').waitFor();
    await button(page, 'Undo').click();
    await page.getByText('Logged once · Today').waitFor();
    await expect.poll(() => storedRows(account, 'mealEntry')).toMatchObject([{ kcal: 130, source: 'usual' }]);
  });

  it('takes a new name, an alias and new numbers, which the chat then uses', async () => {
    const { page } = await app.open({ path: '/usuals', rows: [SHAKE] });
    await choose(page, 'shake', 'Rename');
    await field(page, 'Name').fill(' gym drink ');
    await button(page, 'Add another name').click();
    await field(page, 'Other name 1').fill('rocket fuel');
    await button(page, 'Save').click();
    await choose(page, 'gym drink', 'Edit the numbers');
    await field(page, 'Calories (kcal)').fill('９０００');
    await button(page, 'Save').click();
    await page.getByText('Enter a number from 0 to 5,000').waitFor();
    await field(page, 'Calories (kcal)').fill('145');
    await button(page, 'Save').click();

    await button(page, 'Back').click();
    await say(page, 'my rocket fuel');
    expect(await page.getByTestId('log-card').innerText()).toContain('145 kcal');
  });

  it('offers to replace a usual whose name is taken, and can undo that and a deletion', async () => {
    const { page, account } = await app.open({ path: '/usuals', rows: [SHAKE, OATS] });
    const saved = async () =>
      (await storedRows(account, 'usualMeal')).map(({ name, kcal }) => `${name} ${kcal}`).sort();
    await choose(page, 'shake', 'Rename');
    await field(page, 'Name').fill('OATS');
    await page.getByText('You already have a usual called oats (300 kcal)').waitFor();
    await button(page, 'Save and replace').click();
    await expect.poll(saved).toEqual(['OATS 130']);
    await button(page, 'Undo').click();
    await expect.poll(saved).toEqual(['oats 300', 'shake 130']);

    await choose(page, 'oats', 'Delete');
    await expect.poll(saved).toEqual(['shake 130']);
    await button(page, 'Undo').click();
    await expect.poll(saved).toEqual(['oats 300', 'shake 130']);
  });
});

describe('the user’s foods', () => {
  it('corrects and renames a food, and either name then gives the new numbers', async () => {
    const { page } = await app.open({ path: '/memory', rows: [food('zorblat')] });
    await choose(page, 'zorblat', 'Correct the numbers');
    await field(page, 'Weight (g)').fill('1');
    await field(page, 'Calories (kcal)').fill('170');
    await button(page, 'Save').click();
    await page.getByText('too high for that weight').waitFor();
    await field(page, 'Weight (g)').fill('80');
    await field(page, 'Calories (kcal)').fill('170');
    await button(page, 'Save').click();
    await choose(page, 'zorblat', 'Rename');
    await field(page, 'Name').fill('quimble');
    await button(page, 'Save').click();
    await button(page, 'quimble, 80 g · corrected by you, 170 kcal').waitFor();

    await button(page, 'Back').click();
    await say(page, 'zorblat');
    expect(await page.getByTestId('log-card').innerText()).toContain('170 kcal');
  });

  it('merges by choice or by a taken name, and deletes with Undo', async () => {
    const rows = [food('skyr', { kcal: 60 }), food('skyr pot'), food('Icelandic yogurt')];
    const { page, account } = await app.open({ path: '/memory', rows });
    const listed = () => page.getByTestId('foods').getByRole('button').count();
    await choose(page, 'skyr pot', 'Merge');
    await button(page.getByRole('dialog'), /^skyr, /).click();
    await choose(page, 'Icelandic yogurt', 'Rename');
    await field(page, 'Name').fill('Skyr');
    await button(page, 'Save').click();
    await page.getByText('That name already means skyr').waitFor();
    await button(page, 'Merge').click();
    await expect.poll(listed).toBe(1);

    await choose(page, 'skyr', 'Delete');
    await page.getByText('No foods yet').waitFor();
    await expect.poll(() => storedRows(account, 'food')).toEqual([]);
    await button(page, 'Undo').click();
    await expect.poll(listed).toBe(1);
    await expect
      .poll(() => storedRows(account, 'food'))
      .toContainEqual(expect.objectContaining({ kcal: 60, names: ['skyr pot', 'Icelandic yogurt'] }));
  });

  it('draws a page of a thousand foods, and finds one by any of its names', async () => {
    const account = await app.server().signIn();
    await account.push(Array.from({ length: 999 }, (_, index) => food(`food ${index}`)));
    const rows = [food('thé vert', { names: ['matcha latte'] })];
    const { page } = await app.open({ account, path: '/memory', rows });
    const listed = page.getByTestId('foods').getByRole('button');
    await page.getByText('1,000', { exact: true }).waitFor();
    expect(await listed.count()).toBe(20);
    await button(page, 'Show more').click();
    await expect.poll(() => listed.count()).toBe(40);
    for (const typed of ['THE V', 'lattes']) {
      await field(page, 'Find by name').fill(typed);
      await expect.poll(() => listed.allInnerTexts()).toEqual([expect.stringContaining('thé vert')]);
    }
  });
});
