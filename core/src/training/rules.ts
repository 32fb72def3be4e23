import { instantAt, shiftDay } from '../diary/days';
import type { Draft } from '../records/rows';
import { isHarder, scheduleOf, WEEK_LENGTH, type ScheduledDay, type TrainingRecords } from './schedule';

/** How far a rule can reach into the weeks on either side. */
export const EDGE_DAYS = 2;
export const MINUTE_MS = 60_000;

export interface Clash {
  rule: 'heavyAfterGame' | 'threeHardDays' | 'noRestDay' | 'busyOverlap';
  /** The days involved, in order. */
  dates: string[];
}

export interface Week {
  weekStart: string;
  timeZone: string;
}

/** The week with `EDGE_DAYS` more on each side. */
export function scheduleWithEdges(weekStart: string, records: TrainingRecords): ScheduledDay[] {
  return scheduleOf(shiftDay(weekStart, -EDGE_DAYS), WEEK_LENGTH + 2 * EDGE_DAYS, records);
}

export function withoutEdges<Day>(days: readonly Day[]): Day[] {
  return days.slice(EDGE_DAYS, -EDGE_DAYS);
}

/** Returns a test of whether a stretch of time, in epoch milliseconds, meets any of the blocks. */
export function busyTest(blocks: TrainingRecords['busyBlocks']): (start: number, end: number) => boolean {
  const spans = blocks.map((block) => ({ from: Date.parse(block.start), to: Date.parse(block.end) }));
  return (start, end) => spans.some(({ from, to }) => from < end && to > start);
}

function overlapsBusyHours(
  { status, date, startTime, minutes }: Draft<'session'>,
  blocks: TrainingRecords['busyBlocks'],
  timeZone: string,
): boolean {
  if (status !== 'planned' || startTime === null) return false;
  const start = Date.parse(instantAt(date, startTime, timeZone));
  return busyTest(blocks)(start, start + minutes * MINUTE_MS);
}

function runsOf(days: readonly ScheduledDay[], length: number): ScheduledDay[][] {
  return days.slice(length - 1).map((_, first) => days.slice(first, first + length));
}

/** Every planning rule that the week breaks, counting what lies just before and after it. */
export function findClashes({ weekStart, timeZone }: Week, records: TrainingRecords): Clash[] {
  const days = scheduleWithEdges(weekStart, records);
  const week = withoutEdges(days);
  const clashes = (rule: Clash['rule'], runs: ScheduledDay[][]): Clash[] =>
    runs
      .filter((run) => run.some((day) => week.includes(day)))
      .map((run) => ({ rule, dates: run.map(({ date }) => date) }));

  const heavyAfterGame = runsOf(days, 2).filter(
    ([before, after]) => before?.hasGame && isHarder(after?.intensity ?? null, 'easy'),
  );
  const hardRuns = runsOf(days, 3).filter((run) => run.every(({ intensity }) => intensity === 'hard'));
  const overlapping = runsOf(week, 1).filter(([day]) =>
    day?.sessions.some((session) => overlapsBusyHours(session, records.busyBlocks, timeZone)),
  );
  return [
    ...clashes('heavyAfterGame', heavyAfterGame),
    ...clashes('threeHardDays', hardRuns),
    ...clashes('noRestDay', week.some(({ intensity }) => intensity === null) ? [] : [week]),
    ...clashes('busyOverlap', overlapping),
  ];
}

/** The clashes that these sessions would bring, apart from those that the user's own week already has. */
export function clashesAddedBy(
  added: readonly Draft<'session'>[],
  week: Week,
  records: TrainingRecords,
): Clash[] {
  const keyOf = ({ rule, dates }: Clash): string => `${rule} ${dates[0]}`;
  const existing = new Set(findClashes(week, records).map(keyOf));
  const all = findClashes(week, { ...records, sessions: [...records.sessions, ...added] });
  return all.filter((clash) => !existing.has(keyOf(clash)));
}
