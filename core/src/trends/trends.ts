import type { Draft } from '../records/rows';
import { adherenceOver, type Adherence } from './adherence';
import { firstDayOf, intakeTrend, type Intake, type TrendRange } from './intake';
import { topFoods, type TopFood } from './top-foods';

export interface TrendRecords {
  entries: readonly Draft<'mealEntry'>[];
  targets: readonly Draft<'target'>[];
  foods: readonly Draft<'food'>[];
  weights: readonly Draft<'weightEntry'>[];
  sessions: readonly Draft<'session'>[];
  commitments: readonly Draft<'commitment'>[];
}

export interface Trends {
  whole: Intake;
  bars: Intake[];
  topFoods: TopFood[];
  /** One a day, oldest first. */
  weights: Draft<'weightEntry'>[];
  adherence: Adherence;
}

export function trendsFor(range: TrendRange, today: string, records: TrendRecords): Trends {
  const firstDay = firstDayOf(range, today);
  const isInRange = (day: string): boolean => day >= firstDay && day <= today;
  const entries = records.entries.filter(({ day }) => isInRange(day));
  const weights = new Map(
    records.weights.filter(({ date }) => isInRange(date)).map((row) => [row.date, row]),
  );
  return {
    ...intakeTrend(range, today, entries, records.targets),
    topFoods: topFoods(entries, records.foods),
    weights: [...weights.values()].sort((a, b) => a.date.localeCompare(b.date)),
    adherence: adherenceOver(firstDay, today, records),
  };
}
