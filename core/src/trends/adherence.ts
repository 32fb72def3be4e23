import { daysBetween } from '../diary/days';
import { scheduleOf, type TrainingRecords } from '../training/schedule';

export interface Adherence {
  done: number;
  /** Planned sessions whose day has come, and those done early. */
  due: number;
  /** Null when nothing was due. */
  percent: number | null;
  offPlan: number;
  /** Commitments that fell in the range. Nobody ticks them off, so they are not scored. */
  commitments: number;
}

export function adherenceOver(
  firstDay: string,
  today: string,
  records: Omit<TrainingRecords, 'busyBlocks'>,
): Adherence {
  const inRange = records.sessions.filter(({ date }) => date >= firstDay);
  const due = inRange.filter(({ offPlan, date, status }) => !offPlan && (date <= today || status === 'done'));
  const done = due.filter(({ status }) => status === 'done').length;
  // A weekly commitment has no start date, so it is counted only since the first session on record.
  const began = records.sessions.reduce((first, { date }) => (date < first ? date : first), today);
  const since = began > firstDay ? began : firstDay;
  const days = scheduleOf(since, daysBetween(since, today) + 1, { ...records, sessions: [] });
  return {
    done,
    due: due.length,
    percent: due.length === 0 ? null : Math.round((100 * done) / due.length),
    offPlan: inRange.filter(({ offPlan, date }) => offPlan && date <= today).length,
    commitments: days.flatMap(({ commitments }) => commitments).length,
  };
}
