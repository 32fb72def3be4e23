import { dailyAverage } from '../diary/averages';
import { targetsOn } from '../diary/budget';
import { daysFrom, shiftDay } from '../diary/days';
import type { Meal, Nutrition, Targets } from '../records/meals';
import type { Draft } from '../records/rows';

export const TREND_RANGES = [7, 30, 90] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

// Ninety bars would be two pixels wide on a small phone.
const DAYS_PER_BAR: Record<TrendRange, number> = { 7: 1, 30: 1, 90: 7 };

/** A day, or several days averaged. */
export interface Intake {
  firstDay: string;
  lastDay: string;
  loggedDays: number;
  /** A logged day's average; null when nothing was logged. */
  eaten: Nutrition | null;
  /** The average of the targets that those same days had. */
  targets: Targets;
}

export function firstDayOf(range: TrendRange, today: string): string {
  return shiftDay(today, 1 - range);
}

function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function intakeOver(
  days: readonly string[],
  entries: readonly Meal[],
  history: readonly Draft<'target'>[],
): Intake {
  const { average, loggedDays } = dailyAverage(entries, days);
  const logged = days.filter((day) => entries.some((entry) => entry.day === day));
  const held = (logged.length > 0 ? logged : days).map((day) => targetsOn(day, history));
  const target = (name: keyof Targets): number => Math.round(mean(held.map((targets) => targets[name])));
  return {
    firstDay: days[0]!,
    lastDay: days.at(-1)!,
    loggedDays,
    eaten: average,
    targets: {
      calorieTarget: target('calorieTarget'),
      proteinTarget: target('proteinTarget'),
      carbTarget: target('carbTarget'),
      fatTarget: target('fatTarget'),
    },
  };
}

/** The range as a whole and bar by bar, oldest first. The last bar ends today. */
export function intakeTrend(
  range: TrendRange,
  today: string,
  entries: readonly Meal[],
  targetHistory: readonly Draft<'target'>[],
): { whole: Intake; bars: Intake[] } {
  const days = daysFrom(firstDayOf(range, today), range);
  const bars: Intake[] = [];
  for (let end = range; end > 0; end -= DAYS_PER_BAR[range]) {
    bars.unshift(intakeOver(days.slice(Math.max(0, end - DAYS_PER_BAR[range]), end), entries, targetHistory));
  }
  return { whole: intakeOver(days, entries, targetHistory), bars };
}
