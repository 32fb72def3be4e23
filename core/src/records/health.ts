import { z } from 'zod';

import { dayField, instantField, orNull, rangeField } from './fields';
import { RANGES } from './limits';

export const weightEntryFields = z.object({
  date: dayField,
  kg: rangeField(RANGES.weightKg),
  source: z.enum(['manual', 'health']).default('manual'),
});

export const workoutSchema = z.object({ start: instantField, end: instantField });
export type Workout = z.output<typeof workoutSchema>;

/** Null means that the platform gave no data, which may also be a refused permission. */
export const healthDailyFields = z.object({
  date: dayField,
  steps: orNull(z.int().nonnegative()),
  activeKcal: orNull(z.int().nonnegative()),
  workouts: z.array(workoutSchema).max(100).default([]),
});
