import { TABLE_FIELDS } from '@tracker/core/records/rows';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DAY, entry, rawRequest, standInWithClock } from '../../__tests__/support';

const { signIn, clock, url } = await standInWithClock();
const at = (offsetMs) => new Date(clock.time + offsetMs).toISOString();
const ids = (rows) => rows.map((row) => row.id);
const entries = (count, prefix, fields = {}) =>
  Array.from({ length: count }, (_, n) => entry(prefix + n, fields));

describe('pushing', () => {
  test('takes rows that hold only the basic fields, and drops unknown ones', async () => {
    const user = await signIn();
    const macros = { kcal: 130, proteinG: 25, carbG: 3, fatG: 2 };
    const { rejected } = await user.push([
      entry('e', { ...macros, userId: 'someone', eatenAt: '2027-01-06T23:30:00-05:00', source: 'text' }),
      { table: 'usualMeal', id: 'u', name: 'shake', aliases: [], ...macros, useCount: 3, lastUsedAt: null },
      { table: 'memoryItem', id: 'm', kind: 'restriction', text: 'No dairy' },
      { table: 'commitment', id: 'c', weekday: 4, name: 'Football', intensity: 'hard', location: 'Park' },
    ]);

    expect(rejected).toEqual([]);
    const rows = await user.pullAll();
    expect(ids(rows)).toEqual(['e', 'u', 'm', 'c']);
    expect(rows[0]).toMatchObject({ eatenAt: '2027-01-07T04:30:00.000Z', deleted: false, ...macros });
    expect(JSON.stringify(rows)).not.toMatch(/someone|Park/);
  });

  test('the later write wins; the loser and a tie get the stored row back', async () => {
    const user = await signIn();
    expect((await user.push([entry('e', { kcal: 2, updatedAt: at(-10) })])).rows).toEqual([]);

    for (const updatedAt of [at(-20), at(-10)]) {
      expect((await user.push([entry('e', { kcal: 1, updatedAt })])).rows).toMatchObject([{ kcal: 2 }]);
    }
    await user.push([entry('e', { kcal: 4, updatedAt: at(0) }), entry('e', { kcal: 3, updatedAt: at(-5) })]);
    expect(await user.pullAll()).toMatchObject([{ kcal: 4 }]);
  });

  test('a tombstone keeps no fields, and only a later write revives the row', async () => {
    const user = await signIn();
    await user.push([entry('e', { updatedAt: at(-30) })]);
    await user.push([entry('e', { deleted: true, updatedAt: at(-10) })]);
    await user.push([entry('e', { updatedAt: at(-20) })]);
    expect(await user.pullAll()).toEqual([
      { table: 'mealEntry', id: 'e', updatedAt: at(-10), deleted: true },
    ]);

    await user.push([entry('e', { updatedAt: at(0) })]);
    expect(await user.pullAll()).toMatchObject([{ name: 'Toast', deleted: false }]);
  });

  test('a clock in the future does not beat later edits', async () => {
    const user = await signIn();
    const { rows } = await user.push([entry('e', { updatedAt: at(365 * DAY) })]);
    expect(rows).toMatchObject([{ updatedAt: at(0) }]);

    clock.advance(1000);
    await user.push([entry('e', { kcal: 5, updatedAt: at(0) })]);
    expect(await user.pullAll()).toMatchObject([{ kcal: 5 }]);
  });

  test('reports invalid rows and stores the rest', async () => {
    const user = await signIn();
    const { rejected } = await user.push([
      entry('huge', { kcal: 5001 }),
      entry('fine'),
      { table: 'allowance', id: 'a', messagesUsed: 0 },
      { table: 'chatMessage', id: 'm', role: 'assistant', text: 'Logged!', createdAt: at(0) },
    ]);

    expect(rejected).toEqual([
      { index: 0, reason: expect.stringMatching(/kcal.*5000/) },
      { index: 2, reason: expect.stringContaining('table') },
      { index: 3, reason: expect.stringContaining('Only the server') },
    ]);
    expect(ids(await user.pullAll())).toEqual(['fine']);
  });

  test('refuses more than 1000 rows at once, naming the limit', async () => {
    const answer = await (await signIn()).post('/sync', { rows: entries(1001, 'e') });
    expect(answer).toMatchObject({ status: 400, body: { message: expect.stringContaining('1000') } });
  });

  test.each(['a\u0000b', '\ud83d', 'a\\u0000b', `'; -- "$1" \\`, '🍙 おにぎり'])(
    'keeps the text %j',
    async (text) => {
      const user = await signIn();
      await user.push([entry(text, { name: text, updatedAt: at(-1) })]);
      expect((await user.push([entry(text, { updatedAt: at(-2) })])).rows).toMatchObject([{ name: text }]);
      expect(await user.pullAll()).toMatchObject([{ id: text, name: text }]);
    },
  );

  test('stores or rejects any row without failing', async () => {
    const user = await signIn();
    const edgeOfTime = fc.constantFrom(
      '0000-01-01T00:00:00+14:00',
      '9999-12-31T23:59:59-12:00',
      '2027-02-30',
    );
    const value = fc.oneof(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), edgeOfTime);
    const field = fc.constantFrom(
      'id',
      'updatedAt',
      'deleted',
      'name',
      'eatenAt',
      'timeZone',
      'day',
      'items',
    );
    const table = fc.oneof(fc.constant('mealEntry'), fc.constantFrom(...Object.keys(TABLE_FIELDS)));
    const row = fc
      .tuple(table, field, value)
      .map(([name, key, odd]) => entry('e', { table: name, updatedAt: at(0), [key]: odd }));

    for (const rows of fc.sample(fc.array(fc.oneof(row, value), { minLength: 200 }), {
      seed: 6,
      numRuns: 5,
    })) {
      expect((await user.post('/sync', { rows })).status).toBe(200);
    }
    expect((await user.pullAll()).length).toBeGreaterThan(0);
  });
});

describe('pulling', () => {
  test('the cursor gives only what changed since, however old its stamp', async () => {
    const user = await signIn();
    await user.push([entry('first')]);
    const { cursor } = (await user.get('/sync?since=0')).body;
    expect((await user.get(`/sync?since=${cursor}`)).body).toEqual({
      rows: [],
      cursor,
      more: false,
      serverTime: at(0),
    });

    await user.push([entry('written offline', { updatedAt: at(-30 * DAY) })]);
    expect(ids(await user.pullAll(cursor))).toEqual(['written offline']);
  });

  test('pages through a long history in order, compressed', async () => {
    const user = await signIn();
    const batches = ['a', 'b', 'c'].map((prefix) => entries(900, prefix));
    for (const batch of batches) await user.push(batch);

    expect((await user.get('/sync')).body).toMatchObject({ cursor: 2000, more: true });
    expect(ids(await user.pullAll())).toEqual(ids(batches.flat()));
    const headers = { Authorization: `Bearer ${user.sessionToken}`, 'Accept-Encoding': 'gzip' };
    expect((await rawRequest(`${url}/sync`, { headers })).headers['content-encoding']).toBe('gzip');
  });

  test('pages across changes that were all overwritten', async () => {
    const user = await signIn();
    for (let round = 0; round < 7; round++)
      await user.push(entries(1000, 'e', { kcal: round, updatedAt: at(round) }));
    expect((await user.pullAll()).map((row) => row.kcal)).toEqual(Array(1000).fill(6));
  });

  test('a page of large rows ends early', async () => {
    const user = await signIn();
    const items = Array.from({ length: 100 }, () => ({ name: '米'.repeat(200), kcal: 1 }));
    await user.push(entries(70, 'e', { items }));

    const { rows, more } = (await user.get('/sync')).body;
    expect([rows.length < 70, more]).toEqual([true, true]);
    expect(await user.pullAll()).toHaveLength(70);
  });

  test('recentFrom leaves out only rows dated before it', async () => {
    const user = await signIn();
    await user.push([
      entry('that day', { day: '2027-01-01' }),
      { table: 'usualMeal', id: 'undated', name: 'shake', kcal: 130 },
      entry('old', { day: '2026-12-31' }),
    ]);

    const { rows, more } = (await user.get('/sync?since=0&recentFrom=2027-01-01')).body;
    expect([ids(rows), more]).toEqual([['that day', 'undated'], false]);
  });

  test.each(['since=-1', 'since=2027-01-01', 'since=1e30', 'recentFrom=today'])(
    'refuses %s',
    async (query) => {
      const answer = await (await signIn()).get(`/sync?${query}`);
      expect(answer).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(query.split('=')[0]) },
      });
    },
  );
});
