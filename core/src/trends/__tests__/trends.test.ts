import { expect, it } from 'vitest';

import { DEFAULT_TARGETS, targetRow } from '../../diary/budget';
import { shiftDay } from '../../diary/days';
import { commitment, session } from '../../training/__tests__/support';
import { trendsFor } from '../trends';

// Paris puts its clocks back on 31 October.
const TODAY = '2027-11-02';
const ago = (days) => shiftDay(TODAY, -days);
const meal = (daysAgo, fields = {}) => ({
  day: ago(daysAgo),
  name: 'Lunch',
  kcal: 2000,
  proteinG: null,
  carbG: null,
  fatG: null,
  items: [],
  ...fields,
});
const trends = (records, range = 7) =>
  trendsFor(range, TODAY, {
    entries: [],
    targets: [],
    foods: [],
    weights: [],
    sessions: [],
    commitments: [],
    ...records,
  });

it('averages over logged days, keeping real zeros and leaving out unknowns', () => {
  const entries = [
    meal(0, { fatG: 0, proteinG: 90 }),
    meal(2, { fatG: 30 }),
    meal(6, { fatG: 60 }),
    meal(7, { kcal: 10 }),
    meal(-1, { kcal: 10 }),
  ];
  const { whole, bars } = trends({ entries });
  expect(whole).toMatchObject({ loggedDays: 3, eaten: { kcal: 2000, fatG: 30, proteinG: 90, carbG: null } });
  expect(bars.map(({ eaten }) => eaten?.kcal ?? null)).toEqual([2000, null, null, null, 2000, null, 2000]);
  expect(new Set(bars.map(({ firstDay }) => firstDay)).size).toBe(7);
});

it('holds each day to the target that it had', () => {
  const targets = [
    targetRow(ago(30), DEFAULT_TARGETS),
    targetRow(TODAY, { ...DEFAULT_TARGETS, calorieTarget: 1800 }),
  ];
  const { whole, bars } = trends({ entries: [meal(1), meal(0)], targets });
  expect(bars.slice(-2).map((bar) => bar.targets.calorieTarget)).toEqual([2000, 1800]);
  expect(whole.targets.calorieTarget).toBe(1900);
});

it('covers ninety days in weeks that end today', () => {
  const { bars } = trends({ entries: [meal(0, { kcal: 1000 }), meal(6), meal(89)] }, 90);
  expect(bars).toHaveLength(13);
  expect(bars[0]).toMatchObject({ firstDay: ago(89), loggedDays: 1 });
  expect(bars.at(-1)).toMatchObject({ firstDay: ago(6), lastDay: TODAY, eaten: { kcal: 1500 } });
});

it('counts top foods by Food, through merges and spellings', () => {
  const foods = [
    { id: 'a', name: 'Greek yogurt', mergedInto: null },
    { id: 'b', name: 'Yaourt grec', mergedInto: 'a' },
  ];
  const item = (foodId) => ({ foodId, name: 'as typed', kcal: 100 });
  const entries = [
    meal(0, { items: [item('a'), item('b')] }),
    meal(1, { items: [item('b')] }),
    meal(2, { name: 'GREEK yogurts', kcal: 100 }),
    meal(3),
  ];
  expect(trends({ entries, foods }).topFoods).toMatchObject([
    { name: 'Greek yogurt', times: 3, kcal: 400 },
    { name: 'Lunch', times: 1 },
  ]);
});

it('scores sessions that are due or done early, with the rest apart', () => {
  const sessions = [
    session(ago(3)),
    session(ago(2), { status: 'skipped' }),
    session(ago(1), { offPlan: true }),
    session(ago(-1)),
    session(ago(-2), { status: 'planned' }),
  ];
  expect(trends({ sessions, commitments: [commitment(1, 'hard')] }, 90).adherence).toEqual({
    done: 2,
    due: 3,
    percent: 67,
    offPlan: 1,
    commitments: 1,
  });
  expect(trends({}).adherence.percent).toBeNull();
});
