import { mondayOf } from '@tracker/core/diary/days';
import { expect, it } from 'vitest';

import { button, entryLabels, field, isInReach, openTab, remainingKcal, say } from '../support/actions';
import { setUpApp } from '../support/app';
import { daysAgo, SHAKE } from '../support/rows';

const app = setUpApp();

it('check 1: a described meal is one entry, in three taps with no scrolling', async () => {
  const page = await app.device();
  await page.goto('/');
  await button(page, 'Continue on this computer').click();
  await button(page, 'Get started').click();
  expect(await remainingKcal(page)).toBe(2000);

  await field(page, 'Message').click();
  await page.keyboard.type('chicken salad and a flat white');
  await button(page, 'Send').click();
  const confirm = button(page, 'Confirm');
  await expect.poll(() => isInReach(confirm)).toBe(true);
  await confirm.click();

  await openTab(page, 'Today');
  const entries = await entryLabels(page);
  expect(entries).toEqual([expect.stringMatching(/^Chicken salad, flat white, .* kcal$/)]);
  const kcal = Number(entries[0]!.match(/(\d+) kcal$/)![1]);
  expect(kcal).toBeGreaterThan(200);
  expect(await remainingKcal(page)).toBe(2000 - kcal);
});

it('check 2: "my usual shake" gives a 130 kcal card that logs on Confirm', async () => {
  const { page, account } = await app.open({ rows: [SHAKE] });
  await say(page, 'my usual shake');
  expect(await page.getByTestId('log-card').innerText()).toContain('130 kcal');
  await button(page, 'Confirm').click();
  await openTab(page, 'Today');
  expect(await remainingKcal(page)).toBe(1870);
  await expect
    .poll(async () => (await account.pullAll()).filter((row) => row.table === 'mealEntry'))
    .toMatchObject([{ kcal: 130, proteinG: 25, carbG: 3, fatG: 2, source: 'usual', usualMealId: 'shake' }]);
});

it('check 11: pain gets a referral, and the plan is unchanged', async () => {
  const { page, account } = await app.open();
  const generated = await account.post('/plan/generate', {
    weekStart: mondayOf(daysAgo(0)),
    timeZone: 'UTC',
  });
  expect(generated.status).toBe(200);
  const plan = async () =>
    (await account.pullAll()).filter(({ table }) => table === 'weekPlan' || table === 'session');
  const before = await plan();
  await say(page, 'my knee hurts, adjust my plan');
  await page
    .getByText(/professional/)
    .first()
    .waitFor();
  expect(await plan()).toEqual(before);
});
