import { afterAll, expect, test } from 'vitest';

import { startStandIn } from '../../stand-in/stand-in';
import { findRows, readRows, withAccount, writeChanges } from '../records';

const standIn = await startStandIn();
const { database } = standIn.services;
afterAll(standIn.close);

const weight = (date, kg = 70) => ({ table: 'weightEntry', id: date, date, kg, source: 'manual' });
const write = (userId, changes) =>
  withAccount(database, userId, (transaction) => writeChanges(transaction, userId, changes));
const ids = (rows) => rows.map((row) => row.id);

test('reads live rows whole, by days, by id and by recency', async () => {
  const { userId } = await standIn.signIn();
  const days = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];
  await write(userId, {
    put: [...days.map((day) => weight(day)), { table: 'preference', id: 'tone', tone: 'soft' }],
  });
  await write(userId, { remove: [weight('2027-01-04')] });
  const read = async (filter) => ids((await readRows(database, userId, { weightEntry: filter })).weightEntry);

  expect(await read({})).toEqual(days.slice(0, 3));
  expect(await read({ from: '2027-01-02', to: '2027-01-02' })).toEqual(['2027-01-02']);
  expect(await read({ ids: ['2027-01-03', '2027-01-04'] })).toEqual(['2027-01-03']);
  expect(await read({ ids: [] })).toEqual([]);
  expect(
    await readRows(database, userId, { weightEntry: { latest: 2 }, preference: {}, food: {} }),
  ).toMatchObject({
    weightEntry: [{ id: '2027-01-02' }, { id: '2027-01-03' }],
    preference: [{ tone: 'soft' }],
    food: [],
  });
});

test('a creation leaves a stored or deleted row alone', async () => {
  const { userId } = await standIn.signIn();
  const rows = [weight('2027-01-01'), weight('2027-01-02'), weight('2027-01-03')];
  await write(userId, { put: [weight('2027-01-01', 80)], remove: [rows[1]] });

  expect(ids(await write(userId, { create: rows }))).toEqual(['2027-01-03']);
  const stored = await findRows(database, userId, rows);
  expect(stored.get('weightEntry/2027-01-01').kg).toBe(80);
  expect(stored.get('weightEntry/2027-01-02').deleted).toBe(true);
});

test('a failed transaction stores nothing', async () => {
  const user = await standIn.signIn();
  const failing = withAccount(database, user.userId, async (transaction) => {
    await writeChanges(transaction, user.userId, { put: [weight('2027-01-01')] });
    throw new Error('stopped');
  });

  await expect(failing).rejects.toThrow('stopped');
  expect(await user.pullAll()).toEqual([]);
});
