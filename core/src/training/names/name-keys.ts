import type { ExerciseKey } from '../exercises';
import type { WorkoutKey } from '../workouts';

export type TrainingNames = Record<ExerciseKey | WorkoutKey, string>;
