import { z } from 'zod';

import { clockField, dayField, idField, instantField, nameField, orNull, rangeField } from './fields';
import { RANGES } from './limits';
import { INTENSITIES } from './vocabulary';

const intensityField = z.enum(INTENSITIES);

export const commitmentFields = z.object({
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  name: nameField,
  intensity: intensityField,
  isGame: z.boolean().default(false),
  startTime: orNull(clockField),
  minutes: rangeField(RANGES.minutes).default(60),
  /** Set on a one-off; without it the commitment repeats weekly. */
  date: orNull(dayField),
  source: z.enum(['manual', 'calendar']).default('manual'),
});

export const busyBlockFields = z.object({ start: instantField, end: instantField });

export const planDaySchema = z.object({
  date: dayField,
  type: z.enum(['rest', 'session', 'commitment']),
  intensity: intensityField,
  sessionId: orNull(idField),
});
export type PlanDay = z.output<typeof planDaySchema>;

export const weekPlanFields = z.object({
  weekStart: dayField,
  status: z.enum(['draft', 'active', 'archived']),
  /** As generated. Screens work the days out afresh, since commitments and sessions change. */
  days: z.array(planDaySchema).length(7),
  /** How many times the week has been generated, which is what varies it. */
  generation: z.int().nonnegative().default(0),
  /** Commitments and busy hours left no time for any session. */
  hadNoFreeSlot: z.boolean().default(false),
});

export const exerciseSchema = z.object({
  id: idField,
  name: nameField,
  /** Set on the planner's own exercises, so that their history survives a change of language. */
  key: orNull(idField),
  plannedSets: orNull(rangeField(RANGES.sets)),
  plannedReps: orNull(rangeField(RANGES.reps)),
  plannedLoadKg: orNull(rangeField(RANGES.loadKg)),
  plannedMinutes: orNull(rangeField(RANGES.minutes)),
  actualSets: orNull(rangeField(RANGES.sets)),
  actualReps: orNull(rangeField(RANGES.reps)),
  actualLoadKg: orNull(rangeField(RANGES.loadKg)),
  actualMinutes: orNull(rangeField(RANGES.minutes)),
  done: z.boolean().default(false),
});
export type Exercise = z.output<typeof exerciseSchema>;

export const sessionTemplateFields = z.object({
  name: nameField,
  intensity: intensityField.default('moderate'),
  minutes: rangeField(RANGES.minutes).default(45),
  exercises: z.array(exerciseSchema).max(50).default([]),
});

export const sessionFields = sessionTemplateFields.extend({
  planId: orNull(idField),
  date: dayField,
  startTime: orNull(clockField),
  status: z.enum(['planned', 'in_progress', 'done', 'skipped']),
  offPlan: z.boolean().default(false),
  templateId: orNull(idField),
  /** Which of the planner's workouts it was built from. */
  workout: orNull(idField),
});
