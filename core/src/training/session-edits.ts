import { derivedId } from '../records/ids';
import type { Draft } from '../records/rows';
import type { Exercise } from '../records/training';
import { nameKey } from '../text/names';

type Session = Draft<'session'>;

export const MEASURES = ['Sets', 'Reps', 'LoadKg', 'Minutes'] as const;
export type Measure = (typeof MEASURES)[number];

export const NOT_STARTED = {
  actualSets: null,
  actualReps: null,
  actualLoadKg: null,
  actualMinutes: null,
  done: false,
} as const satisfies Partial<Exercise>;

function isStarted(exercise: Exercise): boolean {
  return exercise.done || MEASURES.some((measure) => exercise[`actual${measure}`] !== null);
}

/** Sets the status of a session that is not complete from what its exercises show. */
export function reopened(session: Session): Session {
  return { ...session, status: session.exercises.some(isStarted) ? 'in_progress' : 'planned' };
}

export function withExerciseChange(session: Session, exerciseId: string, change: Partial<Exercise>): Session {
  const exercises = session.exercises.map((each) => (each.id === exerciseId ? { ...each, ...change } : each));
  return session.status === 'done' ? { ...session, exercises } : reopened({ ...session, exercises });
}

/** With nothing ticked, completing means that all of it was done. Otherwise the ticks stand. */
export function completed(session: Session): Session {
  const hasTicks = session.exercises.some(({ done }) => done);
  const exercises = session.exercises.map((exercise) => ({ ...exercise, done: exercise.done || !hasTicks }));
  return { ...session, status: 'done', exercises };
}

/** What was really done becomes what the template asks for. Saving under the same name replaces it. */
export function templateFrom(session: Session, name: string): Draft<'sessionTemplate'> {
  return {
    table: 'sessionTemplate',
    id: derivedId('sessionTemplate', nameKey(name) || name),
    name,
    intensity: session.intensity,
    minutes: session.minutes,
    exercises: session.exercises.map((exercise) => ({
      ...exercise,
      plannedSets: exercise.actualSets ?? exercise.plannedSets,
      plannedReps: exercise.actualReps ?? exercise.plannedReps,
      plannedLoadKg: exercise.actualLoadKg ?? exercise.plannedLoadKg,
      plannedMinutes: exercise.actualMinutes ?? exercise.plannedMinutes,
      ...NOT_STARTED,
    })),
  };
}

export function offPlanActivity(
  activity: Pick<Session, 'id' | 'name' | 'date' | 'startTime' | 'minutes' | 'intensity'>,
  template?: Draft<'sessionTemplate'>,
): Session {
  return completed({
    ...activity,
    table: 'session',
    planId: null,
    status: 'done',
    offPlan: true,
    templateId: template?.id ?? null,
    workout: null,
    exercises: template?.exercises ?? [],
  });
}
