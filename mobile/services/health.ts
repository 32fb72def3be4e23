// Apple Health. Android has health.android.ts, and the browser build imports neither.
import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  saveCorrelationSample,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { localDay } from '@tracker/core/diary/days';
import { NUTRIENTS } from '@tracker/core/diary/nutrition';
import type { HealthPlatform, HealthSample, SampleKind } from '@tracker/core/health/platform';
import { midnight } from '@tracker/core/health/read-health';
import { Linking } from 'react-native';

const NUTRIENT_TYPES = {
  kcal: 'HKQuantityTypeIdentifierDietaryEnergyConsumed',
  proteinG: 'HKQuantityTypeIdentifierDietaryProtein',
  carbG: 'HKQuantityTypeIdentifierDietaryCarbohydrates',
  fatG: 'HKQuantityTypeIdentifierDietaryFatTotal',
} as const;
const FOOD = 'HKCorrelationTypeIdentifierFood';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const WORKOUT = 'HKWorkoutTypeIdentifier';
const STEPS = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';

const WRITTEN_TYPES = { meal: Object.values(NUTRIENT_TYPES), weight: [WEIGHT], workout: [WORKOUT] } as const;
type WrittenType = (typeof WRITTEN_TYPES)[SampleKind][number];

/** Marks a sample as ours, and says which row it came from. */
const ROW_KEY = 'FoodTrainingTrackerRow';

function mayWrite(type: WrittenType): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

function metadataOf(id: string, type: string, version: number): Record<string, string | number> {
  return { [ROW_KEY]: id, HKMetadataKeySyncIdentifier: `${type}/${id}`, HKMetadataKeySyncVersion: version };
}

async function writableKinds(): Promise<SampleKind[]> {
  return (Object.keys(WRITTEN_TYPES) as SampleKind[]).filter((kind) => WRITTEN_TYPES[kind].some(mayWrite));
}

async function remove(kind: SampleKind, id: string): Promise<void> {
  const filter = {
    metadata: { withMetadataKey: ROW_KEY, operatorType: ComparisonPredicateOperator.equalTo, value: id },
  };
  // Deleting a food is not documented to delete its nutrients.
  if (kind === 'meal') await deleteObjects(FOOD, filter);
  for (const type of WRITTEN_TYPES[kind]) if (mayWrite(type)) await deleteObjects(type, filter);
}

async function writeMeal(
  { id, name, at, nutrition }: HealthSample & { kind: 'meal' },
  version: number,
): Promise<void> {
  const date = new Date(at);
  const samples = NUTRIENTS.flatMap((nutrient) => {
    const quantity = nutrition[nutrient];
    const quantityType = NUTRIENT_TYPES[nutrient];
    if (quantity === null || !mayWrite(quantityType)) return [];
    const unit = nutrient === 'kcal' ? 'kcal' : 'g';
    return [
      {
        quantityType,
        quantity,
        unit,
        startDate: date,
        endDate: date,
        metadata: metadataOf(id, quantityType, version),
      },
    ];
  });
  // A new version alone would leave behind a macro that the edit has blanked.
  await remove('meal', id);
  if (samples.length === 0) return;
  await saveCorrelationSample(FOOD, samples, date, date, {
    ...metadataOf(id, FOOD, version),
    HKFoodType: name,
  });
}

async function write(sample: HealthSample, version: number): Promise<void> {
  if (sample.kind === 'meal') return writeMeal(sample, version);
  if (sample.kind === 'weight') {
    const date = new Date(sample.at);
    await saveQuantitySample(WEIGHT, 'kg', sample.kg, date, date, metadataOf(sample.id, WEIGHT, version));
    return;
  }
  const metadata = metadataOf(sample.id, WORKOUT, version);
  await saveWorkoutSample(
    WorkoutActivityType.other,
    [],
    new Date(sample.start),
    new Date(sample.end),
    undefined,
    metadata,
  );
}

async function dailySums(
  type: typeof STEPS | typeof ACTIVE_ENERGY,
  firstDay: string,
  timeZone: string,
): Promise<Map<string, number>> {
  const startDate = midnight(firstDay, timeZone);
  const sums = await queryStatisticsCollectionForQuantity(
    type,
    ['cumulativeSum'],
    startDate,
    { day: 1 },
    {
      unit: type === STEPS ? 'count' : 'kcal',
      filter: { date: { startDate, endDate: new Date() } },
    },
  );
  return new Map(
    sums.flatMap((sum) =>
      sum.startDate && sum.sumQuantity ? [[localDay(sum.startDate, timeZone), sum.sumQuantity.quantity]] : [],
    ),
  );
}

export const health: HealthPlatform = {
  writableKinds,
  write,
  remove,
  requestAccess: async (access) => {
    if (!isHealthDataAvailable()) return 'missing';
    if (access === 'read') {
      // HealthKit never tells whether reading was refused.
      await requestAuthorization({ toRead: [STEPS, ACTIVE_ENERGY, WORKOUT] });
      return 'granted';
    }
    await requestAuthorization({ toShare: Object.values(WRITTEN_TYPES).flat() });
    return (await writableKinds()).length > 0 ? 'granted' : 'denied';
  },
  readActivity: async (days, timeZone) => {
    const [firstDay] = days;
    if (!firstDay) return [];
    const steps = await dailySums(STEPS, firstDay, timeZone);
    const energy = await dailySums(ACTIVE_ENERGY, firstDay, timeZone);
    return days.map((date) => ({
      date,
      steps: steps.get(date) ?? null,
      activeKcal: energy.get(date) ?? null,
    }));
  },
  readWorkouts: async (startDate, endDate) => {
    const workouts = await queryWorkoutSamples({ limit: 0, filter: { date: { startDate, endDate } } });
    return workouts
      .filter(({ metadata }) => !(ROW_KEY in (metadata ?? {})))
      .map((workout) => ({ start: workout.startDate.toISOString(), end: workout.endDate.toISOString() }));
  },
};

/** An app's health permissions are kept in the Health app, not in Settings. */
export function openHealthSettings(): void {
  void Linking.openURL('x-apple-health://');
}
