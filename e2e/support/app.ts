import type { SignedInClient } from '@tracker/server/stand-in/client';
import { startStandIn, type StandIn, type StandInOptions } from '@tracker/server/stand-in/stand-in';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';

import { launchBrowser, newDevice, openSignedIn, type Device } from './browser';
import { ONBOARDED } from './rows';

interface OpenOptions extends BrowserContextOptions {
  /** Without one, a new account that has been through Onboarding. */
  account?: SignedInClient;
  /** Stored for the account before the app opens. */
  rows?: object[];
  path?: string;
}

export interface TestApp {
  server(): StandIn;
  browser(): Browser;
  /** A device that has not opened the app. */
  device(options?: BrowserContextOptions, url?: string): Promise<Page>;
  /** A device with the app open and signed in. */
  open(options?: OpenOptions): Promise<{ page: Page; account: SignedInClient }>;
}

/**
 * Gives a test file the real server, in memory, and a browser. Every test fails on an uncaught error
 * or a request to another origin.
 */
export function setUpApp(
  serverOptions: () => StandInOptions | Promise<StandInOptions> = () => ({}),
): TestApp {
  let server: StandIn;
  let browser: Browser;
  const devices: Device[] = [];

  beforeAll(async () => {
    const options = await serverOptions();
    const environment = { WEB_DIR: process.env.WEB_DIR, ...options.environment };
    [server, browser] = await Promise.all([startStandIn({ ...options, environment }), launchBrowser()]);
  });

  afterEach(async () => {
    const used = devices.splice(0);
    await Promise.all(used.map(({ page }) => page.context().close()));
    expect(used.flatMap(({ faults }) => faults)).toEqual([]);
  });

  afterAll(async () => {
    await browser.close();
    await server.close();
  });

  const device: TestApp['device'] = async (options, url = server.url) => {
    const made = await newDevice(browser, url, options);
    devices.push(made);
    return made.page;
  };

  return {
    server: () => server,
    browser: () => browser,
    device,
    open: async ({ account: given, rows = [], path, ...options } = {}) => {
      const account = given ?? (await server.signIn());
      expect((await account.push([ONBOARDED, ...rows])).rejected).toEqual([]);
      const page = await device(options);
      await openSignedIn(page, account, path);
      return { page, account };
    },
  };
}
