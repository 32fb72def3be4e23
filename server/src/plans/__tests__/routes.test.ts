import { afterAll, describe, expect, it } from 'vitest';

import { standInWithClock } from '../../__tests__/support';
import { startScriptedModel } from '../../stand-in/scripted-model';

const model = await startScriptedModel();
afterAll(model.close);
const server = await standInWithClock({ environment: model.environment });

const WEEK = { weekStart: '2091-01-08', timeZone: 'Europe/Paris' };
const GAME = {
  table: 'commitment',
  id: 'game',
  weekday: 4,
  name: 'Football',
  intensity: 'hard',
  isGame: true,
};
const CONSENT = { table: 'preference', id: 'modelConsent', modelConsent: 'granted' };

async function accountWith(...rows) {
  const account = await server.signIn();
  expect((await account.push(rows)).rejected).toEqual([]);
  return account;
}
const generate = async (account, week = WEEK) => (await account.post('/plan/generate', week)).body;
const liveSessions = async (account) =>
  (await account.pullAll()).filter(({ table, deleted }) => table === 'session' && !deleted);
const proposal = (date) => ({
  answer: {
    sessions: [
      {
        date,
        startTime: '07:00',
        workout: 'fullBodyA',
        intensity: 'hard',
        exercises: [{ key: 'backSquat', sets: 5, reps: 5, minutes: null }],
      },
    ],
  },
});

describe('by rule', () => {
  it.each(['2091-01-08', '2020-03-02'])(
    'plans the week of %s, and never asks a model without consent',
    async (weekStart) => {
      model.script();
      const account = await accountWith(GAME);
      const { days, plannedBy, rows } = await generate(account, { ...WEEK, weekStart });
      expect(days).toHaveLength(7);
      expect(days[0].date).toBe(weekStart);
      expect(days[3]).toMatchObject({ type: 'commitment', intensity: 'hard' });
      expect(days[4].intensity).toBe('easy');
      expect(await liveSessions(account)).toEqual(rows.filter(({ table }) => table === 'session'));
      expect(await liveSessions(account)).toHaveLength(4);
      expect([plannedBy, model.requests]).toEqual(['rules', []]);
    },
  );

  it('replaces only untouched sessions, even when asked twice at once', async () => {
    const account = await accountWith();
    const started = (await generate(account)).rows.find(({ table }) => table === 'session');
    await account.push([
      { ...started, status: 'in_progress', updatedAt: new Date(server.clock.time + 1).toISOString() },
    ]);
    await Promise.all([generate(account), generate(account)]);
    const sessions = await liveSessions(account);
    expect(new Set(sessions.map(({ date }) => date)).size).toBe(4);
    expect(sessions).toHaveLength(4);
    expect(sessions.find(({ id }) => id === started.id).status).toBe('in_progress');
  });

  it('keeps commitments that clash, and names the clash', async () => {
    const { days, clashes } = await generate(
      await accountWith(GAME, { ...GAME, id: 'next', weekday: 5, isGame: false }),
    );
    expect(days[4]).toMatchObject({ type: 'commitment', intensity: 'hard' });
    expect(clashes).toEqual([{ rule: 'heavyAfterGame', dates: ['2091-01-11', '2091-01-12'] }]);
  });

  it.each([{ weekStart: '2027-02-30' }, { weekStart: '9999-12-31' }, { timeZone: 'Mars' }])(
    'refuses %o',
    async (bad) => {
      const { status, body } = await (await accountWith()).post('/plan/generate', { ...WEEK, ...bad });
      expect([status, body.message]).toEqual([400, expect.stringContaining(Object.keys(bad)[0])]);
    },
  );
});

describe('with a model', () => {
  it('tells it which rule it broke, and takes its second answer', async () => {
    model.script(proposal('2091-01-12'), proposal('2091-01-08'));
    const account = await accountWith(GAME, CONSENT);
    expect((await generate(account)).plannedBy).toBe('model');
    expect(model.requests[1].data.faultInYourLastAnswer).toContain('heavyAfterGame');
    expect(await liveSessions(account)).toMatchObject([
      { date: '2091-01-08', exercises: [{ plannedSets: 5, plannedLoadKg: 20 }] },
    ]);
  });

  it.each([
    ['two broken weeks', [proposal('2091-01-12'), proposal('2091-01-11')], 2],
    ['an outage', [{ status: 500 }], 1],
  ])('falls back to the rules after %s', async (_, replies, calls) => {
    model.script(...replies);
    const { plannedBy, days } = await generate(await accountWith(GAME, CONSENT));
    expect([plannedBy, days[4].intensity, model.requests.length]).toEqual(['rules', 'easy', calls]);
  });

  it('checks again against a game that was added while it thought', async () => {
    const account = await accountWith(CONSENT);
    model.script(async () => {
      await account.push([GAME]);
      return proposal('2091-01-12');
    });
    expect(await generate(account)).toMatchObject({ plannedBy: 'rules', clashes: [] });
  });

  it('shows it goals but never pain', async () => {
    model.script(proposal('2091-01-08'));
    const memory = (id, text) => ({ table: 'memoryItem', id, kind: 'goal', text });
    await generate(
      await accountWith(
        CONSENT,
        { ...GAME, name: 'Knee rehab' },
        memory('a', 'Build muscle'),
        memory('b', 'My knee hurts'),
      ),
    );
    expect(model.requests[0].data.notes).toEqual(['Build muscle']);
    expect(model.requests[0].raw).not.toMatch(/knee/i);
  });
});
