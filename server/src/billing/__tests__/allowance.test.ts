import { expect, test } from 'vitest';

import { DAY, standInWithClock } from '../../__tests__/support';
import { withAccount } from '../../sync/records';
import { spendAllowance } from '../allowance';
import { entitlementOf } from '../entitlement';

const { signIn, clock, services } = await standInWithClock();
const { database, now } = services;

const spend = ({ userId }, cost) =>
  withAccount(database, userId, (transaction) => spendAllowance(transaction, userId, cost, now()));
const act = async (name, action) => (await (await signIn(name)).post('/billing/local', { action })).body;
const allowanceOf = async (name) => (await (await signIn(name)).get('/allowance')).body;

test('the free grant is 50 messages and 10 photos, however many ask at once, and never renews', async () => {
  const user = await signIn('eager');
  const costs = [...Array(60).fill('message'), ...Array(15).fill('photo')];
  const outcomes = await Promise.allSettled(costs.map((cost) => spend(user, cost)));
  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(15).fill(402));

  clock.advance(90 * DAY);
  expect(await allowanceOf('eager')).toEqual({
    userId: user.userId,
    messagesUsed: 50,
    photosUsed: 10,
    messageLimit: 50,
    photoLimit: 10,
    tier: 'free',
    trialEndsAt: null,
    trialAvailable: true,
    renewsAt: null,
  });
});

test('a trial has its own counter, lasts 14 days and is given once', async () => {
  const user = await signIn('tries');
  await spend(user, 'message');
  const trial = await act('tries', 'trial');
  expect(trial).toMatchObject({ tier: 'trial', messagesUsed: 0, messageLimit: 2000, photoLimit: 300 });
  await spend(user, 'photo');

  clock.advance(14 * DAY - 1);
  expect(await act('tries', 'trial')).toEqual({ ...trial, photosUsed: 1 });
  clock.advance(1);
  expect(await allowanceOf('tries')).toMatchObject({
    tier: 'expired',
    messagesUsed: 1,
    photosUsed: 0,
    messageLimit: 50,
  });
  expect((await act('tries', 'trial')).error).toBe('trial_used');
});

test('buying twice gives one month, and a later month starts from zero', async () => {
  await act('buys', 'trial');
  await act('buys', 'purchase');
  await spend(await signIn('buys'), 'message');
  expect(await act('buys', 'purchase')).toMatchObject({ tier: 'subscribed', messagesUsed: 1 });

  expect((await act('buys', 'expire')).tier).toBe('expired');
  expect(await act('buys', 'purchase')).toMatchObject({ tier: 'subscribed', messagesUsed: 0 });
});

const period = (id, from, to) => ({
  id,
  startsAt: new Date(from),
  expiresAt: new Date(to),
  graceEndsAt: null,
});
const quotaOn = (day, ...bought) => entitlementOf(bought, new Date(day)).quota;

test('a year’s purchase has twelve quotas', () => {
  const year = period('year', '2027-01-15T12:00Z', '2028-01-15T13:00Z');
  const days = ['2027-02-14', '2027-02-16', '2028-01-15T12:30Z'];
  expect(days.map((day) => quotaOn(day, year))).toEqual(['year/0', 'year/1', 'year/11']);
});

test('a renewal that arrives early waits for its start', () => {
  const months = [
    period('january', '2027-01-15', '2027-02-15'),
    period('february', '2027-02-15', '2027-03-15'),
  ];
  expect([quotaOn('2027-02-14', ...months), quotaOn('2027-02-15', ...months)]).toEqual([
    'january/0',
    'february/0',
  ]);
});
