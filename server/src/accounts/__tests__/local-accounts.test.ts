import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { describe, expect, test } from 'vitest';

import { DAY, entry, MINUTE, rawRequest, standInWithClock } from '../../__tests__/support';
import { spendAllowance } from '../../billing/allowance';
import * as schema from '../../database/schema';
import { SignedInClient } from '../../stand-in/client';

const { signIn, visitor, clock, url, services } = await standInWithClock({
  environment: { APP_ORIGIN: 'http://localhost:8081' },
});
const refresh = (refreshToken) => visitor.post('/auth/refresh', { refreshToken });
const statusWith = async (tokens) => (await new SignedInClient(url, tokens).get('/allowance')).status;

async function tablesHolding(text) {
  const names = [];
  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    if (JSON.stringify(await services.database.select().from(table)).includes(text))
      names.push(getTableName(table));
  }
  return names;
}

describe('local sign-in', () => {
  const attempt = async (headers) =>
    (await rawRequest(`${url}/auth/local`, { method: 'POST', headers, body: '{"name":"local"}' })).status;

  test('the same name is the same account, even when both arrive at once', async () => {
    const users = await Promise.all(['Zoé', ' Zoe\u0301 ', 'Ana\u0000'].map(signIn));
    expect(users[1].userId).toBe(users[0].userId);
    expect(users[2].userId).not.toBe(users[0].userId);
  });

  test.each([
    {},
    { Origin: url },
    { Host: 'localhost:1234' },
    { Host: '[::1]:1234' },
    { Origin: 'http://localhost:8081' },
  ])('answers this computer: %j', async (headers) => expect(await attempt(headers)).toBe(200));

  test.each([
    { 'X-Forwarded-For': '127.0.0.1' },
    { 'X-Forwarded-Proto': 'https' },
    { Forwarded: 'for=192.0.2.1' },
    { Via: '1.1 proxy' },
    { Host: 'diary.example' },
    { Host: '127.0.0.1.example' },
    { Origin: 'https://site.example' },
    { Origin: 'http://localhost:9999' },
    { Origin: 'null' },
    { 'Sec-Fetch-Site': 'cross-site' },
  ])('refuses %j', async (headers) => expect(await attempt(headers)).toBe(403));

  test('Sign in with Apple does not exist until it is configured', async () => {
    expect((await visitor.post('/auth/apple', {})).status).toBe(404);
    expect((await visitor.get('/config')).body).toEqual({
      signIn: { method: 'local', needsPassphrase: false },
      billing: { store: 'local' },
      hasModel: false,
    });
  });
});

describe('tokens', () => {
  test('a session lasts an hour, and a refresh starts another', async () => {
    const user = await signIn();
    clock.advance(61 * MINUTE);
    expect(await statusWith(user)).toBe(401);
    expect(await statusWith((await refresh(user.refreshToken)).body)).toBe(200);
  });

  test('a refresh whose answer was lost can be repeated, until its successor is used', async () => {
    const user = await signIn();
    const [lost, fromAnotherTab] = await Promise.all([
      refresh(user.refreshToken),
      refresh(user.refreshToken),
    ]);
    clock.advance(3 * DAY);
    const repeated = await refresh(user.refreshToken);
    expect([fromAnotherTab, repeated]).toEqual([lost, lost]);
    expect(await statusWith(repeated.body)).toBe(200);

    expect((await refresh(repeated.body.refreshToken)).status).toBe(200);
    expect((await refresh(user.refreshToken)).status).toBe(401);
  });

  test('a sign-in ends after 180 days without use', async () => {
    const user = await signIn();
    clock.advance(181 * DAY);
    expect((await refresh(user.refreshToken)).status).toBe(401);
  });

  test('neither token works in the place of the other, and neither is stored', async () => {
    const tokens = (await refresh((await signIn()).refreshToken)).body;
    expect(await statusWith({ sessionToken: tokens.refreshToken })).toBe(401);
    expect((await refresh(tokens.sessionToken)).status).toBe(401);
    expect([await tablesHolding(tokens.sessionToken), await tablesHolding(tokens.refreshToken)]).toEqual([
      [],
      [],
    ]);
  });

  test('signing out ends that device only', async () => {
    const [phone, tablet, laptop] = await Promise.all(['bo', 'bo', 'bo'].map(signIn));
    await phone.post('/auth/sign-out', {});
    await visitor.post('/auth/sign-out', { refreshToken: tablet.refreshToken });

    expect(await Promise.all([phone, tablet, laptop].map(statusWith))).toEqual([401, 401, 200]);
    expect((await refresh(phone.refreshToken)).status).toBe(401);
  });
});

describe('the account', () => {
  test('exports every live row as one JSON document', async () => {
    const user = await signIn('exporter');
    expect((await user.get('/account/export')).body.rows).toEqual([]);
    for (const batch of ['a', 'b', 'c']) {
      await user.push(Array.from({ length: 700 }, (_, n) => entry(batch + n, { deleted: n === 0 })));
    }

    const { account, allowance, rows } = (await user.get('/account/export')).body;
    expect(account).toMatchObject({ id: user.userId, localName: 'exporter' });
    expect(allowance.tier).toBe('free');
    expect(rows).toEqual((await user.pullAll()).filter((row) => !row.deleted));
    expect(rows).toHaveLength(2097);
  });

  test('deletion erases everything, and a stale device cannot bring it back', async () => {
    const [phone, tablet] = await Promise.all(['leaver', 'leaver'].map(signIn));
    await phone.push([entry('e')]);
    await phone.post('/billing/local', { action: 'trial' });
    await spendAllowance(services.database, phone.userId, 'message', services.now());
    expect(await tablesHolding(phone.userId)).toHaveLength(5);

    expect((await phone.call('DELETE', '/account')).status).toBe(200);
    expect(await tablesHolding(phone.userId)).toEqual([]);
    const returned = await signIn('leaver');
    expect((await tablet.post('/sync', { rows: [] })).status).toBe(401);
    expect((await refresh(tablet.refreshToken)).status).toBe(401);
    const reasonFor = async (userId) =>
      (await visitor.post('/auth/refresh', { refreshToken: tablet.refreshToken, userId })).body.error;
    expect(await reasonFor(tablet.userId)).toBe('account_deleted');
    expect(await reasonFor(crypto.randomUUID())).toBe('unauthorized');
    expect(returned.userId).not.toBe(phone.userId);
    expect(await returned.pullAll()).toEqual([]);
  });
});
