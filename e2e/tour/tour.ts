import { readFileSync } from 'node:fs';

import type { Locale } from '@tracker/core/records/vocabulary';
import type { StandIn } from '@tracker/server/stand-in/stand-in';
import type { Browser, Page, ViewportSize } from 'playwright-core';

import type { Scheme } from '../../mobile/constants/theme';
import { newDevice, openSignedIn } from '../support/browser';
import { ONBOARDED } from '../support/rows';
import type { Scene, Stage } from './stage';

const BROWSER_LOCALES: Partial<Record<Locale, string>> = {
  en: 'en-US',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
};

interface Visit {
  server: StandIn;
  browser: Browser;
  viewport: ViewportSize;
  locale: Locale;
}

/** Resolves once fonts are in and nothing on the page has changed for a few frames. */
async function settle(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate('document.fonts.ready');
  let last: string | undefined;
  for (let html = await page.content(); html !== last; html = await page.content()) {
    last = html;
    await page.waitForTimeout(150);
  }
}

/** Sets a scene up on a new account and device, and shows it in dark and then in light. Returns any faults. */
export async function visit(
  scene: Scene,
  { server, browser, viewport, locale }: Visit,
  look: (page: Page, scheme: Scheme) => Promise<string[]>,
): Promise<string[]> {
  const words = JSON.parse(readFileSync(`mobile/locales/${locale}.json`, 'utf8')) as Stage['words'];
  const account = await server.signIn();
  const { rejected } = await account.push([
    ...(scene.isNewcomer ? [] : [ONBOARDED]),
    ...(scene.rows?.() ?? []),
  ]);
  if (rejected.length > 0) throw new Error(`${scene.name}: ${JSON.stringify(rejected)}`);
  const { page, faults } = await newDevice(browser, server.url, {
    viewport,
    locale: BROWSER_LOCALES[locale] ?? locale,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    permissions: scene.permissions,
  });
  try {
    const stage: Stage = { page, account, locale, words };
    await scene.before?.(stage);
    await (scene.isSignedOut ? page.goto('/') : openSignedIn(page, account, scene.path));
    await scene.act?.(stage);
    for (const scheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme: scheme });
      await settle(page);
      faults.push(...(await look(page, scheme)).map((fault) => `${scheme}: ${fault}`));
    }
    return faults;
  } finally {
    await page.context().close();
  }
}
