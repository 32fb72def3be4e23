import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { signInLocally } from '@tracker/server/stand-in/client';
import { AS_BUILT, spawnServer } from '@tracker/server/stand-in/server-process';
import { expect, it, onTestFinished } from 'vitest';

import { cutOffApi, storedRows } from '../support/account';
import { button, field, openTab, remainingKcal } from '../support/actions';
import { setUpApp } from '../support/app';
import { openSignedIn } from '../support/browser';

const FIXTURES = join(import.meta.dirname, 'fixtures');

const app = setUpApp();

it.each(readdirSync(FIXTURES))(
  'opens the database and the device cache of release %s whole',
  async (release) => {
    const recorded = JSON.parse(readFileSync(join(FIXTURES, release, 'recorded.json'), 'utf8'));
    const dataDir = mkdtempSync(join(tmpdir(), 'stored-data-'));
    const input = brotliDecompressSync(readFileSync(join(FIXTURES, release, 'database.tar.br')));
    execFileSync('tar', ['-x', '-C', dataDir], { input });
    const server = spawnServer(AS_BUILT, { DATA_DIR: dataDir, WEB_DIR: process.env.WEB_DIR });
    onTestFinished(async () => {
      await server.stop();
      rmSync(dataDir, { recursive: true });
    });
    const url = await server.ready;

    const account = await signInLocally(url, 'local');
    expect(await account.pullAll()).toMatchObject(recorded.rows);
    expect((await account.get('/allowance')).body).toMatchObject({ trialAvailable: false });

    const storageState = { cookies: [], origins: [{ ...recorded.device, origin: url }] };
    const page = await app.device({ storageState }, url);
    await page.clock.setFixedTime(recorded.at);
    const reconnect = await cutOffApi(page);
    await openSignedIn(page, account);
    expect(await remainingKcal(page)).toBe(2000 - 430 - 170);
    expect(await page.locator('html').getAttribute('data-scheme')).toBe('dark');
    await expect.poll(() => field(page, 'Message').inputValue()).toBe('a draft');
    await button(page, /^Log morning oats/).waitFor();
    await openTab(page, 'Trends');
    await page.getByRole('radio', { name: '30' }).click();
    await page.getByText('20 of 30 days logged').waitFor();
    await openTab(page, 'Chat');
    await page.getByText('Learned: Avoids dairy').waitFor();

    await reconnect();
    await expect
      .poll(async () => (await storedRows(account, 'chatMessage')).map(({ text }) => text))
      .toContain('a queued banana');
    expect(await storedRows(account, 'mealEntry')).toContainEqual(
      expect.objectContaining({ name: 'Unsent soup', kcal: 170 }),
    );
  },
);
