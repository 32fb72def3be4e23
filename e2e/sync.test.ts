import type { SignedInClient } from '@tracker/server/stand-in/client';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';

import { addByHand, cutOffApi, deviceKeys, queueMessage, settle, storedRows } from './support/account';
import { button, entryLabels, remainingKcal } from './support/actions';
import { setUpApp } from './support/app';
import { openSignedIn } from './support/browser';
import { ONBOARDED } from './support/rows';

const app = setUpApp();

const mealNames = async (account: SignedInClient) =>
  (await storedRows(account, 'mealEntry')).map(({ name }) => name).sort();

const sentTexts = async (account: SignedInClient) =>
  (await storedRows(account, 'chatMessage')).filter(({ role }) => role === 'user').map(({ text }) => text);

function countPosts(page: Page, path: string): () => number {
  let count = 0;
  page.on('request', (request) => (count += Number(new URL(request.url()).pathname === path)));
  return () => count;
}

/** The button always signs in as `local`; this makes it stand for the given name. */
async function signInAs(page: Page, name: string): Promise<void> {
  await page.route('**/auth/local', (route) => route.continue({ postData: JSON.stringify({ name }) }), {
    times: 1,
  });
  await button(page, 'Continue on this computer').click();
}

it('shares one history between two devices, and runs Onboarding once', async () => {
  const [phone, tablet] = [await app.device(), await app.device()];
  await openSignedIn(phone, await app.server().signIn('sharer'));
  await button(phone, 'Get started').click();
  await addByHand(phone, 'Toast', 200);
  const account = await app.server().signIn('sharer');
  await expect.poll(() => mealNames(account)).toEqual(['Toast']);

  await openSignedIn(tablet, account);
  await expect.poll(() => remainingKcal(tablet)).toBe(1800);
  await addByHand(tablet, 'Soup', 300);
  await expect.poll(() => remainingKcal(phone)).toBe(1500);

  await button(phone, /^Toast, /).click();
  await button(phone, 'Delete').click();
  await expect.poll(() => entryLabels(tablet)).toEqual([expect.stringMatching(/^Soup/)]);
});

it('keeps what each of two offline tabs wrote', async () => {
  const { page: first, account } = await app.open();
  await settle(first);
  const reconnect = await cutOffApi(first);
  const second = await first.context().newPage();
  await second.goto('/');
  await addByHand(first, 'Toast', 200);
  await addByHand(second, 'Soup', 300);
  await addByHand(first, 'Apple', 100);
  await second.close();

  await first.reload();
  expect(await remainingKcal(first)).toBe(1400);
  await reconnect();
  await expect.poll(() => mealNames(account)).toEqual(['Apple', 'Soup', 'Toast']);
});

it('sends queued messages once and in order after a reload', async () => {
  const { page, account } = await app.open();
  await settle(page);
  const reconnect = await cutOffApi(page);
  const texts = ['a banana', 'two eggs', 'a latte'];
  for (const text of texts) await queueMessage(page, text);
  await expect.poll(() => page.getByText('Queued', { exact: true }).count()).toBe(3);
  await page.reload();
  await expect.poll(() => page.getByText('Queued', { exact: true }).count()).toBe(3);

  await reconnect();
  await expect.poll(() => sentTexts(account)).toEqual(texts);
  await expect.poll(async () => (await deviceKeys(page)).join()).not.toContain('outbox');
  expect((await account.get('/allowance')).body).toMatchObject({ messagesUsed: 3 });
});

it('gives one card and one charge when the answer to a message is lost', async () => {
  const { page, account } = await app.open();
  await page.route('**/chat', async (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const chatPosts = countPosts(page, '/chat');
  await queueMessage(page, 'a banana');
  await expect.poll(chatPosts).toBe(2);
  await expect.poll(async () => (await deviceKeys(page)).join()).not.toContain('outbox');

  expect(await page.getByTestId('log-card').count()).toBe(1);
  expect(await storedRows(account, 'card')).toHaveLength(1);
  expect((await account.get('/allowance')).body).toMatchObject({ messagesUsed: 1 });
});

it('refreshes a lapsed session once and carries on', async () => {
  const account = await app.server().signIn('lapsed');
  await account.push([ONBOARDED]);
  const page = await app.device();
  const refreshes = countPosts(page, '/auth/refresh');
  await openSignedIn(page, { ...account, sessionToken: 'lapsed' });
  await addByHand(page, 'Toast', 200);
  const observer = await app.server().signIn('lapsed');
  await expect.poll(() => mealNames(observer)).toEqual(['Toast']);
  expect(refreshes()).toBe(1);
});

it('returns to Sign-in after a refused refresh, and keeps unsent work for that account alone', async () => {
  const { page, account } = await app.open({ account: await app.server().signIn('ana') });
  const [ana, bo] = [await app.server().signIn('ana'), await app.server().signIn('bo')];
  await bo.push([ONBOARDED]);
  await settle(page);
  const reconnect = await cutOffApi(page);
  await addByHand(page, 'Toast', 200);
  await queueMessage(page, 'a banana');
  await account.post('/auth/sign-out', {});
  const refreshes = countPosts(page, '/auth/refresh');
  await reconnect();
  await page.getByText('You were signed out').waitFor();
  expect(refreshes()).toBe(1);

  await signInAs(page, 'bo');
  expect(await remainingKcal(page)).toBe(2000);
  await addByHand(page, 'Soup', 300);
  await button(page, 'Settings').click();
  await button(page, /^Sign out/).click();
  await button(page, 'Continue on this computer').waitFor();
  expect([await mealNames(bo), await sentTexts(bo), await mealNames(ana)]).toEqual([['Soup'], [], []]);

  await signInAs(page, 'ana');
  await expect.poll(() => sentTexts(ana)).toEqual(['a banana']);
  expect(await mealNames(ana)).toEqual(['Toast']);
});

it('says so when the device cannot store a change, and still sends it', async () => {
  const { page, account } = await app.open();
  await settle(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await addByHand(page, 'Toast', 200);
  await page.getByText('This device couldn’t store your last change').first().waitFor();
  expect(await remainingKcal(page)).toBe(1800);
  await expect.poll(() => mealNames(account)).toEqual(['Toast']);
});

it('sends what a closed tab had queued, and not what it had cancelled', async () => {
  const { page, account } = await app.open({ path: '/conversation' });
  const other = await page.context().newPage();
  await other.goto('/conversation');
  for (const tab of [page, other]) await tab.getByText('Tell me what you ate').waitFor();
  await page.context().setOffline(true);
  for (const text of ['a pear', 'a plum']) await queueMessage(other, text);
  await page.getByText('a plum').waitFor();
  await button(other, 'Cancel').first().click();
  await page.getByText('a pear').waitFor({ state: 'detached' });
  await other.close();
  await Promise.all([page.waitForResponse('**/chat'), page.context().setOffline(false)]);
  expect(await sentTexts(account)).toEqual(['a plum']);
});
