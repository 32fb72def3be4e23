import { startFakeApple } from '@tracker/server/accounts/__tests__/fake-apple';
import { localAccountId } from '@tracker/server/accounts/accounts';
import { startSignIn } from '@tracker/server/accounts/tokens';
import { SignedInClient } from '@tracker/server/stand-in/client';
import type { Page } from 'playwright-core';
import { expect, it, onTestFinished } from 'vitest';

import { storedRows } from './support/account';
import { button, remainingKcal } from './support/actions';
import { setUpApp } from './support/app';
import { newDevice, openSignedIn } from './support/browser';
import { mealRow, ONBOARDED } from './support/rows';

const apple = await startFakeApple();
const app = setUpApp(() => ({ environment: apple.environment }));

/** A browser in which the loopback issuer's page answers at once: as `sub`, with any fields replaced. */
async function deviceOf(sub: string, ...replacements: object[]): Promise<Page> {
  const { page, faults } = await newDevice(app.browser(), app.server().url);
  const issuer = apple.environment.APPLE_ISSUER;
  onTestFinished(async () => {
    await page.context().close();
    expect(faults.filter((fault) => !fault.includes(`${issuer}/auth/authorize`))).toEqual([]);
  });
  await page.context().route(`${issuer}/auth/authorize?*`, async (route) => {
    const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
    expect(asked).toEqual({
      client_id: apple.environment.APPLE_SERVICES_ID,
      redirect_uri: `${apple.environment.PUBLIC_URL}/auth/apple/callback`,
      response_type: 'code id_token',
      response_mode: 'form_post',
      state: expect.stringMatching(/^web\./),
      nonce: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
    const { identityToken, authorizationCode } = await apple.approve({ sub, nonce: asked.nonce });
    const answer = {
      id_token: identityToken,
      code: authorizationCode,
      state: asked.state,
      ...replacements.shift(),
    };
    const inputs = Object.entries(answer).map(([name, value]) => `<input name="${name}" value="${value}">`);
    await route.fulfill({
      contentType: 'text/html',
      body: `<form method="post" action="${app.server().url}/auth/apple/callback">${inputs.join('')}</form>
        <script>document.forms[0].submit()</script>`,
    });
  });
  return page;
}

async function appleAccount(sub: string): Promise<SignedInClient> {
  const { visitor, url } = app.server();
  return new SignedInClient(url, (await visitor.post('/auth/apple', await apple.approve({ sub }))).body);
}

/** Opens Settings on a device that signed in while the server still had local sign-in. */
async function openLocalAccount(page: Page, name: string): Promise<void> {
  const { url, services } = app.server();
  const userId = await localAccountId(services.database, name);
  const tokens = await startSignIn(services.database, userId, new Date());
  await new SignedInClient(url, tokens).push([ONBOARDED, mealRow('Toast', 200)]);
  await page.addInitScript((localUserId) => {
    localStorage.device ??= JSON.stringify({ version: 1, state: { localUserId } });
  }, userId);
  await openSignedIn(page, tokens, '/settings');
}

it('signs in through a pop-up, after an answer that was not for this request', async () => {
  const page = await deviceOf('ana', { state: 'web.another' });
  await page.goto('/');
  await button(page, 'Sign in with Apple').click();
  await page.getByText('didn’t finish').waitFor();
  expect(await button(page, 'Continue on this computer').count()).toBe(0);

  await button(page, 'Sign in with Apple').click();
  await button(page, 'Get started').click();
  const account = await appleAccount('ana');
  await expect.poll(() => storedRows(account, 'target')).toHaveLength(1);
  expect(page.context().pages()).toEqual([page]);
});

it('adopts a local account, and stays signed in when Apple’s code is refused', async () => {
  const page = await deviceOf('bo', { code: 'spent' });
  await openLocalAccount(page, 'bo');
  await button(page, 'Sign in with Apple').click();
  await page.getByText('didn’t finish').waitFor();
  await button(page, 'Sign in with Apple').click();
  await button(page, 'Sign in with Apple').waitFor({ state: 'detached' });
  expect(await storedRows(await appleAccount('bo'), 'mealEntry')).toMatchObject([{ name: 'Toast' }]);
});

it('merges a local account into the one that the Apple id already has', async () => {
  await (await appleAccount('cy')).push([ONBOARDED, mealRow('Soup', 300)]);
  const page = await deviceOf('cy');
  await openLocalAccount(page, 'cy');
  await button(page, 'Sign in with Apple').click();
  await expect.poll(() => remainingKcal(page)).toBe(1500);
});
