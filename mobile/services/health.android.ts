import { shiftDay } from '@tracker/core/diary/days';
import type { DayActivity, HealthPlatform, HealthSample, SampleKind } from '@tracker/core/health/platform';
import { midnight } from '@tracker/core/health/read-health';
import type { Workout } from '@tracker/core/records/health';
import Constants from 'expo-constants';
import {
  aggregateRecord,
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MealType,
  readRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
  type RecordType,
} from 'react-native-health-connect';

export { openHealthConnectSettings as openHealthSettings } from 'react-native-health-connect';

const WRITTEN_TYPES = { meal: 'Nutrition', weight: 'Weight', workout: 'ExerciseSession' } as const;
const READ_TYPES = ['Steps', 'ActiveCaloriesBurned', 'ExerciseSession'] as const;

// A meal is an interval here, which must have a length.
const MEAL_LENGTH_MS = 1;

/** Every use starts here, since the client must be initialised once in each run of the app. */
async function grantedTypes(access: 'read' | 'write'): Promise<string[]> {
  await initialize();
  const granted = await getGrantedPermissions();
  return granted.filter(({ accessType }) => accessType === access).map(({ recordType }) => recordType);
}

function between(from: Date, to: Date): { operator: 'between'; startTime: string; endTime: string } {
  return { operator: 'between', startTime: from.toISOString(), endTime: to.toISOString() };
}

function mass(value: number | null): { value: number; unit: 'grams' } | undefined {
  return value === null ? undefined : { value, unit: 'grams' };
}

function recordOf(sample: HealthSample, clientRecordVersion: number): HealthConnectRecord {
  const metadata = {
    clientRecordId: sample.id,
    clientRecordVersion,
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
  switch (sample.kind) {
    case 'weight':
      return {
        recordType: 'Weight',
        metadata,
        time: sample.at,
        weight: { value: sample.kg, unit: 'kilograms' },
      };
    case 'workout':
      return {
        recordType: 'ExerciseSession',
        metadata,
        title: sample.name,
        exerciseType: ExerciseType.OTHER_WORKOUT,
        startTime: sample.start,
        endTime: sample.end,
      };
    case 'meal':
      return {
        recordType: 'Nutrition',
        metadata,
        name: sample.name,
        mealType: MealType.UNKNOWN,
        startTime: sample.at,
        endTime: new Date(Date.parse(sample.at) + MEAL_LENGTH_MS).toISOString(),
        energy: { value: sample.nutrition.kcal, unit: 'kilocalories' },
        protein: mass(sample.nutrition.proteinG),
        totalCarbohydrate: mass(sample.nutrition.carbG),
        totalFat: mass(sample.nutrition.fatG),
      };
  }
}

/** Whole days only: part of one would be prorated. A day without records sums to 0, which is "no data". */
async function readDay(date: string, timeZone: string, readable: string[]): Promise<DayActivity> {
  const timeRangeFilter = between(midnight(date, timeZone), midnight(shiftDay(date, 1), timeZone));
  const steps = readable.includes('Steps')
    ? await aggregateRecord({ recordType: 'Steps', timeRangeFilter })
    : null;
  const energy = readable.includes('ActiveCaloriesBurned')
    ? await aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter })
    : null;
  return {
    date,
    steps: steps?.COUNT_TOTAL || null,
    activeKcal: energy?.ACTIVE_CALORIES_TOTAL.inKilocalories || null,
  };
}

export const health: HealthPlatform = {
  requestAccess: async (accessType) => {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'missing';
    await initialize();
    const types: readonly RecordType[] = accessType === 'read' ? READ_TYPES : Object.values(WRITTEN_TYPES);
    await requestPermission(types.map((recordType) => ({ accessType, recordType })));
    return (await grantedTypes(accessType)).length > 0 ? 'granted' : 'denied';
  },
  writableKinds: async () => {
    const granted = await grantedTypes('write');
    return (Object.keys(WRITTEN_TYPES) as SampleKind[]).filter((kind) =>
      granted.includes(WRITTEN_TYPES[kind]),
    );
  },
  write: async (sample, version) => void (await insertRecords([recordOf(sample, version)])),
  remove: (kind, id) => deleteRecordsByUuids(WRITTEN_TYPES[kind], [], [id]),
  readActivity: async (days, timeZone) => {
    const readable = await grantedTypes('read');
    return Promise.all(days.map((date) => readDay(date, timeZone, readable)));
  },
  readWorkouts: async (from, to) => {
    if (!(await grantedTypes('read')).includes('ExerciseSession')) return [];
    const workouts: Workout[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('ExerciseSession', { timeRangeFilter: between(from, to), pageToken });
      for (const { metadata, startTime, endTime } of page.records) {
        if (metadata?.dataOrigin === Constants.expoConfig?.android?.package) continue;
        workouts.push({ start: new Date(startTime).toISOString(), end: new Date(endTime).toISOString() });
      }
      pageToken = page.pageToken;
    } while (pageToken);
    return workouts;
  },
};
