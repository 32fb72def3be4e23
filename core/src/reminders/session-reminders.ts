import { instantAt, localDay } from '../diary/days';
import type { Draft } from '../records/rows';

const LEAD_MS = 60 * 60_000;
const UNTIMED_CLOCK = '08:00';
// Phones hold about 50 pending notifications for an app.
const MAX_REMINDERS = 30;

export interface SessionReminder {
  day: string;
  at: number;
  names: string[];
}

/** One for each coming day with a planned session: an hour before its first, or in the morning. */
export function sessionReminders(
  sessions: readonly Draft<'session'>[],
  now: Date,
  timeZone: string,
): SessionReminder[] {
  const today = localDay(now, timeZone);
  const planned = sessions.filter(({ date, status }) => status === 'planned' && date >= today);
  const timeFor = ({ date, startTime }: Draft<'session'>): number =>
    Date.parse(instantAt(date, startTime ?? UNTIMED_CLOCK, timeZone)) - (startTime ? LEAD_MS : 0);
  return [...new Set(planned.map(({ date }) => date))]
    .sort()
    .map((day) => {
      const ofDay = planned.filter(({ date }) => date === day);
      return { day, at: Math.min(...ofDay.map(timeFor)), names: ofDay.map(({ name }) => name) };
    })
    .filter(({ at }) => at > now.getTime())
    .slice(0, MAX_REMINDERS);
}
