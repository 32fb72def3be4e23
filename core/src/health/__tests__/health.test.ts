import { describe, expect, it } from 'vitest';

import type { HealthPlatform } from '../platform';
import { readHealth } from '../read-health';
import { writeHealth } from '../write-health';

const TODAY = '2027-01-06';
const at = (clock: string) => `${TODAY}T${clock}:00.000Z`;
const WATCH = { start: at('18:02'), end: at('18:58') };
const meal = (id: string, kcal: number, day = TODAY) => ({
  id,
  name: id,
  kcal,
  proteinG: null,
  carbG: null,
  fatG: null,
  day,
  eatenAt: at('08:00'),
  updatedAt: `${kcal}`,
});
const SESSION = {
  id: 'legs',
  name: 'Legs',
  date: TODAY,
  startTime: '18:00',
  minutes: 60,
  status: 'done',
  updatedAt: at('19:30'),
};

function phone(overrides: Partial<HealthPlatform> = {}) {
  const held = new Map();
  const platform: HealthPlatform = {
    requestAccess: async () => 'granted',
    writableKinds: async () => ['meal', 'weight', 'workout'],
    write: async (sample) => void held.set(sample.id, sample),
    remove: async (_kind, id) => void held.delete(id),
    readActivity: async () => [],
    readWorkouts: async () => [],
    ...overrides,
  };
  let ledger = {};
  async function sync(rows: object) {
    const diary = {
      meals: [],
      weights: [],
      sessions: [],
      healthDays: [],
      since: TODAY,
      today: TODAY,
      timeZone: 'UTC',
      ...rows,
    };
    const result = await writeHealth(platform, diary, ledger, 1);
    ledger = result.ledger;
    return result;
  }
  return { held, platform, sync };
}

describe('writing', () => {
  it('leaves out what was logged before it was switched on, but follows a meal moved there', async () => {
    const { held, sync } = phone();
    await sync({ meals: [meal('old', 300, '2027-01-01'), meal('new', 500)] });
    await sync({ meals: [meal('old', 300, '2027-01-01'), meal('new', 400, '2027-01-02')] });
    expect([...held.values()]).toMatchObject([{ id: 'new', nutrition: { kcal: 400 } }]);
  });

  it('keeps a sample that has only grown old', async () => {
    const { held, sync } = phone();
    await sync({ meals: [meal('a', 500)] });
    expect((await sync({ meals: [meal('a', 500)], today: '2029-01-01' })).ledger).toEqual({});
    expect(held.size).toBe(1);
  });

  it('withdraws a session once a watch has recorded the same hour', async () => {
    const { held, sync } = phone();
    await sync({ sessions: [SESSION] });
    expect(held.get('legs')).toMatchObject({ start: at('18:00'), end: at('19:00') });
    await sync({ sessions: [SESSION], healthDays: [{ date: TODAY, workouts: [WATCH] }] });
    expect(held.size).toBe(0);
  });

  it('carries on past a sample that fails, and tries it again', async () => {
    const { held, platform, sync } = phone();
    const { write } = platform;
    platform.write = (sample, version) =>
      sample.id === 'a' ? Promise.reject(new Error()) : write(sample, version);
    const meals = [meal('a', 1), meal('b', 2)];
    expect((await sync({ meals })).hasFailed).toBe(true);
    platform.write = write;
    await sync({ meals });
    expect([...held.keys()]).toEqual(['b', 'a']);
  });
});

describe('reading', () => {
  const stored = {
    table: 'healthDaily' as const,
    id: TODAY,
    date: TODAY,
    steps: 9000,
    activeKcal: null,
    workouts: [WATCH],
  };

  it('counts two recordings of one workout once, and reports an unchanged day no more', async () => {
    const { platform } = phone({
      readActivity: async () => [{ date: TODAY, steps: 9000.2, activeKcal: null }],
      readWorkouts: async () => [{ start: at('18:10'), end: at('18:50') }, WATCH],
    });
    expect(await readHealth(platform, [], TODAY, 'UTC')).toEqual([stored]);
    expect(await readHealth(platform, [stored], TODAY, 'UTC')).toEqual([]);
  });

  it('keeps another device’s figures when this one has none', async () => {
    expect(await readHealth(phone().platform, [stored], TODAY, 'UTC')).toEqual([]);
  });
});
