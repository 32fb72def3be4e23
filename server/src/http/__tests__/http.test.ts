import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { entry, rawRequest, standInWithClock, temporaryFolder } from '../../__tests__/support';
import { createLog } from '../../log';
import { SignedInClient } from '../../stand-in/client';

const THEME_SCRIPT = 'document.title = "dark"';
const BUNDLE = `index-${'0'.repeat(32)}.js`;
const passphrase = 'correct horse';

const webDir = temporaryFolder();
writeFileSync(
  join(webDir, 'index.html'),
  `<script>${THEME_SCRIPT}</script><script src="/${BUNDLE}"></script>`,
);
writeFileSync(join(webDir, BUNDLE), 'start()');
writeFileSync(join(webDir, `${BUNDLE}.gz`), gzipSync('start()'));
writeFileSync(join(webDir, 'worker.js'), 'work()');

const logLines = [];
const { url, visitor, services } = await standInWithClock({
  environment: { WEB_DIR: webDir, LOCAL_PASSPHRASE: passphrase, REQUESTS_PER_MINUTE: '20' },
  log: createLog('info', { write: (line) => logLines.push(line) }),
});
const signIn = async (name) =>
  new SignedInClient(url, (await visitor.post('/auth/local', { name, passphrase })).body);

describe('the browser app', () => {
  test.each(['/', '/index.html', '/chat', '/settings/memory'])(
    '%s is its page, with its script allowed',
    async (path) => {
      const { status, text, headers } = await rawRequest(url + path);
      expect([status, headers['cache-control'], headers['x-content-type-options']]).toEqual([
        200,
        'no-cache',
        'nosniff',
      ]);
      expect(text).toContain(THEME_SCRIPT);
      const hash = createHash('sha256').update(THEME_SCRIPT).digest('base64');
      expect(headers['content-security-policy']).toContain(
        `script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}';`,
      );
    },
  );

  test('hashed files are compressed and cached for good; others are checked each time', async () => {
    const bundle = await rawRequest(`${url}/${BUNDLE}`, { headers: { 'Accept-Encoding': 'br, gzip' } });
    expect(bundle.headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'max-age=31536000, immutable',
    });
    expect((await rawRequest(`${url}/${BUNDLE}`)).text).toBe('start()');

    const worker = await rawRequest(`${url}/worker.js`);
    expect(worker.headers['cache-control']).toBe('no-cache');
    expect(worker.headers['content-security-policy']).toContain('wasm-unsafe-eval');
    const again = await rawRequest(`${url}/worker.js`, {
      headers: { 'If-Modified-Since': worker.headers['last-modified'] },
    });
    expect([again.status, again.text]).toEqual([304, '']);
  });

  test.each(['/gone.js', '/..%2f..%2fpackage.json'])(
    '%s is not found, and that is not cached',
    async (path) => {
      expect(await rawRequest(url + path)).toMatchObject({
        status: 404,
        headers: { 'cache-control': 'no-store' },
      });
    },
  );

  test('does not hide the API', async () => {
    expect(await rawRequest(`${url}/sync`)).toMatchObject({
      status: 401,
      headers: { 'cache-control': 'no-store' },
    });
  });
});

describe('limits', () => {
  test.each([
    ['/auth/refresh', 128],
    ['/sync', 8192],
    ['/chat', 8192],
  ])('%s refuses more than %i KB before the body is sent', async (path, kilobytes) => {
    const headers = { 'Content-Length': kilobytes * 1024 + 1 };
    const { status, text } = await rawRequest(url + path, { method: 'POST', headers });
    expect([status, JSON.parse(text).message]).toEqual([413, `The body is larger than ${kilobytes} KB.`]);
  });

  test('a body of unstated length is measured', async () => {
    const request = {
      method: 'POST',
      headers: { 'Transfer-Encoding': 'chunked' },
      body: 'x'.repeat(129 * 1024),
    };
    expect((await rawRequest(`${url}/auth/refresh`, request)).status).toBe(413);
  });

  test('a body that is not JSON is named as such', async () => {
    const { status, text } = await rawRequest(`${url}/auth/refresh`, { method: 'POST', body: '{' });
    expect([status, JSON.parse(text).message]).toEqual([400, 'The body is not JSON.']);
  });

  test('one account’s flood does not slow another', async () => {
    const [flooder, other] = [await signIn('flooder'), await signIn('other')];
    const answers = await Promise.all(Array.from({ length: 20 }, () => flooder.get('/sync')));
    expect(answers.every(({ status }) => status === 200)).toBe(true);

    const refused = await rawRequest(`${url}/sync`, {
      headers: { Authorization: `Bearer ${flooder.sessionToken}` },
    });
    expect([refused.status, Number(refused.headers['retry-after']) > 0]).toEqual([429, true]);
    expect((await other.get('/sync')).status).toBe(200);
  });
});

test('logs hold neither tokens nor what people wrote, even when a query fails', async () => {
  const user = await signIn('private name');
  await services.database.execute(sql`alter table records add constraint fails check (id <> 'doomed')`);
  const answer = await user.post('/sync', {
    rows: [entry('doomed', { name: 'private meal', updatedAt: services.now() })],
  });

  expect(answer).toEqual({
    status: 500,
    body: { error: 'internal', message: 'The server failed. Try again.' },
  });
  expect(logLines.slice(-2).map((line) => JSON.parse(line))).toMatchObject([
    { error: { code: '23514' } },
    { method: 'POST', path: '/sync', status: 500, userId: user.userId },
  ]);
  for (const secret of ['private', passphrase, user.sessionToken, user.refreshToken]) {
    expect(logLines.join('')).not.toContain(secret);
  }
});

// Last, because it locks this address out.
test('a passphrase admits other computers, and cannot be guessed quickly', async () => {
  const attempt = async (given) => {
    const request = {
      method: 'POST',
      headers: { Host: 'laptop.example' },
      body: JSON.stringify({ name: 'a', passphrase: given }),
    };
    return (await rawRequest(`${url}/auth/local`, request)).status;
  };
  expect([await attempt(`${passphrase} `), await attempt(undefined)]).toEqual([200, 403]);

  const guesses = await Promise.all(Array.from({ length: 10 }, (_, n) => attempt(`guess ${n}`)));
  expect(guesses.sort()).toEqual([...Array(9).fill(403), 429]);
  expect(await attempt(passphrase)).toBe(429);
});
