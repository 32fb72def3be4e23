import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { afterAll } from 'vitest';

import { startStandIn } from '../stand-in/stand-in';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export function entry(id, fields = {}) {
  return { table: 'mealEntry', id, name: 'Toast', eatenAt: '2027-01-06T08:00:00Z', kcal: 200, ...fields };
}

export function message(words, id = crypto.randomUUID()) {
  return { id, text: words, locale: 'en', sentAt: new Date().toISOString(), timeZone: 'UTC' };
}

/** A folder that lasts as long as the test file. Call it at the top level. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-test-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A stand-in for the whole test file, whose clock moves only when told to. */
export async function standInWithClock(options = {}) {
  const clock = { time: Date.now(), advance: (ms) => (clock.time += ms) };
  const standIn = await startStandIn({ ...options, now: () => new Date(clock.time) });
  afterAll(standIn.close);
  return { ...standIn, clock };
}

/** Sends exactly these headers and returns the raw answer, neither of which `fetch` does. */
export function rawRequest(url, { method = 'GET', headers = {}, body } = {}) {
  return new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, async (response) =>
      resolve({ status: response.statusCode, headers: response.headers, text: await text(response) }),
    )
      .on('error', reject)
      .end(body);
  });
}
