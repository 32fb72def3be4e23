import { daysFrom, weekdayOf } from '../diary/days';
import { derivedId } from '../records/ids';
import type { Draft } from '../records/rows';
import type { PlanDay } from '../records/training';
import { INTENSITIES, type Intensity } from '../records/vocabulary';

export const WEEK_LENGTH = 7;

export interface TrainingRecords {
  commitments: readonly Draft<'commitment'>[];
  sessions: readonly Draft<'session'>[];
  busyBlocks: readonly Draft<'busyBlock'>[];
}

export interface ScheduledDay {
  date: string;
  commitments: Draft<'commitment'>[];
  sessions: Draft<'session'>[];
  /** The hardest thing on the day; null on a rest day. */
  intensity: Intensity | null;
  hasGame: boolean;
}

export function planIdFor(weekStart: string): string {
  return derivedId('weekPlan', weekStart);
}

export function isHarder(intensity: Intensity | null, than: Intensity): boolean {
  return intensity !== null && INTENSITIES.indexOf(intensity) > INTENSITIES.indexOf(than);
}

/** A skipped session is no training, and an easy walk off the plan does not spoil a rest day. */
function countsAsTraining({ status, offPlan, intensity }: Draft<'session'>): boolean {
  return status !== 'skipped' && !(offPlan && intensity === 'easy');
}

function byStartTime(a: { startTime: string | null }, b: { startTime: string | null }): number {
  return (a.startTime ?? '').localeCompare(b.startTime ?? '');
}

export function scheduleOf(
  firstDay: string,
  count: number,
  records: Omit<TrainingRecords, 'busyBlocks'>,
): ScheduledDay[] {
  return daysFrom(firstDay, count).map((date) => {
    const weekday = weekdayOf(date);
    const commitments = records.commitments
      .filter((commitment) => (commitment.date ? commitment.date === date : commitment.weekday === weekday))
      .sort(byStartTime);
    const sessions = records.sessions.filter((session) => session.date === date).sort(byStartTime);
    const efforts = [...commitments, ...sessions.filter(countsAsTraining)].map(({ intensity }) => intensity);
    return {
      date,
      commitments,
      sessions,
      intensity: INTENSITIES.filter((intensity) => efforts.includes(intensity)).at(-1) ?? null,
      hasGame: commitments.some(({ isGame }) => isGame),
    };
  });
}

export function planDayOf({ date, commitments, sessions, intensity }: ScheduledDay): PlanDay {
  if (intensity === null) return { date, type: 'rest', intensity: 'easy', sessionId: null };
  return {
    date,
    type: commitments.length > 0 ? 'commitment' : 'session',
    intensity,
    sessionId: sessions.find(countsAsTraining)?.id ?? null,
  };
}
