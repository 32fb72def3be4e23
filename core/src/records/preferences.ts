import { z } from 'zod';

import { idField } from './fields';
import { LOCALES, THEME_CHOICES, TONES } from './vocabulary';

const preferencesSchema = z.object({
  onboarded: z.boolean(),
  tone: z.enum(TONES),
  theme: z.enum(THEME_CHOICES),
  /** Null follows the device. */
  locale: z.enum(LOCALES).nullable(),
  modelConsent: z.enum(['unasked', 'granted', 'declined']),
  /** The one device that writes to its health platform. */
  healthDeviceId: idField.nullable(),
});
export type Preferences = z.output<typeof preferencesSchema>;

/** One row per preference, its id the preference's name, so that two devices never undo each other's. */
export const preferenceFields = preferencesSchema.partial();
