import { instantAt, localDay, shiftDay, weekdayOf } from '../diary/days';
import type { Draft } from '../records/rows';
import type { Locale } from '../records/vocabulary';
import { readProfile, type Profile } from './profile';
import { busyTest, MINUTE_MS, scheduleWithEdges, withoutEdges, type Week } from './rules';
import { WEEK_LENGTH, type ScheduledDay, type TrainingRecords } from './schedule';

// Minutes after midnight.
const NOON = 12 * 60;
const EARLIEST_START = 6 * 60;
const LATEST_END = 22 * 60;
const USUAL_START = { weekday: 18 * 60, weekend: 10 * 60 };
const STEP_MINUTES = 15;

export interface PlanInput extends Week, TrainingRecords {
  now: Date;
  locale: Locale;
  /** Counts this week's generations; the same number gives the same week. */
  generation: number;
  templates: readonly Draft<'sessionTemplate'>[];
  /** What the assistant remembers, newest first, with anything about pain or illness left out. */
  notes: readonly string[];
}

/** What a planner starts from. `sessions` holds only those that stay. */
export interface Brief extends PlanInput {
  replaced: Draft<'session'>[];
  profile: Profile;
  /** The week with its edges, before anything is added. */
  days: ScheduledDay[];
  /** Days that are not past and have nothing on them. */
  openDates: string[];
  /** How many of the week's days are not past. */
  daysLeft: number;
  today: string;
  isBusy: ReturnType<typeof busyTest>;
}

export function briefFor(input: PlanInput): Brief {
  const { weekStart, now, timeZone } = input;
  const today = localDay(now, timeZone);
  const weekEnd = shiftDay(weekStart, WEEK_LENGTH - 1);
  // Only the week under way has days that are too late to plan. One that is over is planned whole.
  const firstOpen = today > weekStart && today <= weekEnd ? today : weekStart;
  const isReplaced = ({ status, offPlan, date }: Draft<'session'>): boolean =>
    status === 'planned' && !offPlan && date >= firstOpen && date <= weekEnd;
  const kept = { ...input, sessions: input.sessions.filter((session) => !isReplaced(session)) };
  const days = scheduleWithEdges(weekStart, kept);
  const left = withoutEdges(days).filter(({ date }) => date >= firstOpen);
  return {
    ...kept,
    replaced: input.sessions.filter(isReplaced),
    profile: readProfile(input.notes),
    days,
    openDates: left
      .filter(({ intensity, sessions }) => intensity === null && sessions.every(({ offPlan }) => offPlan))
      .map(({ date }) => date),
    daysLeft: left.length,
    today,
    isBusy: busyTest(input.busyBlocks),
  };
}

function clockOf(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The free start on that day that is nearest to when people usually train, or null when there is none. */
export function freeStart(brief: Brief, date: string, minutes: number): string | null {
  // Counted from noon, because clocks change at night.
  const noon = Date.parse(instantAt(date, clockOf(NOON), brief.timeZone));
  const notBefore = brief.today === date ? brief.now.getTime() : -Infinity;
  const usual = USUAL_START[weekdayOf(date) % 6 === 0 ? 'weekend' : 'weekday'];
  const starts: number[] = [];
  for (let start = EARLIEST_START; start + minutes <= LATEST_END; start += STEP_MINUTES) starts.push(start);
  const free = starts
    .sort((a, b) => Math.abs(a - usual) - Math.abs(b - usual))
    .find((start) => {
      const instant = noon + (start - NOON) * MINUTE_MS;
      return instant >= notBefore && !brief.isBusy(instant, instant + minutes * MINUTE_MS);
    });
  return free === undefined ? null : clockOf(free);
}
