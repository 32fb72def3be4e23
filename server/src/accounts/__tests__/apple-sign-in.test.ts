import { foodIdFor } from '@tracker/core/records/ids';
import { afterEach, describe, expect, test } from 'vitest';

import { entry, rawRequest, standInWithClock } from '../../__tests__/support';
import { purchases } from '../../database/schema';
import { createLog } from '../../log';
import { Client, SignedInClient } from '../../stand-in/client';
import { localAccountId } from '../accounts';
import { startSignIn } from '../tokens';
import { BUNDLE_ID, newSigningKey, REDIRECT_URI, SERVICES_ID, startFakeApple } from './fake-apple';

const apple = await startFakeApple();
const { visitor, url, services } = await standInWithClock({
  environment: apple.environment,
  log: createLog('silent'),
});
const { database, now } = services;
afterEach(() => (apple.isDown = false));

const statusOf = async (body, caller = visitor) => (await caller.post('/auth/apple', body)).status;

async function signInAs(sub, caller = visitor) {
  return new SignedInClient(url, (await caller.post('/auth/apple', await apple.approve({ sub }))).body);
}

/** An account from before the operator configured Apple. */
async function earlierLocalAccount(name) {
  return new SignedInClient(url, await startSignIn(database, await localAccountId(database, name), now()));
}

describe('signing in', () => {
  test('replaces local sign-in and local billing', async () => {
    expect((await visitor.get('/config')).body).toMatchObject({
      signIn: { method: 'apple', clientId: SERVICES_ID, redirectUri: REDIRECT_URI },
      billing: { store: 'none' },
    });
    expect((await visitor.post('/auth/local', { name: 'local' })).status).toBe(404);
    expect((await (await signInAs('payer')).post('/billing/local', { action: 'purchase' })).status).toBe(404);
  });

  test('one Apple id is one account, in the browser and natively', async () => {
    const phone = await signInAs('ana');
    await phone.push([entry('e')]);
    const native = await visitor.post('/auth/apple', await apple.approve({ sub: 'ana', aud: BUNDLE_ID }));

    expect(await new SignedInClient(url, native.body).pullAll()).toMatchObject([{ id: 'e' }]);
    expect(await (await signInAs('bo')).pullAll()).toEqual([]);
  });

  test.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another app', { aud: 'other.app' }],
    ['an expired token', { exp: 1 }],
    ['a token that never expires', { exp: undefined }],
    ['no nonce', { nonce: undefined }],
    ['another nonce', { nonce: 'f'.repeat(64) }],
  ])('refuses %s', async (_, claims) => expect(await statusOf(await apple.approve(claims))).toBe(401));

  test('refuses a token that Apple did not sign', async () => {
    const genuine = await apple.approve();
    const unsigned = `${btoa('{"alg":"none"}')}.${genuine.identityToken.split('.')[1]}.`;
    expect(await statusOf({ ...genuine, identityToken: unsigned })).toBe(401);
    expect(await statusOf(await apple.approve({}, { ...newSigningKey(), kid: apple.key.kid }))).toBe(401);
  });

  test('a nonce works once, even with a fresh code', async () => {
    const first = await apple.approve({ sub: 'cy' });
    const { authorizationCode } = await apple.approve({ sub: 'cy' });
    const statuses = await Promise.all([statusOf(first), statusOf({ ...first, authorizationCode })]);
    expect(statuses.sort()).toEqual([200, 401]);
  });

  test('refuses an unknown code, and a code of another person', async () => {
    for (const authorizationCode of ['unknown', (await apple.approve()).authorizationCode]) {
      expect(await statusOf({ ...(await apple.approve()), authorizationCode })).toBe(401);
    }
  });

  test('says so when Apple is down', async () => {
    apple.isDown = true;
    expect((await visitor.post('/auth/apple', await apple.approve())).body.error).toBe('apple_unreachable');
  });

  test('follows a change of Apple’s key', async () => {
    apple.key = newSigningKey();
    const approval = await apple.approve();
    await expect.poll(() => statusOf(approval), { timeout: 10_000, interval: 250 }).toBe(200);
  });
});

describe('the callback', () => {
  const callback = (fields) =>
    rawRequest(`${url}/auth/apple/callback`, { method: 'POST', body: String(new URLSearchParams(fields)) });

  test('hands the answer to the app and to no other address', async () => {
    const { text } = await callback({ code: 'c', state: '"><script>', redirect_uri: 'https://site.example' });
    expect(text).toContain('href="foodtrainingtracker://apple-return#code=c&amp;state=%22%3E%3Cscript%3E"');
    expect(text).not.toMatch(/site\.example|<script/);
  });

  test('returns a browser to its own origin', async () => {
    const { status, headers } = await callback({ id_token: 't', state: 'web.1' });
    expect([status, headers.location]).toEqual([303, '/apple-return#id_token=t&state=web.1']);
  });
});

describe('a local account', () => {
  test('is adopted with its history, but not its unpaid subscription', async () => {
    const local = await earlierLocalAccount('adopted');
    await local.push([entry('e')]);
    const dates = { startsAt: now(), signedAt: now(), expiresAt: new Date('2999-01-01') };
    await database
      .insert(purchases)
      .values({ id: 'local-1', userId: local.userId, isTrial: false, ...dates });
    await signInAs('dee', local);

    const tablet = await signInAs('dee');
    expect(tablet.userId).toBe(local.userId);
    expect(await tablet.pullAll()).toMatchObject([{ id: 'e' }]);
    expect((await tablet.get('/allowance')).body.tier).toBe('free');
  });

  test('is merged into an Apple account that exists, with no twin foods', async () => {
    const [tablet, local] = [await signInAs('eve'), await earlierLocalAccount('merged')];
    for (const user of [tablet, local]) {
      const foodId = foodIdFor(user.userId, 'toast');
      await user.push([
        {
          table: 'food',
          id: foodId,
          key: 'toast',
          name: 'Toast',
          kcal: 90,
          basis: 'serving',
          origin: 'stated',
        },
        entry(`entry of ${user.userId}`, { items: [{ name: 'Toast', kcal: 90, foodId }] }),
      ]);
    }

    expect((await signInAs('eve', local)).userId).toBe(tablet.userId);
    const rows = await tablet.pullAll();
    expect(rows.map((row) => row.items?.[0].foodId ?? row.id)).toEqual(
      Array(3).fill(foodIdFor(tablet.userId, 'toast')),
    );
    expect((await local.get('/sync')).status).toBe(401);
  });

  test('is the only kind that can be adopted', async () => {
    const fay = await signInAs('fay');
    expect((await signInAs('gus', fay)).userId).not.toBe(fay.userId);
    expect((await signInAs('fay')).userId).toBe(fay.userId);
  });

  test('with an expired session can repeat the same sign-in', async () => {
    const approval = await apple.approve();
    expect(await statusOf(approval, new Client(url, 'expired'))).toBe(401);
    expect(await statusOf(approval)).toBe(200);
  });
});

describe('leaving', () => {
  const notify = async (events, key) =>
    visitor.post('/auth/apple/notifications', { payload: await apple.sign({ aud: BUNDLE_ID, events }, key) });

  test.each([false, true])('deletion revokes Apple’s token if it can (Apple down: %s)', async (isDown) => {
    const sub = crypto.randomUUID();
    const user = await signInAs(sub);
    apple.isDown = isDown;
    expect((await user.call('DELETE', '/account')).status).toBe(200);
    apple.isDown = false;

    expect(apple.revoked.includes(`grant of ${sub}`)).toBe(!isDown);
    expect((await signInAs(sub)).userId).not.toBe(user.userId);
  });

  test.each([
    ['email-disabled', 200, true],
    ['consent-revoked', 401, true],
    ['account-delete', 401, false],
    ['account-deleted', 401, false],
  ])('after %s the session answers %i, and the diary is kept: %s', async (type, status, isKept) => {
    const user = await signInAs(type);
    await user.push([entry('e')]);
    const event = { type, sub: type };
    expect((await notify(type === 'account-deleted' ? event : JSON.stringify(event))).status).toBe(200);

    expect((await user.get('/sync')).status).toBe(status);
    expect(await (await signInAs(type)).pullAll()).toHaveLength(Number(isKept));
  });

  test('a notification that Apple did not sign changes nothing', async () => {
    const user = await signInAs('hal');
    expect((await notify({ type: 'account-delete', sub: 'hal' }, newSigningKey())).status).toBe(401);
    expect((await user.get('/sync')).status).toBe(200);
  });
});
