import { instantAt, shiftDay } from '../diary/days';
import { roundNutrition } from '../diary/nutrition';
import type { Draft, MealEntry, Row, Session } from '../records/rows';
import type { HealthPlatform, HealthSample, SampleKind } from './platform';
import { overlap, workoutOf } from './workouts';

// Older samples stay in the platform as they are, which keeps the ledger small.
const DAYS_FOLLOWED = 366;

/** What this device has written, by `kind/id`. */
export type HealthLedger = Record<string, { kind: SampleKind; id: string; day: string; updatedAt: string }>;

export interface HealthDiary {
  meals: readonly MealEntry[];
  weights: readonly Row<'weightEntry'>[];
  sessions: readonly Session[];
  healthDays: readonly Draft<'healthDaily'>[];
  /** The day on which writing was switched on. What came before stays out. */
  since: string;
  today: string;
  timeZone: string;
}

interface Wanted {
  sample: HealthSample;
  day: string;
  updatedAt: string;
}

function samplesOf({ meals, weights, sessions, healthDays, timeZone }: HealthDiary, from: string): Wanted[] {
  const recordedElsewhere = healthDays.filter(({ date }) => date >= from).flatMap(({ workouts }) => workouts);
  const mealSamples = meals
    .filter(({ day }) => day >= from)
    .map((meal): Wanted => {
      const { id, name, eatenAt, day, updatedAt } = meal;
      return {
        day,
        updatedAt,
        sample: { kind: 'meal', id, name, at: eatenAt, nutrition: roundNutrition(meal) },
      };
    });
  const weightSamples = weights
    .filter(({ date, source }) => date >= from && source === 'manual')
    .map(({ id, date, kg, updatedAt }): Wanted => {
      const noon = instantAt(date, '12:00', timeZone);
      // Platforms refuse a time that is still to come.
      return {
        day: date,
        updatedAt,
        sample: { kind: 'weight', id, kg, at: noon < updatedAt ? noon : updatedAt },
      };
    });
  const workoutSamples = sessions
    .filter(({ date, status }) => date >= from && status === 'done')
    .flatMap((session): Wanted[] => {
      const { id, name, date, updatedAt } = session;
      const workout = workoutOf(session, timeZone);
      // The watch's record of it is the better one, and two would count twice.
      if (recordedElsewhere.some((other) => overlap(other, workout))) return [];
      return [{ day: date, updatedAt, sample: { kind: 'workout', id, name, ...workout } }];
    });
  return [...mealSamples, ...weightSamples, ...workoutSamples];
}

/**
 * Brings the platform level with the diary, whichever device changed it. A sample that fails keeps its
 * place in the ledger, so the next run tries it again, and holds up no other.
 */
export async function writeHealth(
  platform: HealthPlatform,
  diary: HealthDiary,
  written: HealthLedger,
  version: number,
): Promise<{ ledger: HealthLedger; hasFailed: boolean }> {
  const from = shiftDay(diary.today, -DAYS_FOLLOWED);
  const ledger = Object.fromEntries(Object.entries(written).filter(([, { day }]) => day >= from));
  const wanted = new Map(samplesOf(diary, from).map((one) => [`${one.sample.kind}/${one.sample.id}`, one]));
  const writable = await platform.writableKinds();
  let hasFailed = false;
  const succeeds = (call: Promise<void>): Promise<boolean> =>
    call.then(
      () => true,
      () => {
        hasFailed = true;
        return false;
      },
    );

  for (const [key, { kind, id }] of Object.entries(ledger)) {
    if (wanted.has(key) || !writable.includes(kind)) continue;
    if (await succeeds(platform.remove(kind, id))) delete ledger[key];
  }
  for (const [key, { sample, day, updatedAt }] of wanted) {
    const known = ledger[key];
    const isDue = known ? known.updatedAt !== updatedAt : day >= diary.since;
    if (!isDue || !writable.includes(sample.kind)) continue;
    if (await succeeds(platform.write(sample, version)))
      ledger[key] = { kind: sample.kind, id: sample.id, day, updatedAt };
  }
  return { ledger, hasFailed };
}
