import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';

import { button, field } from '../support/actions';
import { setUpApp } from '../support/app';

const app = setUpApp();

const PAGE = { light: 'rgb(247, 250, 247)', dark: 'rgb(14, 21, 17)' };
const PANEL = { light: 'rgb(255, 255, 255)', dark: 'rgb(23, 33, 26)' };

const painted = (page: Page) =>
  page.evaluate(() => {
    const { backgroundColor, colorScheme } = getComputedStyle(document.documentElement);
    return { backgroundColor, colorScheme };
  });

it.each([
  ['System', 'light', 'light'],
  ['System', 'dark', 'dark'],
  ['Light', 'light', 'light'],
  ['Light', 'dark', 'light'],
  ['Dark', 'light', 'dark'],
  ['Dark', 'dark', 'dark'],
] as const)(
  '%s on a %s system is %s at once, and before any script loads',
  async (choice, system, scheme) => {
    const { page } = await app.open({ colorScheme: system, path: '/settings' });
    const expected = { backgroundColor: PAGE[scheme], colorScheme: scheme };
    await page.getByRole('radio', { name: choice }).click();
    await expect.poll(() => painted(page)).toEqual(expected);
    await page.route('**/*.js', (route) => route.abort());
    await page.reload();
    expect(await painted(page)).toEqual(expected);
  },
);

it('follows the system with a sheet open, keeping what was typed', async () => {
  const { page } = await app.open({ colorScheme: 'light' });
  await field(page, 'Message').fill('two eggs');
  await button(page, 'Add by hand').click();
  const name = field(page, 'Name');
  await name.fill('Supper');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => name.evaluate((input) => getComputedStyle(input).backgroundColor)).toBe(PANEL.dark);
  expect(await name.inputValue()).toBe('Supper');
  expect(await page.locator('textarea').inputValue()).toBe('two eggs');
});

it('carries the theme and the language to another device', async () => {
  const { page, account } = await app.open({ path: '/settings' });
  const tablet = (await app.open({ account })).page;
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await tablet.getByText('kcal restantes').waitFor();
  expect(await painted(tablet)).toEqual({ backgroundColor: PAGE.dark, colorScheme: 'dark' });
  expect(await tablet.getByTestId('remaining').innerText()).toContain('2\u202f000');
});

it.each([
  ['zh-TW', 'zh-Hant'],
  ['zh-CN', 'zh-Hans'],
  ['es-MX', 'es'],
  ['de-DE', 'en'],
])('starts a %s device in %s', async (locale, language) => {
  const page = await app.device({ locale });
  await page.goto('/');
  await page.getByRole('button').waitFor();
  expect(await page.locator('html').getAttribute('lang')).toBe(language);
});
