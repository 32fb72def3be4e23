import { expect, it } from 'vitest';

import { busyIntervals, replaceBusyBlocks, trainingCandidates, wholeDays } from '../events';

const at = (day, hour) => new Date(Date.UTC(2027, 0, day, hour)).toISOString();
const event = (title, day, from, to, fields = {}) => ({
  title,
  start: at(day, from),
  end: at(day, to),
  isAllDay: false,
  isBusy: true,
  repeatsWeekly: false,
  ...fields,
});

it('merges overlapping events and drops free ones', () => {
  const events = [event('b', 11, 10, 12), event('a', 11, 9, 11), event('c', 11, 14, 15, { isBusy: false })];
  expect(busyIntervals(events)).toEqual([{ start: at(11, 9), end: at(11, 12) }]);
});

it('gives an all-day event the same local day on both platforms', () => {
  const inTokyo = { start: at(10, 15), end: at(11, 15) };
  expect(wholeDays({ start: at(11, 0), end: at(12, 0) }, 'UTC', 'Asia/Tokyo')).toEqual(inTokyo);
  expect(
    wholeDays({ start: at(10, 15), end: '2027-01-11T14:59:59.000Z' }, 'Asia/Tokyo', 'Asia/Tokyo'),
  ).toEqual(inTokyo);
});

it('replaces only this device’s blocks', () => {
  const intervals = [{ start: at(11, 9), end: at(11, 12) }];
  const [phone, tablet] = ['phone', 'tablet'].map(
    (device) => replaceBusyBlocks(intervals, [], device).put[0],
  );
  expect(replaceBusyBlocks(intervals, [phone, tablet], 'phone')).toEqual({ put: [], remove: [] });
  expect(replaceBusyBlocks([], [phone, tablet], 'phone').remove).toEqual([
    { table: 'busyBlock', id: phone.id },
  ]);
});

it('offers a weekly series once, and a one-off on its date', () => {
  const weekly = { repeatsWeekly: true };
  const events = [
    event('ヨガ教室', 11, 18, 19, weekly),
    event('ヨガ教室', 18, 18, 19, weekly),
    event('Partido de fútbol', 16, 10, 12),
    event('Brunch', 17, 11, 12),
  ];
  expect(trainingCandidates(events, 'UTC').map(({ commitment }) => commitment)).toMatchObject([
    { weekday: 1, date: null, intensity: 'easy', isGame: false },
    { date: '2027-01-16', startTime: '10:00', minutes: 120, intensity: 'hard', isGame: true },
  ]);
});
