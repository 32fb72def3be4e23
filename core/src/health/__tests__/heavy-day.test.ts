import { expect, test } from 'vitest';

import { isHeavyDay } from '../heavy-day';

const days = (...active: (number | null)[]) =>
  active.map((activeKcal, index) => ({ date: `2027-01-0${6 - index}`, activeKcal }));

test('a heavy day is over 1.5 times the median of the days with data', () => {
  expect(isHeavyDay('2027-01-06', days(601, 300, null, 400, 2000))).toBe(true);
  expect(isHeavyDay('2027-01-06', days(600, 300, null, 400, 2000))).toBe(false);
});

test('one earlier day is too little to judge by', () => {
  expect(isHeavyDay('2027-01-06', days(900, 100))).toBe(false);
});
