import { expect, it } from 'vitest';

import { addByHand, queueMessage, settle, spendMessages, storedRows } from '../support/account';
import { button, entryLabels, field, say } from '../support/actions';
import { setUpApp } from '../support/app';

const app = setUpApp();

it('check 3: a learned restriction is listed in Memory, and stays gone once deleted', async () => {
  const { page, account } = await app.open();
  await say(page, 'I avoid dairy');
  await page.getByText(/^Learned: .*dairy/i).waitFor();
  await page.getByRole('tab', { name: 'Today' }).click();
  await button(page, 'Settings').click();
  await button(page, /^Memory/).click();
  await page.getByRole('heading', { name: 'Restrictions' }).waitFor();

  await button(page, /^Delete: .*dairy/i).click();
  await button(page, 'Back').click();
  await button(page, /^Memory/).click();
  await page.getByText('Nothing learned yet').waitFor();
  await expect.poll(() => storedRows(account, 'memoryItem')).toEqual([]);
  await page.reload();
  await page.getByText('Nothing learned yet').waitFor();
});

it('check 7: at 50 of 50 messages the composer is blocked and the Paywall opens', async () => {
  const account = await app.server().signIn();
  await spendMessages(app.server(), account.userId, 50);
  const { page } = await app.open({ account });
  await page.getByText('Your messages are used up').waitFor();
  expect(await field(page, 'Message').isEditable()).toBe(false);

  await button(page, 'Send').click();
  await page.getByText('50 of 50 used').waitFor();
  await page.getByText('0 of 10 used').waitFor();
  await page.getByText('The first 14 days are free').waitFor();
  await button(page, 'Restore purchases').waitFor();
  expect(await storedRows(account, 'chatMessage')).toEqual([]);
});

it('check 9: offline, an entry shows at once and a message is queued until reconnection', async () => {
  const { page, account } = await app.open();
  await settle(page);
  await page.context().setOffline(true);
  await addByHand(page, 'Toast', 200);
  expect(await entryLabels(page)).toEqual([expect.stringMatching(/^Toast, .*200 kcal$/)]);
  await queueMessage(page, 'a banana');
  await page.getByText('Queued', { exact: true }).waitFor();
  expect(await storedRows(account, 'mealEntry')).toEqual([]);

  await page.context().setOffline(false);
  await button(page, 'Confirm').waitFor();
  await page.getByText('Queued', { exact: true }).waitFor({ state: 'detached' });
  expect(await storedRows(account, 'mealEntry')).toMatchObject([{ name: 'Toast', kcal: 200 }]);
  expect((await account.get('/allowance')).body).toMatchObject({ messagesUsed: 1 });
});
