// Keeps what this release stores, on the server and on a device, for every later release to open.
// Usage, once for each release that changes a stored format: npm run build && npx tsx e2e/stored-data/record.ts
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

import { mondayOf } from '@tracker/core/diary/days';
import { signInLocally } from '@tracker/server/stand-in/client';
import { AS_BUILT, spawnServer } from '@tracker/server/stand-in/server-process';

import manifest from '../../package.json';
import { addByHand, cutOffApi, queueMessage } from '../support/account';
import { button, field, openTab, say } from '../support/actions';
import { launchBrowser, newDevice } from '../support/browser';
import { madeUpHistory } from '../support/history';
import { daysAgo } from '../support/rows';

const folder = join(import.meta.dirname, 'fixtures', manifest.version);
const dataDir = mkdtempSync(join(tmpdir(), 'stored-data-'));
const server = spawnServer(AS_BUILT, { DATA_DIR: dataDir, WEB_DIR: process.env.WEB_DIR });
const url = await server.ready;
const browser = await launchBrowser();

const today = daysAgo(0);
const account = await signInLocally(url, 'local');
await account.push([
  // Today's meals are logged through the screen.
  ...madeUpHistory(20).filter((row) => !('id' in row && String(row.id).startsWith('meal-0-'))),
  { table: 'commitment', id: 'game', weekday: 4, name: 'Five-a-side', intensity: 'hard', isGame: true },
  { table: 'busyBlock', id: 'busy', start: `${today}T09:00:00Z`, end: `${today}T10:00:00Z` },
  {
    table: 'sessionTemplate',
    id: 'legs',
    name: 'Legs',
    exercises: [{ id: 'squat', name: 'Squat', plannedSets: 3 }],
  },
  { table: 'healthDaily', id: today, date: today, steps: 8000, activeKcal: 450 },
  { table: 'mealEntry', id: 'removed', deleted: true },
]);
await account.post('/plan/generate', { weekStart: mondayOf(today), timeZone: 'UTC' });
await account.post('/billing/local', { action: 'trial' });

const { page } = await newDevice(browser, url);
await page.goto('/');
await button(page, 'Continue on this computer').click();
await button(page, 'Get started').click();
await button(page, 'Settings').click();
await page.getByRole('radio', { name: 'Dark' }).click();
await button(page, 'Back').click();
await say(page, 'a 430 kcal panini');
await button(page, 'Confirm').click();
await say(page, 'I avoid dairy');
await page.getByText('Learned:').waitFor();
await openTab(page, 'Today');
await cutOffApi(page);
await addByHand(page, 'Unsent soup', 170);
await queueMessage(page, 'a queued banana');
await field(page, 'Message').fill('a draft');
await page.waitForTimeout(500);

const [origin] = (await page.context().storageState({ indexedDB: true })).origins;
const device = {
  ...origin,
  origin: undefined,
  localStorage: origin?.localStorage.filter(({ name }) => name !== 'tokens'),
};
const recorded = { at: new Date().toISOString(), rows: await account.pullAll(), device };
await browser.close();
await server.stop();

mkdirSync(folder, { recursive: true });
writeFileSync(join(folder, 'recorded.json'), JSON.stringify(recorded));
const archive = execFileSync('tar', ['-c', '--owner=0', '--group=0', '-C', dataDir, 'database'], {
  maxBuffer: Infinity,
});
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(join(folder, 'database.tar.br'), brotliCompressSync(archive, { params }));
rmSync(dataDir, { recursive: true });
