import { daysFrom, instantAt, localDay, shiftDay } from '../diary/days';
import type { Workout } from '../records/health';
import type { Draft } from '../records/rows';
import type { HealthPlatform } from './platform';
import { mergeWorkouts } from './workouts';

// Today and the month before it, which a heavy day is compared with.
const DAYS_READ = 31;
const MAX_WORKOUTS_A_DAY = 100;

function rounded(value: number | null | undefined): number | undefined {
  return value ? Math.round(value) : undefined;
}

/** The HealthDaily rows that changed. A device without data leaves another device's figures alone. */
export async function readHealth(
  platform: HealthPlatform,
  stored: readonly Draft<'healthDaily'>[],
  today: string,
  timeZone: string,
): Promise<Draft<'healthDaily'>[]> {
  const firstDay = shiftDay(today, 1 - DAYS_READ);
  const days = daysFrom(firstDay, DAYS_READ);
  const activity = await platform.readActivity(days, timeZone);
  const workouts = mergeWorkouts(
    await platform.readWorkouts(midnight(firstDay, timeZone), midnight(shiftDay(today, 1), timeZone)),
  );
  return days.flatMap((date) => {
    const known = stored.find((row) => row.date === date);
    const before = {
      steps: known?.steps ?? null,
      activeKcal: known?.activeKcal ?? null,
      workouts: known?.workouts ?? [],
    };
    const read = activity.find((day) => day.date === date);
    const ofDay = workouts.filter(({ start }) => localDay(start, timeZone) === date);
    const after = {
      steps: rounded(read?.steps) ?? before.steps,
      activeKcal: rounded(read?.activeKcal) ?? before.activeKcal,
      workouts: workouts.length > 0 ? ofDay.slice(0, MAX_WORKOUTS_A_DAY) : before.workouts,
    };
    const isSame =
      after.steps === before.steps &&
      after.activeKcal === before.activeKcal &&
      after.workouts.map(timesOf).join() === before.workouts.map(timesOf).join();
    return isSame ? [] : [{ table: 'healthDaily' as const, id: known?.id ?? date, date, ...after }];
  });
}

function timesOf({ start, end }: Workout): string {
  return `${start}/${end}`;
}

export function midnight(day: string, timeZone: string): Date {
  return new Date(instantAt(day, '00:00', timeZone));
}
