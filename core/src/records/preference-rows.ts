import type { Preferences } from './preferences';
import type { Draft } from './rows';

const DEFAULT_PREFERENCES: Preferences = {
  onboarded: false,
  tone: 'warm',
  theme: 'system',
  locale: null,
  modelConsent: 'unasked',
  healthDeviceId: null,
};

export function readPreferences(rows: readonly Draft<'preference'>[]): Preferences {
  const stored = rows.map((row) => [row.id, row[row.id as keyof Preferences]]);
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(stored.filter(([, value]) => value !== undefined)) };
}

export function preferenceRows(changed: Partial<Preferences>): Draft<'preference'>[] {
  return Object.entries(changed).map(([name, value]) => ({ table: 'preference', id: name, [name]: value }));
}
