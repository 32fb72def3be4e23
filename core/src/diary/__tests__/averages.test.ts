import { expect, test } from 'vitest';

import { dailyAverage } from '../averages';

const DAYS = ['2027-01-04', '2027-01-05', '2027-01-06'];
const eaten = (day: string, kcal: number, proteinG: number | null = null) => ({
  day,
  kcal,
  proteinG,
  carbG: null,
  fatG: 0,
});

test('a day with nothing logged is a gap, and other days are left out', () => {
  const entries = [
    eaten('2027-01-04', 500),
    eaten('2027-01-04', 700),
    eaten('2027-01-06', 1801),
    eaten('2027-01-03', 4000),
  ];
  expect(dailyAverage(entries, DAYS)).toMatchObject({ average: { kcal: 1501 }, loggedDays: 2 });
});

test('an unknown macro is a gap, and a real 0 counts', () => {
  const entries = [eaten('2027-01-04', 900, 60), eaten('2027-01-05', 0, 0), eaten('2027-01-06', 600)];
  expect(dailyAverage(entries, DAYS).average).toEqual({ kcal: 500, proteinG: 30, carbG: null, fatG: 0 });
});

test('an empty diary has no average', () => {
  expect(dailyAverage([], DAYS)).toEqual({ average: null, loggedDays: 0 });
});
