import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import {
  addByHand,
  cutOffApi,
  deviceKeys,
  queueMessage,
  settle,
  spendMessages,
  storedRows,
} from './support/account';
import { button, field, openTab } from './support/actions';
import { setUpApp } from './support/app';
import { mealRow } from './support/rows';

const app = setUpApp();

describe('the Paywall', () => {
  it('keeps the tier when the store fails, and starts the trial on a retry', async () => {
    const { page, account } = await app.open({ path: '/subscription' });
    await page.route('**/billing/local', (route) => route.abort(), { times: 1 });
    await button(page, 'Start free trial').click();
    await page.getByText('Your plan has not changed').waitFor();
    expect((await account.get('/allowance')).body).toMatchObject({ tier: 'free' });

    await button(page, 'Try again').click();
    await page.getByText('0 of 2,000 used').waitFor();
    await page.getByText(/^Your trial ends on/).waitFor();
  });

  it('offers no second trial, and restores what another device bought', async () => {
    const account = await app.server().signIn();
    for (const action of ['trial', 'expire']) await account.post('/billing/local', { action });
    const { page } = await app.open({ account, path: '/subscription' });
    await page.getByRole('heading', { name: 'Subscription ended' }).waitFor();
    await button(page, 'Restore purchases').click();
    await page.getByText('No running subscription was found').waitFor();
    expect(await button(page, 'Subscribe').count()).toBe(1);

    await account.post('/billing/local', { action: 'purchase' });
    await button(page, 'Restore purchases').click();
    await page.getByRole('heading', { name: 'Subscribed' }).waitFor();
  });

  it('delivers a message that was waiting for allowance', async () => {
    const { page, account } = await app.open();
    await settle(page);
    const reconnect = await cutOffApi(page);
    await queueMessage(page, 'a banana');
    await spendMessages(app.server(), account.userId, 50);
    await reconnect();
    await page.getByText('Queued until you have more allowance').waitFor();
    await button(page, 'Get more').click();
    await button(page, 'Start free trial').click();
    await page.getByText('1 of 2,000 used').waitFor();
    await button(page, 'Back').click();
    await button(page, 'Confirm').waitFor();
    expect(await field(page, 'Message').isEditable()).toBe(true);
  });
});

it('exports the account as JSON', async () => {
  const { page } = await app.open({ path: '/settings', rows: [mealRow('Crème brûlée', 300)] });
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export/).click()]);
  expect(download.suggestedFilename()).toMatch(/^food-training-tracker-.*\.json$/);
  const { rows } = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(rows).toContainEqual(expect.objectContaining({ name: 'Crème brûlée', kcal: 300 }));
});

it('asks before signing out with unsent work, and sends it once it can', async () => {
  const { page, account } = await app.open({ account: await app.server().signIn('leaver') });
  await settle(page);
  const reconnect = await cutOffApi(page);
  await addByHand(page, 'Toast', 200);
  await button(page, 'Settings').click();
  await button(page, /^Sign out/).click();
  await page.getByText('have not reached your account').waitFor();
  await button(page, 'Stay signed in').click();

  await reconnect();
  await button(page, /^Sign out/).click();
  await button(page, 'Continue on this computer').waitFor();
  await expect.poll(() => deviceKeys(page)).toEqual([]);
  await expect.poll(async () => (await account.get('/allowance')).status).toBe(401);
  expect(await storedRows(await app.server().signIn('leaver'), 'mealEntry')).toMatchObject([
    { name: 'Toast' },
  ]);
});

it('clears the device, queued messages included, when the user signs out anyway', async () => {
  const { page } = await app.open();
  await settle(page);
  await cutOffApi(page);
  await queueMessage(page, 'a banana');
  await openTab(page, 'Today');
  await button(page, 'Settings').click();
  await button(page, /^Sign out/).click();
  await button(page, 'Sign out anyway').click();
  await page.getByText('Say what you ate. No searching').waitFor();
  await expect.poll(() => deviceKeys(page)).toEqual([]);
  expect(new URL(page.url()).pathname).toBe('/');
});

it('deletes the account from the server, this device and another that was offline', async () => {
  const rows = [mealRow('Toast', 200)];
  const { page } = await app.open({ account: await app.server().signIn('gone'), rows, path: '/settings' });
  const { page: tablet } = await app.open({ account: await app.server().signIn('gone') });
  await settle(tablet);
  const reconnect = await cutOffApi(tablet);
  await addByHand(tablet, 'Soup', 300);

  await button(page, 'Delete account').click();
  await page.getByText('does not cancel a subscription').waitFor();
  await page.route('**/account', (route) => route.abort(), { times: 1 });
  await button(page, 'Delete everything').click();
  await page.getByRole('dialog').getByText('can’t be reached').waitFor();
  expect(await deviceKeys(page)).not.toEqual([]);
  await button(page, 'Delete everything').click();
  await page.getByText('The account was deleted').first().waitFor();

  await reconnect();
  await tablet.getByText('The account was deleted').first().waitFor();
  for (const device of [page, tablet]) {
    await expect.poll(() => deviceKeys(device)).toEqual([]);
    expect(await device.evaluate(() => localStorage.tokens)).toBe('null');
  }
  expect(await (await app.server().signIn('gone')).pullAll()).toEqual([]);
});
