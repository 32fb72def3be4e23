import { daysBetween } from '../diary/days';
import { RANGES } from '../records/limits';
import type { Draft } from '../records/rows';
import type { Exercise } from '../records/training';
import { nameKey } from '../text/names';

// After a longer break, the last load is challenge enough.
const FRESH_DAYS = 21;

export interface PastEffort {
  date: string;
  exercise: Exercise;
}

/** The latest time before `date` that an exercise was ticked off. */
export function lastEffort(
  { key, name }: Pick<Exercise, 'key' | 'name'>,
  date: string,
  sessions: readonly Draft<'session'>[],
): PastEffort | null {
  const isSame = (other: Exercise): boolean =>
    key && other.key ? key === other.key : nameKey(other.name) === nameKey(name);
  let last: PastEffort | null = null;
  for (const session of sessions) {
    if (session.date >= date || (last && session.date <= last.date)) continue;
    const exercise = session.exercises.find((other) => other.done && isSame(other));
    if (exercise) last = { date: session.date, exercise };
  }
  return last;
}

function wasCompleted({ plannedSets, plannedReps, plannedLoadKg, ...actual }: Exercise): boolean {
  const reached = (value: number | null, planned: number | null): boolean =>
    value === null || value >= (planned ?? 0);
  return (
    reached(actual.actualSets, plannedSets) &&
    reached(actual.actualReps, plannedReps) &&
    reached(actual.actualLoadKg, plannedLoadKg)
  );
}

function hasEarnedStep(last: PastEffort, date: string): boolean {
  return wasCompleted(last.exercise) && daysBetween(last.date, date) <= FRESH_DAYS;
}

/** The load last done, and one step more when all of it was done, and lately. */
export function nextLoad(last: PastEffort | null, date: string, stepKg: number): number | null {
  const loadKg = last?.exercise.actualLoadKg ?? last?.exercise.plannedLoadKg ?? null;
  if (!last || !loadKg) return loadKg;
  return hasEarnedStep(last, date) ? Math.min(loadKg + stepKg, RANGES.loadKg.max) : loadKg;
}

/** Without a load to raise, progress is one more rep, up to twice what a first session asks for. */
export function nextReps(last: PastEffort | null, date: string, firstReps: number): number {
  const reps = last?.exercise.actualReps ?? last?.exercise.plannedReps;
  if (!last || !reps) return firstReps;
  return hasEarnedStep(last, date) && reps < 2 * firstReps ? reps + 1 : reps;
}
