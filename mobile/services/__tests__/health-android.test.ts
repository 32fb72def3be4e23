import { health } from '../health.android';

const mockRecords = new Map();

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'our.app' } } }));

// Follows Health Connect's documentation: upserts by client id and version, empty sums of 0, and pages.
jest.mock('react-native-health-connect', () => {
  let granted = [];
  const workout = (dataOrigin, hour) => ({
    metadata: { dataOrigin },
    startTime: `2027-01-06T${hour}:00:00Z`,
    endTime: `2027-01-06T${hour}:30:00Z`,
  });
  return {
    ...jest.requireActual('react-native-health-connect/src/constants'),
    ...jest.requireActual('react-native-health-connect/src/types/metadata.types'),
    getSdkStatus: async () => 3,
    initialize: async () => true,
    requestPermission: async (asked) =>
      (granted = [...granted, ...asked.filter(({ recordType }) => recordType !== 'Weight')]),
    getGrantedPermissions: async () => granted,
    insertRecords: async ([record]) => {
      if (record.endTime <= record.startTime) throw new Error('startTime must be before endTime');
      const { clientRecordId, clientRecordVersion } = record.metadata;
      if (clientRecordVersion > (mockRecords.get(clientRecordId)?.metadata.clientRecordVersion ?? 0))
        mockRecords.set(clientRecordId, record);
    },
    deleteRecordsByUuids: async (_type, _ids, [clientId]) => void mockRecords.delete(clientId),
    aggregateRecord: async ({ timeRangeFilter: { startTime, endTime } }) => ({
      COUNT_TOTAL:
        startTime === '2027-01-05T15:00:00.000Z' && endTime === '2027-01-06T15:00:00.000Z' ? 8200 : 0,
      ACTIVE_CALORIES_TOTAL: { inKilocalories: 0 },
    }),
    readRecords: async (_type, { pageToken }) =>
      pageToken
        ? { records: [workout('a.watch', '18')] }
        : { records: [workout('our.app', '10')], pageToken: 'next' },
  };
});

it('replaces and removes a meal by its id, and knows what it may write', async () => {
  expect(await health.requestAccess('write')).toBe('granted');
  expect(await health.writableKinds()).toEqual(['meal', 'workout']);
  const meal = (kcal) => ({
    kind: 'meal' as const,
    id: 'lunch',
    name: 'Lunch',
    at: '2027-01-06T12:00:00.000Z',
    nutrition: { kcal, proteinG: 30, carbG: null, fatG: 0 },
  });
  await health.write(meal(500), 1);
  await health.write(meal(400), 2);
  expect([...mockRecords.values()]).toMatchObject([
    { energy: { value: 400 }, totalCarbohydrate: undefined, totalFat: { value: 0 } },
  ]);
  await health.remove('meal', 'lunch');
  expect(mockRecords.size).toBe(0);
});

it('reads whole local days, and other apps’ workouts from every page', async () => {
  await health.requestAccess('read');
  expect(await health.readActivity(['2027-01-05', '2027-01-06'], 'Asia/Tokyo')).toEqual([
    { date: '2027-01-05', steps: null, activeKcal: null },
    { date: '2027-01-06', steps: 8200, activeKcal: null },
  ]);
  expect(await health.readWorkouts(new Date(0), new Date())).toEqual([
    { start: '2027-01-06T18:00:00.000Z', end: '2027-01-06T18:30:00.000Z' },
  ]);
});
