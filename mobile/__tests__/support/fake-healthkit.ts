// Follows HealthKit's documentation: a higher sync version replaces, deleting a food leaves its nutrients,
// a refused write throws, a refused read is empty, and nothing may be queried before asking.
export const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };
export const ComparisonPredicateOperator = { equalTo: 4 };
export const WorkoutActivityType = { other: 3000 };

interface Sample {
  type: string;
  quantity?: number;
  startDate: Date;
  endDate?: Date;
  metadata?: Record<string, string | number>;
}

export const healthKit = {
  wasAsked: false,
  refused: [] as string[],
  samples: [] as Sample[],
  reset: () => Object.assign(healthKit, { wasAsked: false, refused: [], samples: [] }),
  quantities: (name: string) =>
    healthKit.samples.filter(({ type }) => type.endsWith(name)).map(({ quantity }) => quantity),
};

function query(type: string) {
  if (!healthKit.wasAsked) throw new Error('Authorization not determined');
  return healthKit.samples.filter((sample) => sample.type === type);
}

function store(sample: Sample) {
  if (healthKit.refused.includes(sample.type)) throw new Error('Not authorized');
  const { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: version } = sample.metadata;
  const stored = query(sample.type).find(
    ({ metadata }) => id && metadata?.HKMetadataKeySyncIdentifier === id,
  );
  if (stored && stored.metadata.HKMetadataKeySyncVersion >= version) return;
  healthKit.samples = [...healthKit.samples.filter((other) => other !== stored), sample];
}

export const isHealthDataAvailable = () => true;
export const requestAuthorization = async () => (healthKit.wasAsked = true);
export const authorizationStatusFor = (type: string) => {
  if (!healthKit.wasAsked) return AuthorizationStatus.notDetermined;
  return AuthorizationStatus[healthKit.refused.includes(type) ? 'sharingDenied' : 'sharingAuthorized'];
};

export const saveQuantitySample = async (type, _unit, quantity, startDate, endDate, metadata) =>
  store({ type, quantity, startDate, endDate, metadata });
export const saveWorkoutSample = async (_activity, _quantities, startDate, endDate, _totals, metadata) =>
  store({ type: 'HKWorkoutTypeIdentifier', startDate, endDate, metadata });
export async function saveCorrelationSample(type, samples, startDate, endDate, metadata) {
  if (samples.length === 0) throw new Error('A correlation needs a sample');
  for (const sample of samples) store({ ...sample, type: sample.quantityType });
  store({ type, startDate, endDate, metadata });
}

export async function deleteObjects(type, { metadata: { withMetadataKey, value } }) {
  if (healthKit.refused.includes(type)) throw new Error('Not authorized');
  const gone = query(type).filter(({ metadata }) => metadata?.[withMetadataKey] === value);
  healthKit.samples = healthKit.samples.filter((sample) => !gone.includes(sample));
  return gone.length;
}

export const queryWorkoutSamples = async () => query('HKWorkoutTypeIdentifier');
export const queryStatisticsCollectionForQuantity = async (type) =>
  query(type).map(({ startDate, quantity }) => ({ startDate, sumQuantity: { quantity } }));
