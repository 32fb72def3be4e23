import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { signInLocally } from '@tracker/server/stand-in/client';
import { AS_BUILT, spawnServer } from '@tracker/server/stand-in/server-process';
import { expect, it, onTestFinished } from 'vitest';

import { button, entryLabels, field, openTab, remainingKcal, say } from './support/actions';
import { setUpApp } from './support/app';
import { daysAgo, mealRow, SHAKE } from './support/rows';

const app = setUpApp();

it('keeps a meal through a reload, while the server is down, and after it is killed and restarted', async () => {
  const settings = { DATA_DIR: mkdtempSync(join(tmpdir(), 'diary-')), WEB_DIR: process.env.WEB_DIR };
  let server = spawnServer(AS_BUILT, settings);
  onTestFinished(async () => {
    await server.stop();
    rmSync(settings.DATA_DIR, { recursive: true });
  });
  const url = await server.ready;
  const page = await app.device({}, url);
  await page.goto('/');
  await button(page, 'Continue on this computer').click();
  await button(page, 'Get started').click();
  await say(page, 'a 430 kcal panini');
  await button(page, 'Confirm').click();
  await page.goto('/');
  expect(await remainingKcal(page)).toBe(1570);
  const account = await signInLocally(url, 'local');
  await expect
    .poll(async () => (await account.pullAll()).some(({ table }) => table === 'mealEntry'))
    .toBe(true);

  await server.stop('SIGKILL');
  await page.getByText(/^Offline/).waitFor();
  expect(await remainingKcal(page)).toBe(1570);

  server = spawnServer(AS_BUILT, settings);
  const fresh = await app.device({}, await server.ready);
  await fresh.goto('/');
  await button(fresh, 'Continue on this computer').click();
  expect(await remainingKcal(fresh)).toBe(1570);
});

it('takes a meal by hand as people type it, names its limits, and only warns about macros', async () => {
  const { page } = await app.open();
  await button(page, 'Add by hand').click();
  await field(page, 'Name').fill('Wine');
  await field(page, 'Calories (kcal)').fill('5001');
  await button(page, 'Save').click();
  await page.getByText('Enter a number from 0 to 5,000.').waitFor();
  for (const [name, typed] of Object.entries({
    'Calories (kcal)': '１２５',
    'Protein (g)': '0',
    'Carbs (g)': '3,8',
    'Fat (g)': '0',
  })) {
    await field(page, name).fill(typed);
  }
  await page.getByText(/Alcohol would explain/).waitFor();
  await button(page, 'Save').click();
  await expect.poll(() => remainingKcal(page)).toBe(1875);
});

it('asks before dropping typed changes, and undoes a deletion', async () => {
  const { page } = await app.open({ rows: [mealRow('Feast', 2300)] });
  expect(await remainingKcal(page)).toBe(-300);
  await button(page, /^Feast/).click();
  await field(page, 'Name').fill('Banquet');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  expect(await field(page, 'Name').inputValue()).toBe('Banquet');
  await button(page, 'Delete').click();
  await expect.poll(() => remainingKcal(page)).toBe(2000);
  await button(page, 'Undo').click();
  expect(await remainingKcal(page)).toBe(-300);
});

it('scales an item by its amount, and moves a meal to another day', async () => {
  const { page } = await app.open();
  await say(page, '2 biscuits at 70 kcal each and a 100 kcal latte');
  await button(page, 'Confirm').click();
  await openTab(page, 'Today');
  await page.getByTestId('entries').getByRole('button').click();
  await button(page.getByRole('dialog'), /biscuit/).click();
  await page.getByRole('textbox', { name: /^Amount/ }).fill('1,5');
  await page.getByLabel('Day', { exact: true }).fill(daysAgo(1));
  await button(page, 'Save').click();
  await expect.poll(() => remainingKcal(page)).toBe(2000);
  await button(page, 'Previous day').click();
  expect(await entryLabels(page)).toEqual([expect.stringContaining('205 kcal')]);
});

it('saves an entry as a usual, and offers to replace one of the same name', async () => {
  const { page } = await app.open({ rows: [SHAKE, mealRow('SHAKE', 160)] });
  await button(page.getByTestId('entries'), /^SHAKE/).click();
  await page.getByRole('switch', { name: 'Save as usual' }).click();
  await page.getByText(/already have a usual called shake/).waitFor();
  await button(page, 'Save and replace').click();
  await button(page, 'Log shake, 160 kcal').waitFor();
  expect(await button(page, /^Log /).count()).toBe(1);
});

it('applies a new target from today, and leaves yesterday its own', async () => {
  const target = {
    table: 'target',
    id: daysAgo(3),
    startDay: daysAgo(3),
    calorieTarget: 2000,
    proteinTarget: 100,
    carbTarget: 200,
    fatTarget: 70,
  };
  const { page } = await app.open({ rows: [target, mealRow('Dinner', 1950, daysAgo(1))], path: '/settings' });
  await button(page, /^Daily targets/).click();
  await field(page, 'Calories (kcal)').fill('1,800');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  expect(await remainingKcal(page)).toBe(1800);
  await button(page, 'Previous day').click();
  expect(await remainingKcal(page)).toBe(50);
});
