import { z } from 'zod';

import { MAX_NAME_LENGTH, type Range } from './limits';

export const idField = z.string().min(1).max(128);
export const nameField = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const dayField = z.iso.date();
export const clockField = z.iso.time().transform((time) => time.slice(0, 5));

/** Accepts any offset and stores UTC, so that instants compare as strings. */
export const instantField = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

const knownZones = new Set<string>();

function isTimeZone(timeZone: string): boolean {
  const spelling = timeZone.toLowerCase();
  if (knownZones.has(spelling)) return true;
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  knownZones.add(spelling);
  return true;
}

export const timeZoneField = z.string().max(64).refine(isTimeZone, 'Unknown time zone');

export function rangeField({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** A field that a client may leave out; it is stored as null. */
export function orNull<Field extends z.ZodType>(field: Field): z.ZodDefault<z.ZodNullable<Field>> {
  return field.nullable().default(null);
}
