import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { Client, signInLocally } from '../stand-in/client';
import { FROM_SOURCE, spawnServer } from '../stand-in/server-process';
import { createThrowawayPostgres } from '../stand-in/throwaway-database';
import { entry, message, temporaryFolder } from './support';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
const DATA_DIR = temporaryFolder();
const PATIENTLY = { timeout: 60_000, interval: 10 };

function start(environment) {
  const server = spawnServer(FROM_SOURCE, environment);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function newPostgres() {
  const { url, drop } = await createThrowawayPostgres(TEST_DATABASE_URL);
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

/** Pushes pairs of rows until the server stops answering. */
async function writeUntilKilled(user, acknowledged) {
  for (;;) {
    const id = crypto.randomUUID();
    if (!(await user.push([entry(`${id}/a`), entry(`${id}/b`)]).catch(() => null))) return;
    acknowledged.push(`${id}/a`, `${id}/b`);
  }
}

async function expectKillsToLoseNothing(environment) {
  const acknowledged = [];
  for (const rowsBeforeKill of [60, 200]) {
    const server = start(environment);
    const user = await signInLocally(await server.ready, 'writer');
    const writers = Array.from({ length: 6 }, () => writeUntilKilled(user, acknowledged));
    await expect.poll(() => acknowledged.length, PATIENTLY).toBeGreaterThan(rowsBeforeKill);
    await server.stop('SIGKILL');
    await Promise.all(writers);
  }

  const user = await signInLocally(await start(environment).ready, 'writer');
  const stored = (await user.pullAll()).map((row) => row.id);
  expect(stored).toEqual(expect.arrayContaining(acknowledged));
  expect(stored.filter((id) => id.endsWith('/a'))).toHaveLength(stored.length / 2);
}

describe('on PGlite', { timeout: 180_000 }, () => {
  test('kill -9 during the first start or under writes loses nothing acknowledged', async () => {
    const first = start({ DATA_DIR });
    const neverReady = expect(first.ready).rejects.toThrow();
    await expect.poll(() => existsSync(join(DATA_DIR, 'database.new', 'base')), PATIENTLY).toBe(true);
    await first.stop('SIGKILL');
    await neverReady;

    await expectKillsToLoseNothing({ DATA_DIR });
  });

  test('a second server is refused the folder, and stopping finishes a request under way', async () => {
    const server = start({ DATA_DIR });
    const url = await server.ready;
    await expect(start({ DATA_DIR }).ready).rejects.toThrow('Another server is using');

    const { sessionToken } = await signInLocally(url);
    const headers = { Authorization: `Bearer ${sessionToken}`, Expect: '100-continue' };
    const push = request(`${url}/sync`, { method: 'POST', headers });
    await once(push, 'continue');
    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => fetch(`${url}/health`).catch(() => 'closed'), PATIENTLY).toBe('closed');
    push.end(JSON.stringify({ rows: [entry('last', { updatedAt: new Date() })] }));

    const [response] = await once(push, 'response');
    expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
  });
});

describe.runIf(TEST_DATABASE_URL)('on PostgreSQL', { timeout: 180_000 }, () => {
  test('kill -9 under writes loses nothing acknowledged', async () => {
    await expectKillsToLoseNothing(await newPostgres());
  });

  test('two processes start together, share sign-ins, miss no row and count exactly', async () => {
    const environment = await newPostgres();
    const urls = await Promise.all([start(environment).ready, start(environment).ready]);
    const { sessionToken } = await signInLocally(urls[0]);
    const through = (n) => new Client(urls[n % 2], sessionToken);

    let isWriting = true;
    const pushes = Array.from({ length: 300 }, (_, n) => through(n).push([entry(`e${n}`)]));
    const written = Promise.all(pushes).finally(() => (isWriting = false));
    const seen = [];
    let cursor = 0;
    for (let n = 0; isWriting; n++) {
      const { body } = await through(n).get(`/sync?since=${cursor}`);
      seen.push(...body.rows);
      cursor = body.cursor;
    }
    await written;
    seen.push(...(await through(0).pullAll(cursor)));
    expect([seen.length, new Set(seen.map((row) => row.id)).size]).toEqual([300, 300]);

    const replies = await Promise.all(
      Array.from({ length: 60 }, (_, n) => through(n).post('/chat', message('an apple'))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(50).fill(200),
      ...Array(10).fill(402),
    ]);
  });
});
