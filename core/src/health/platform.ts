import type { Workout } from '../records/health';
import type { Nutrition } from '../records/meals';

export type SampleKind = 'meal' | 'weight' | 'workout';

/** What the app writes. `id` is the id of its row, which is how the platform finds it again. */
export type HealthSample = { id: string } & (
  | { kind: 'meal'; name: string; at: string; nutrition: Nutrition }
  | { kind: 'weight'; at: string; kg: number }
  | ({ kind: 'workout'; name: string } & Workout)
);

/** One local day. Null is "no data", which is also how a refused permission looks. */
export interface DayActivity {
  date: string;
  steps: number | null;
  activeKcal: number | null;
}

export type HealthAccess = 'read' | 'write';

/** Apple Health or Health Connect. */
export interface HealthPlatform {
  requestAccess(access: HealthAccess): Promise<'granted' | 'denied' | 'missing'>;
  writableKinds(): Promise<SampleKind[]>;
  /** Replaces the sample that has its id, if `version` is higher. */
  write(sample: HealthSample, version: number): Promise<void>;
  remove(kind: SampleKind, id: string): Promise<void>;
  /** `days` are consecutive and oldest first. */
  readActivity(days: readonly string[], timeZone: string): Promise<DayActivity[]>;
  /** Those of other apps only. */
  readWorkouts(from: Date, to: Date): Promise<Workout[]>;
}
