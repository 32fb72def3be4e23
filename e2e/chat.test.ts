import { describe, expect, it } from 'vitest';

import { button, entryLabels, field, isInReach, openTab, remainingKcal, say } from './support/actions';
import { setUpApp } from './support/app';
import { SMALL_PHONE } from './support/browser';
import { mealRow, SHAKE } from './support/rows';

const app = setUpApp();

describe('cards', () => {
  it('logs a usual with one tap, and takes it back with Undo', async () => {
    const { page } = await app.open({ rows: [SHAKE] });
    await button(page, 'Log shake, 130 kcal').click();
    expect(await remainingKcal(page)).toBe(1870);
    await button(page, 'Undo').click();
    expect(await remainingKcal(page)).toBe(2000);
  });

  it('never leaves a toast’s Undo over the next card’s Confirm', async () => {
    const { page } = await app.open({ rows: [SHAKE] });
    await button(page, 'Log shake, 130 kcal').click();
    await say(page, 'an apple');
    expect(await button(page, 'Undo').count()).toBe(0);
  });

  it('makes a usual’s card offline, and logs it once after reconnecting', async () => {
    const { page, account } = await app.open({ rows: [SHAKE], path: '/conversation' });
    await page.getByText('Tell me what you ate').waitFor();
    await page.context().setOffline(true);
    await field(page, 'Message').fill('my usual shake');
    await button(page, 'Send').click();
    await button(page, 'Confirm').dblclick();
    await Promise.all([page.waitForResponse('**/chat'), page.context().setOffline(false)]);
    const rows = await account.pullAll();
    expect(rows.filter(({ table }) => table === 'mealEntry')).toHaveLength(1);
    expect(rows.filter(({ table }) => table === 'card')).toMatchObject([{ status: 'confirmed' }]);
  });

  it('shows an unconfirmed card on Today, and counts nothing for it', async () => {
    const { page } = await app.open();
    await say(page, 'an apple');
    await openTab(page, 'Today');
    await page.getByText('Not logged yet: Apple').waitFor();
    expect(await remainingKcal(page)).toBe(2000);
    await button(page, 'Review').click();
    await button(page, 'Discard').click();
    await page.getByText('Discarded · Apple').waitFor();
  });

  it('corrects a logged meal in place', async () => {
    const { page } = await app.open();
    await say(page, '2 biscuits at 70 kcal each');
    await button(page, 'Confirm').click();
    await say(page, 'actually it was three');
    await page.getByText(/^Was: .*140 kcal/).waitFor();
    await button(page, 'Confirm').click();
    await openTab(page, 'Today');
    expect(await entryLabels(page)).toEqual([expect.stringContaining('210 kcal')]);
  });

  it('uses an edited number from then on, on another device too, only when asked to', async () => {
    const { page, account } = await app.open();
    const logFlatWhite = async (kcal: string, remember: boolean) => {
      await say(page, 'a flat white');
      await button(page, 'Edit').click();
      await field(page, 'Calories (kcal)').fill(kcal);
      if (remember) await page.getByRole('switch', { name: 'Use from now on' }).click();
      await button(page, 'Save').click();
      await button(page, 'Confirm').click();
    };
    await logFlatWhite('123', true);
    await logFlatWhite('180', false);
    await expect
      .poll(async () => (await account.pullAll()).filter(({ table }) => table === 'mealEntry'))
      .toHaveLength(2);
    const tablet = (await app.open({ account })).page;
    await say(tablet, 'Flat White');
    expect(await tablet.getByTestId('log-card').innerText()).toMatch(/123 kcal[^]*as last time/);
  });

  it('saves a meal as a usual on its second day, and not again after Undo', async () => {
    const { page } = await app.open();
    for (const text of ['yesterday I had porridge and a banana', 'porridge and a banana']) {
      await say(page, text);
      await button(page, 'Confirm').click();
    }
    await button(page, /^Undo: Saved as a usual/).click();
    await say(page, 'a banana and porridge');
    await button(page, 'Confirm').click();
    await openTab(page, 'Today');
    expect(await entryLabels(page)).toHaveLength(2);
    expect(await button(page, /^Log /).count()).toBe(0);
  });

  it('shows each new card’s Confirm in a long conversation, which can be read back to its start', async () => {
    const { page } = await app.open();
    for (let count = 1; count <= 15; count++) {
      await say(page, `${count} grapes and an apple`);
      await expect.poll(() => isInReach(button(page, 'Confirm'))).toBe(true);
      await button(page, 'Confirm').click();
      await openTab(page, 'Today');
    }
    await openTab(page, 'Chat');
    await button(page, 'Show earlier').click();
    await page.getByText('1 grapes and an apple', { exact: true }).waitFor();
    await expect.poll(() => isInReach(page.getByText('4 grapes and an apple', { exact: true }))).toBe(true);
  });

  it('logs a suggestion with the numbers that it showed', async () => {
    const { page } = await app.open();
    await say(page, 'what should I eat?');
    const suggestion = button(page, /^Log .* kcal$/).first();
    const kcal = Number((await suggestion.getAttribute('aria-label'))!.match(/(\d+) kcal$/)![1]);
    await suggestion.click();
    await openTab(page, 'Today');
    expect(await remainingKcal(page)).toBe(2000 - kcal);
  });
});

describe('the composer', () => {
  it('keeps an unreadable message editable, at no cost', async () => {
    const { page, account } = await app.open();
    await say(page, '§§§ ¶¶');
    await page.getByText("Couldn't read that, try again or type it").waitFor();
    await button(page, 'Reword').click();
    expect(await field(page, 'Message').inputValue()).toBe('§§§ ¶¶');
    expect((await account.get('/allowance')).body).toMatchObject({ messagesUsed: 0 });
  });

  it('does not send on the Enter that ends an IME conversion', async () => {
    const { page, account } = await app.open();
    const message = field(page, 'Message');
    await message.fill('鶏肉');
    await message.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
    await message.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
    expect(await message.inputValue()).toBe('鶏肉');
    await Promise.all([page.waitForResponse('**/chat'), message.press('Enter')]);
    expect((await account.get('/allowance')).body).toMatchObject({ messagesUsed: 1 });
  });

  it('keeps its focus while a sync lands, and its draft through a reload', async () => {
    const { page, account } = await app.open();
    await field(page, 'Message').fill('half a');
    await account.push([mealRow('Toast', 90)]);
    await expect.poll(() => remainingKcal(page)).toBe(1910);
    await page.keyboard.type(' bagel');
    await button(page, 'Settings').click();
    await button(page, 'Back').click();
    await page.reload();
    await expect.poll(() => field(page, 'Message').inputValue()).toBe('half a bagel');
  });

  it('shows the user’s words as text, and loads nothing that they name', async () => {
    const { page } = await app.open();
    const text = '**toast** <img src="/x.png"> ![a](/y.png)';
    await say(page, text);
    await page.getByText(text, { exact: true }).waitFor();
    expect(await page.locator('img[src$="x.png"], img[src$="y.png"]').count()).toBe(0);
  });

  it('names the limit of a message that is too long', async () => {
    const { page } = await app.open();
    await field(page, 'Message').fill('egg '.repeat(600));
    await page.getByText('Keep it to 2,000 characters.').waitFor();
    expect(await button(page, 'Send').isDisabled()).toBe(true);
  });

  it('keeps the field, Send and Confirm in reach above a small phone’s keyboard', async () => {
    const { page } = await app.open({ viewport: SMALL_PHONE });
    await say(page, 'two eggs, toast and a latte');
    await field(page, 'Message').fill('and a');
    await page.setViewportSize({ width: SMALL_PHONE.width, height: 310 });
    for (const control of [field(page, 'Message'), button(page, 'Send'), button(page, 'Confirm')]) {
      await expect.poll(() => isInReach(control)).toBe(true);
    }
  });
});
