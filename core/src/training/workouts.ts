import type { Intensity } from '../records/vocabulary';
import type { ExerciseKey } from './exercises';

/** What the planner needs to know to place a session. */
export interface Demand {
  intensity: Intensity;
  /** How far it can be toned down and still be the same session. */
  least: Intensity;
  minutes: number;
  /** What it tires, so that the same thing is not tired on two days running. */
  works: readonly ('legs' | 'upper')[];
}

/** One place in a workout, with the exercises that can fill it. Each has one that needs no gym. */
export interface Slot {
  choices: readonly ExerciseKey[];
  /** Keeps the exercise last done, so that its load can climb; the others rotate. */
  isMain?: boolean;
  minutes?: number;
}

export interface Workout extends Demand {
  slots: readonly Slot[];
}

function oneOf(...choices: ExerciseKey[]): Slot {
  return { choices };
}

function main(...choices: ExerciseKey[]): Slot {
  return { choices, isMain: true };
}

const SQUAT = main('backSquat', 'legPress', 'gobletSquat', 'airSquat');
const HINGE = main('romanianDeadlift', 'hipThrust', 'gluteBridge');
const PUSH = main('benchPress', 'inclinePress', 'pushUp');
const LUNGE = oneOf('splitSquat', 'stepUp', 'reverseLunge');
const PRESS = oneOf('shoulderPress', 'pikePushUp');
const ROW = oneOf('dumbbellRow', 'cableRow', 'backpackRow');
const PULL = oneOf('latPulldown', 'proneRaise');
const ARMS = oneOf('bicepsCurl', 'lateralRaise', 'chairDip');
const CORE = oneOf('deadBug', 'birdDog', 'plank');
const STEADY = oneOf('easyRun', 'easyRide');
const LEG_STRETCH = oneOf('hipStretch', 'hamstringStretch');

function strength(intensity: Intensity, works: Demand['works'], ...slots: Slot[]): Workout {
  return { intensity, least: 'moderate', minutes: 45, works, slots: [oneOf('warmUp'), ...slots] };
}

function cardio(intensity: Intensity, minutes: number, ...slots: Slot[]): Workout {
  return { intensity, least: intensity, minutes, works: intensity === 'easy' ? [] : ['legs'], slots };
}

export const WORKOUTS = {
  fullBodyA: strength('hard', ['legs', 'upper'], SQUAT, PUSH, ROW, oneOf('gluteBridge'), CORE),
  fullBodyB: strength('moderate', ['legs', 'upper'], HINGE, PRESS, PULL, LUNGE, CORE),
  upperBody: strength('moderate', ['upper'], PUSH, ROW, PRESS, PULL, ARMS),
  lowerBody: strength('hard', ['legs'], SQUAT, HINGE, LUNGE, oneOf('calfRaise'), CORE),
  sportStrength: strength('moderate', ['legs'], SQUAT, HINGE, oneOf('sideLunge'), oneOf('calfRaise'), CORE),
  easyCardio: cardio('easy', 35, STEADY, oneOf('coolDown'), LEG_STRETCH),
  longCardio: cardio('moderate', 60, { ...STEADY, minutes: 50 }, oneOf('coolDown'), LEG_STRETCH),
  intervals: cardio('hard', 35, oneOf('warmUp'), oneOf('runIntervals', 'rideIntervals'), oneOf('coolDown')),
  mobility: cardio(
    'easy',
    25,
    oneOf('briskWalk'),
    oneOf('catCow'),
    oneOf('upperBackRotation'),
    oneOf('hipStretch'),
    oneOf('hamstringStretch'),
  ),
} satisfies Record<string, Workout>;

export type WorkoutKey = keyof typeof WORKOUTS;
