import { shiftDay } from '../diary/days';
import { median } from '../diary/median';
import type { Draft } from '../records/rows';

const HEAVY_FACTOR = 1.5;
const WINDOW_DAYS = 30;
// Fewer days than this say too little about what is usual.
const FEWEST_DAYS = 3;

/** Whether a day's active energy is over 1.5 times the median of the 30 days before it. */
export function isHeavyDay(
  day: string,
  health: readonly Pick<Draft<'healthDaily'>, 'date' | 'activeKcal'>[],
): boolean {
  const activeKcal = health.find(({ date }) => date === day)?.activeKcal;
  if (!activeKcal) return false;
  const first = shiftDay(day, -WINDOW_DAYS);
  const usual = health.flatMap((row) => (row.date >= first && row.date < day ? (row.activeKcal ?? []) : []));
  return usual.length >= FEWEST_DAYS && activeKcal > (median(usual) ?? 0) * HEAVY_FACTOR;
}
