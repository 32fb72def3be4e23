import { localDay, shiftDay } from '@tracker/core/diary/days';
import { expect, it } from 'vitest';

import { button, field, openTab } from '../support/actions';
import { setUpApp } from '../support/app';

const app = setUpApp();
const today = () => localDay(new Date(), 'UTC');
const choose = (within, name) => within.getByRole('radio', { name, exact: true }).click();
const dayText = (page, weekday) => page.getByRole('group', { name: new RegExp(`^${weekday}`) }).innerText();
const SESSION = /, (Easy|Moderate|Hard), \d/;

/** Next week, so that every day can be planned whichever day the test runs on. */
async function openNextWeek(options = {}) {
  const opened = await app.open({ path: '/week', ...options });
  await choose(opened.page, 'Next week');
  return opened;
}

async function addCommitment(page, name, day, { isGame = false } = {}) {
  await button(page, 'Add commitment').click();
  await field(page, 'Name').fill(name);
  await choose(page, day);
  await choose(page, 'Hard');
  if (isGame) await page.getByRole('switch', { name: 'This is a game' }).click();
  await button(page, 'Save').click();
}

async function generate(page, label) {
  await Promise.all([page.waitForResponse('**/plan/generate'), button(page, label).click()]);
  await expect.poll(() => button(page, 'Regenerate').isEnabled()).toBe(true);
}

it('check 4: the day after a game is rest or easy, and the week has a rest day', async () => {
  const { page } = await openNextWeek();
  await addCommitment(page, 'Football', 'Thu', { isGame: true });
  await generate(page, 'Plan my week');
  expect(await dayText(page, 'Thursday')).toMatch(/Football[^]*Hard[^]*Game/);
  expect(await dayText(page, 'Friday')).toMatch(/Rest day|Easy/);
  expect(await dayText(page, 'Friday')).not.toMatch(/Moderate|Hard/);
  expect(await page.getByText('Rest day', { exact: true }).count()).toBeGreaterThan(0);
  expect(await button(page, SESSION).count()).toBe(4);
});

it('check 5: after two hard days, Wednesday is not hard', async () => {
  const { page } = await openNextWeek();
  await generate(page, 'Plan my week');
  await addCommitment(page, 'Boxing', 'Mon');
  await addCommitment(page, 'Track', 'Tue');
  expect(await dayText(page, 'Monday')).toContain('Boxing');
  await generate(page, 'Regenerate');
  expect(await dayText(page, 'Tuesday')).toMatch(/Track[^]*Hard/);
  expect(await dayText(page, 'Wednesday')).not.toContain('Hard');
  expect(await page.getByText('Regenerate to plan around it').count()).toBe(0);

  await addCommitment(page, 'Squash', 'Wed');
  await page.getByText('Monday to Wednesday makes three hard days in a row. These are your own').waitFor();
});

it('check 6: ticks and loads persist, and completing moves adherence', async () => {
  const missed = {
    table: 'session',
    id: 'missed',
    name: 'Run',
    date: shiftDay(today(), -1),
    status: 'planned',
  };
  const { page, account } = await openNextWeek({ rows: [missed] });
  await generate(page, 'Plan my week');
  await openTab(page, 'Trends');
  expect(await page.getByTestId('adherence').innerText()).toBe('0%');

  await openTab(page, 'Plan');
  await button(page, /^Full body A/).click();
  const load = page.getByRole('textbox', { name: /Load \(kg\)$/ }).first();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await load.fill('4000');
  await page.getByText('Enter a number from 0 to 1,000.').waitFor();
  await load.fill('40');
  const stored = async () => (await account.pullAll()).find(({ status }) => status === 'in_progress');
  await expect.poll(async () => (await stored())?.exercises[1].actualLoadKg).toBe(40);

  await page.reload();
  expect(await load.inputValue()).toBe('40');
  expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(2);
  await page.context().setOffline(true);
  await button(page, 'Mark complete').click();
  await button(page, 'Back').click();
  await openTab(page, 'Trends');
  await expect.poll(() => page.getByTestId('adherence').innerText()).toBe('50%');
});

it('check 12: the 7-day range has seven points and averages only them', async () => {
  const rows = Array.from({ length: 10 }, (_, ago) => ({
    table: 'mealEntry',
    id: `meal${ago}`,
    name: 'Lunch',
    eatenAt: `${shiftDay(today(), -ago)}T00:00:00Z`,
    kcal: 1000 + 100 * ago,
  }));
  const { page } = await app.open({ rows, path: '/trends' });
  await choose(page, '30 days');
  await expect.poll(() => page.getByTestId('average').innerText()).toBe('1,450 kcal');
  await choose(page, '7 days');
  await expect.poll(() => page.getByTestId('average').innerText()).toBe('1,300 kcal');
  await page.getByText('7 of 7 days logged').waitFor();

  const chart = page.getByRole('img', { name: /one bar for each of 7 days/ });
  await chart.click({ position: { x: 50, y: 80 } });
  await expect.poll(() => page.getByTestId('readout').innerText()).toContain('1,600 kcal');
  await button(page, /^Show as a list: Calories/).click();
  expect(await page.getByRole('listitem').count()).toBe(7);
});

it('keeps one weight a day, typed with a decimal comma', async () => {
  const { page, account } = await app.open({ path: '/trends' });
  for (const typed of ['94', '93,5']) {
    await button(page, 'Add weight').click();
    await field(page, 'Weight (kg)').fill(typed);
    await button(page, 'Save').click();
  }
  await expect.poll(() => page.getByTestId('weight').innerText()).toBe('93.5 kg');
  const weights = async () => (await account.pullAll()).filter(({ table }) => table === 'weightEntry');
  await expect.poll(weights).toMatchObject([{ id: today(), kg: 93.5 }]);
});

it('saves today’s session as a template and logs it again off the plan', async () => {
  const exercises = [{ id: '1', name: 'Deadlift', plannedReps: 5, plannedLoadKg: 80 }];
  const rows = [
    { table: 'session', id: 'pull', name: 'Pull day', date: today(), status: 'planned', exercises },
  ];
  const { page, account } = await app.open({ rows });
  await button(page, /^Pull day/).click();
  await button(page, 'Save as template').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openTab(page, 'Plan');
  await button(page, 'Log activity').click();
  await choose(page, 'Pull day');
  await button(page, 'Save').click();
  const logged = async () => (await account.pullAll()).filter(({ offPlan }) => offPlan);
  await expect
    .poll(logged)
    .toMatchObject([{ status: 'done', exercises: [{ name: 'Deadlift', done: true }] }]);
});
