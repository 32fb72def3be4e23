import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import { findChromium } from '../../scripts/browser';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1024, height: 768 };

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--disable-background-networking'],
  });
}

export interface Device {
  page: Page;
  /** Uncaught errors, and requests to any other origin. A passing flow leaves it empty. */
  faults: string[];
}

/** A phone with nothing stored, which has not opened the app yet. */
export async function newDevice(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
): Promise<Device> {
  const context = await browser.newContext({
    baseURL: url,
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const faults: string[] = [];
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== new URL(url).origin)
      faults.push(`Left the origin: ${request.url()}`);
  });
  return { page: await context.newPage(), faults };
}

/** Opens the app as an account that the server has already signed in. */
export async function openSignedIn(
  page: Page,
  account: { userId: string; sessionToken?: string; refreshToken: string },
  path = '/',
): Promise<void> {
  const { userId, sessionToken, refreshToken } = account;
  await page.context().addInitScript((tokens) => {
    if (location.protocol.startsWith('http')) localStorage.tokens ??= tokens;
  }, JSON.stringify({ userId, sessionToken, refreshToken }));
  await page.goto(path);
}
