import { z } from 'zod';

import { dayField, timeZoneField } from '../records/fields';
import type { SyncRow } from '../records/rows';
import type { PlanDay } from '../records/training';
import { LOCALES } from '../records/vocabulary';
import type { Clash } from '../training/rules';

export const planRequestSchema = z.object({
  weekStart: dayField.refine((day) => day >= '1970' && day < '9999', 'Outside the years 1970 to 9998'),
  timeZone: timeZoneField,
  /** For the names of sessions and exercises. Without it, the account's language. */
  locale: z.enum(LOCALES).optional(),
});
export type PlanRequest = z.output<typeof planRequestSchema>;

export interface PlanResponse {
  days: PlanDay[];
  /** Rules that the user's own commitments and kept sessions break. */
  clashes: Clash[];
  hadNoFreeSlot: boolean;
  plannedBy: 'model' | 'rules';
  /** Every row that was written, so that the app shows the week without another pull. */
  rows: SyncRow[];
}
