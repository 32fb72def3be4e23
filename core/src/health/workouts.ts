import { instantAt, localDay } from '../diary/days';
import type { Workout } from '../records/health';
import type { Session } from '../records/rows';

const MINUTE_MS = 60_000;

export function overlap(a: Workout, b: Workout): boolean {
  return a.start < b.end && b.start < a.end;
}

/** A watch and a phone that recorded the same hour give one workout. */
export function mergeWorkouts(workouts: readonly Workout[]): Workout[] {
  const merged: Workout[] = [];
  for (const workout of [...workouts].sort((a, b) => a.start.localeCompare(b.start))) {
    const last = merged.at(-1);
    if (!last || !overlap(last, workout)) merged.push({ ...workout });
    else if (workout.end > last.end) last.end = workout.end;
  }
  return merged;
}

/** When a finished session took place: as planned, but never later than it was marked complete. */
export function workoutOf({ date, startTime, minutes, updatedAt }: Session, timeZone: string): Workout {
  const length = minutes * MINUTE_MS;
  const completed = Date.parse(updatedAt);
  const planned = Date.parse(instantAt(date, startTime ?? '12:00', timeZone)) + length;
  const isJustDone = startTime === null && localDay(updatedAt, timeZone) === date;
  const end = isJustDone ? completed : Math.min(planned, completed);
  return { start: new Date(end - length).toISOString(), end: new Date(end).toISOString() };
}
