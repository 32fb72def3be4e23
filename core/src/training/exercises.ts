import type { Sport } from './sports';

/** What a first session asks for. A lift's load is light on purpose: later ones start from the last done. */
export interface ExerciseSpec {
  sets?: number;
  reps?: number;
  minutes?: number;
  sport?: Sport;
  /** Only exercises that need weights or a machine have one. */
  load?: { firstKg: number; stepKg: number };
}

function lift(reps: number, firstKg: number, stepKg: number): ExerciseSpec {
  return { sets: 3, reps, load: { firstKg, stepKg } };
}

export const EXERCISES = {
  warmUp: { minutes: 8 },
  coolDown: { minutes: 5 },
  backSquat: lift(8, 20, 2.5),
  legPress: lift(10, 40, 5),
  gobletSquat: lift(10, 12, 2),
  airSquat: { sets: 3, reps: 15 },
  romanianDeadlift: lift(8, 20, 2.5),
  hipThrust: lift(10, 20, 5),
  gluteBridge: { sets: 3, reps: 15 },
  splitSquat: lift(8, 6, 1),
  stepUp: lift(10, 6, 1),
  reverseLunge: { sets: 3, reps: 10 },
  benchPress: lift(8, 20, 2.5),
  inclinePress: lift(10, 8, 1),
  pushUp: { sets: 3, reps: 8 },
  shoulderPress: lift(10, 6, 1),
  pikePushUp: { sets: 3, reps: 6 },
  dumbbellRow: lift(10, 10, 2),
  cableRow: lift(10, 25, 2.5),
  backpackRow: { sets: 3, reps: 12 },
  latPulldown: lift(10, 25, 2.5),
  proneRaise: { sets: 3, reps: 12 },
  bicepsCurl: { ...lift(12, 5, 1), sets: 2 },
  lateralRaise: { ...lift(12, 3, 1), sets: 2 },
  chairDip: { sets: 2, reps: 10 },
  calfRaise: { sets: 2, reps: 15 },
  sideLunge: { sets: 2, reps: 8 },
  deadBug: { sets: 2, reps: 10 },
  birdDog: { sets: 2, reps: 10 },
  plank: { sets: 2, minutes: 1 },
  easyRun: { sport: 'running', minutes: 25 },
  easyRide: { sport: 'cycling', minutes: 25 },
  briskWalk: { minutes: 10 },
  runIntervals: { sport: 'running', sets: 5, minutes: 4 },
  rideIntervals: { sport: 'cycling', sets: 5, minutes: 4 },
  catCow: { minutes: 3 },
  hipStretch: { minutes: 4 },
  hamstringStretch: { minutes: 4 },
  upperBackRotation: { minutes: 4 },
} satisfies Record<string, ExerciseSpec>;

export type ExerciseKey = keyof typeof EXERCISES;

export function specOf(key: ExerciseKey): ExerciseSpec {
  return EXERCISES[key];
}
