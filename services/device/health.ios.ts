import type * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { HEALTH_RECORD_KINDS, type HealthRecordKind, type HealthStore } from '@/src/types/health';
import { localDateOf } from '@/src/utils/local-day';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- The library starts only once it is needed.
const load = (): typeof HealthKit => require('@kingstinct/react-native-healthkit');

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const PULSE = 'HKQuantityTypeIdentifierRestingHeartRate';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
const NUTRIENTS = [
  { name: 'kcal', type: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal' },
  { name: 'protein', type: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
  { name: 'carbs', type: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g' },
  { name: 'fat', type: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g' },
] as const;
const TYPES: Record<HealthRecordKind, HealthKit.SampleTypeIdentifierWriteable[]> = {
  weight: [WEIGHT],
  workout: ['HKWorkoutTypeIdentifier'],
  nutrition: NUTRIENTS.map(({ type }) => type),
};

/** Unspecified, core, deep and REM. The others are "in bed" and "awake". */
const ASLEEP = [1, 3, 4, 5];
const NO_LIMIT = 0;
const NO_DATA_ERROR = /Code=11\b/;

const syncIdOf = (id: string, type: string): string => `${id}/${type}`;

async function removeSample(type: HealthKit.SampleTypeIdentifierWriteable, id: string): Promise<void> {
  const kit = load();
  const metadata = {
    withMetadataKey: 'HKMetadataKeySyncIdentifier',
    operatorType: kit.ComparisonPredicateOperator.equalTo,
    value: syncIdOf(id, type),
  };
  await kit.deleteObjects(type, { metadata }).catch((error: unknown) => {
    if (!NO_DATA_ERROR.test(String(error))) throw error;
  });
}

async function writableKinds(): Promise<HealthRecordKind[]> {
  const { authorizationStatusFor, AuthorizationStatus } = load();
  return HEALTH_RECORD_KINDS.filter((kind) =>
    TYPES[kind].every((type) => authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized),
  );
}

export const health: HealthStore = {
  isAvailable: async () => load().isHealthDataAvailable(),

  async requestAccess(direction) {
    const kit = load();
    if (direction === 'read') return kit.requestAuthorization({ toRead: [STEPS, SLEEP, PULSE] });
    await kit.requestAuthorization({ toShare: Object.values(TYPES).flat() });
    return (await writableKinds()).length > 0;
  },

  async read({ start, end }) {
    const kit = load();
    const filter = { date: { startDate: new Date(start), endDate: new Date(end) } };
    const [days, sleep, pulses] = await Promise.all([
      kit.queryStatisticsCollectionForQuantity(
        STEPS,
        ['cumulativeSum'],
        new Date(start),
        { day: 1 },
        { filter, unit: 'count' },
      ),
      kit.queryCategorySamples(SLEEP, { filter, limit: NO_LIMIT }),
      kit.queryQuantitySamples(PULSE, { filter, limit: NO_LIMIT, unit: 'count/min' }),
    ]);
    return {
      steps: days.flatMap(({ startDate, sumQuantity }) =>
        startDate && sumQuantity
          ? [{ date: localDateOf(startDate.getTime()), value: sumQuantity.quantity }]
          : [],
      ),
      asleep: sleep
        .filter(({ value }) => ASLEEP.includes(value))
        .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() })),
      restingPulse: pulses.map(({ endDate, quantity }) => ({
        date: localDateOf(endDate.getTime()),
        value: quantity,
      })),
    };
  },

  writableKinds,

  async save(record, version) {
    const kit = load();
    const [start, end] = [new Date(record.start), new Date(record.end)];
    const stamp = (
      type: string,
    ): { HKMetadataKeySyncIdentifier: string; HKMetadataKeySyncVersion: number } => ({
      HKMetadataKeySyncIdentifier: syncIdOf(record.id, type),
      HKMetadataKeySyncVersion: version,
    });
    if (record.kind === 'weight') {
      await kit.saveQuantitySample(WEIGHT, 'kg', record.kg, start, end, stamp(WEIGHT));
    } else if (record.kind === 'workout') {
      const activity = kit.WorkoutActivityType.traditionalStrengthTraining;
      await kit.saveWorkoutSample(activity, [], start, end, undefined, stamp('HKWorkoutTypeIdentifier'));
    } else {
      for (const { name, type, unit } of NUTRIENTS) {
        const amount = record[name];
        if (amount === null) await removeSample(type, record.id);
        else await kit.saveQuantitySample(type, unit, amount, start, end, stamp(type));
      }
    }
  },

  async remove(kind, id) {
    for (const type of TYPES[kind]) await removeSample(type, id);
  },

  // Access is managed in the Health app, not on this app's page in Settings.
  openSettings: () => Linking.openURL('x-apple-health://'),
};
