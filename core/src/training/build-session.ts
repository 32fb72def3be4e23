import { daysBetween } from '../diary/days';
import { derivedId } from '../records/ids';
import type { Draft } from '../records/rows';
import type { Exercise } from '../records/training';
import type { Intensity } from '../records/vocabulary';
import type { Brief } from './brief';
import { EXERCISES, specOf, type ExerciseKey, type ExerciseSpec } from './exercises';
import { TRAINING_NAMES } from './names/training-names';
import { lastEffort, nextLoad, nextReps, type PastEffort } from './progression';
import { planIdFor, WEEK_LENGTH } from './schedule';
import { NOT_STARTED } from './session-edits';
import { WORKOUTS, type Demand, type Slot, type WorkoutKey } from './workouts';

/** One of the planner's workouts, or one of the user's templates. */
export type Source = WorkoutKey | Draft<'sessionTemplate'>;

export interface Placement {
  source: Source;
  date: string;
  startTime: string;
  intensity: Intensity;
}

export interface Prescription extends Omit<ExerciseSpec, 'load' | 'sport'> {
  key: ExerciseKey;
}

type PlannedExercise = Omit<Exercise, 'id'>;

const DEFAULT_STEP_KG = 2.5;

export function demandOf(source: Source): Demand {
  if (typeof source === 'string') return WORKOUTS[source];
  const { intensity, minutes } = source;
  return { intensity, least: intensity, minutes, works: intensity === 'easy' ? [] : ['legs', 'upper'] };
}

function lastEffortAt(key: ExerciseKey, date: string, brief: Brief): PastEffort | null {
  return lastEffort({ key, name: TRAINING_NAMES[brief.locale][key] }, date, brief.sessions);
}

/** Lifts follow the equipment at hand, and cardio follows taste. */
function suitable(choices: readonly ExerciseKey[], { profile }: Brief): readonly ExerciseKey[] {
  const { hasGym, favouriteCardio, dislikedCardio } = profile;
  if (choices.some((key) => specOf(key).load))
    return choices.filter((key) => Boolean(specOf(key).load) === hasGym);
  const favourites = choices.filter((key) => specOf(key).sport === favouriteCardio);
  return favourites.length > 0 ? favourites : choices.filter((key) => specOf(key).sport !== dislikedCardio);
}

function fill(slot: Slot, turn: number, { date, intensity }: Placement, brief: Brief): Prescription {
  const choices = suitable(slot.choices, brief);
  const practised = slot.isMain ? choices.filter((key) => lastEffortAt(key, date, brief)) : [];
  const among = practised.length > 0 ? practised : choices;
  const key = among[turn % among.length]!;
  const { sets, reps: firstReps, minutes, load } = specOf(key);
  const reps = firstReps && !load ? nextReps(lastEffortAt(key, date, brief), date, firstReps) : firstReps;
  const hasExtraSet = slot.isMain && intensity === 'hard';
  return { key, reps, sets: sets && sets + (hasExtraSet ? 1 : 0), minutes: slot.minutes ?? minutes };
}

function prescribe(workout: WorkoutKey, placement: Placement, brief: Brief): Prescription[] {
  // Moves on with each week and each generation.
  const turn = brief.generation + Math.floor(daysBetween('1970-01-01', brief.weekStart) / WEEK_LENGTH);
  const { slots } = WORKOUTS[workout];
  const offset = Object.keys(WORKOUTS).indexOf(workout);
  return slots.map((slot) => fill(slot, slot.isMain ? turn : turn + offset, placement, brief));
}

function fromPrescription(
  { key, sets, reps, minutes }: Prescription,
  date: string,
  brief: Brief,
): PlannedExercise {
  const { load } = specOf(key);
  return {
    ...NOT_STARTED,
    key,
    name: TRAINING_NAMES[brief.locale][key],
    plannedSets: sets ?? null,
    plannedReps: reps ?? null,
    plannedMinutes: minutes ?? null,
    plannedLoadKg: load
      ? (nextLoad(lastEffortAt(key, date, brief), date, load.stepKg) ?? load.firstKg)
      : null,
  };
}

function fromTemplate(exercise: Exercise, date: string, brief: Brief): PlannedExercise {
  const specs: Record<string, ExerciseSpec | undefined> = EXERCISES;
  const stepKg = specs[exercise.key ?? '']?.load?.stepKg ?? DEFAULT_STEP_KG;
  const loadKg = nextLoad(lastEffort(exercise, date, brief.sessions), date, stepKg);
  return { ...exercise, ...NOT_STARTED, plannedLoadKg: loadKg ?? exercise.plannedLoadKg };
}

/** Loads always come from the user's history, also when a model has chosen the exercises. */
export function buildSession(
  placement: Placement,
  brief: Brief,
  chosen?: readonly Prescription[],
): Draft<'session'> {
  const { source, date, startTime, intensity } = placement;
  const planId = planIdFor(brief.weekStart);
  const id = derivedId('session', planId, brief.generation, date);
  const isWorkout = typeof source === 'string';
  const exercises = isWorkout
    ? (chosen ?? prescribe(source, placement, brief)).map((each) => fromPrescription(each, date, brief))
    : source.exercises.map((exercise) => fromTemplate(exercise, date, brief));
  return {
    table: 'session',
    id,
    planId,
    date,
    startTime,
    intensity,
    name: isWorkout ? TRAINING_NAMES[brief.locale][source] : source.name,
    minutes: demandOf(source).minutes,
    status: 'planned',
    offPlan: false,
    workout: isWorkout ? source : null,
    templateId: isWorkout ? null : source.id,
    exercises: exercises.map((exercise, position) => ({ ...exercise, id: String(position + 1) })),
  };
}
