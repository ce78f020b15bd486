import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type * as HealthConnect from 'react-native-health-connect';
import type { Span } from '@/src/types/health';
import { instantOf } from '@/src/utils/local-day';

const emptyPhone = () => ({
  available: true,
  allows: (_type: string) => true,
  granted: new Set<string>(),
  /** Null stands for a day without data. */
  steps: {} as Record<string, number | null>,
  sleep: [] as (Span & { stage: 'asleep' | 'awake' | 'unstaged' })[],
  pulses: [] as { at: number; bpm: number }[],
  written: new Map<string, { version: number; text: string }>(),
  failing: false,
});

/** What both stand-ins hold. */
export const phone = emptyPhone();
export const resetPhone = () => Object.assign(phone, emptyPhone());

const grant = (types: readonly string[]) =>
  types.filter(phone.allows).forEach((type) => phone.granted.add(type));

function demand(type: string) {
  if (phone.failing || !phone.granted.has(type)) throw new Error(`No access to ${type}`);
}

function put(type: string, id: unknown, version: unknown, text: string) {
  demand(type);
  if (typeof id !== 'string' || typeof version !== 'number') throw new Error('An id needs a version');
  if (version > (phone.written.get(id)?.version ?? -1)) phone.written.set(id, { version, text });
}

/** The library's own arguments, with results cut down to the fields that are read. */
type StandIn<Library> = {
  [Name in keyof Library]?: Library[Name] extends (...args: infer Args) => unknown
    ? (...args: Args) => unknown
    : Partial<Library[Name]>;
};

export const healthKit = {
  AuthorizationStatus: { sharingAuthorized: 2 },
  ComparisonPredicateOperator: { equalTo: 4 },
  WorkoutActivityType: { traditionalStrengthTraining: 50 },
  isHealthDataAvailable: () => phone.available,
  async requestAuthorization({ toRead = [], toShare = [] }) {
    grant([...toRead, ...toShare]);
    return true;
  },
  authorizationStatusFor: (type) => (phone.granted.has(type) ? 2 : 1),
  queryStatisticsCollectionForQuantity: async (type, statistics) =>
    Object.entries(phone.granted.has(type) && statistics.includes('cumulativeSum') ? phone.steps : {}).map(
      ([date, quantity]): HealthKit.QueryStatisticsResponse => ({
        startDate: new Date(instantOf(date, 0)),
        sumQuantity: quantity === null ? undefined : { quantity, unit: 'count' },
        sources: [],
      }),
    ),
  queryCategorySamples: async (type, { limit }) =>
    (phone.granted.has(type) ? phone.sleep : [])
      .slice(0, limit || undefined)
      .map(({ start, end, stage }) => ({
        startDate: new Date(start),
        endDate: new Date(end),
        value: { asleep: 3, awake: 2, unstaged: 1 }[stage],
      })),
  queryQuantitySamples: async (type, { limit }) =>
    (phone.granted.has(type) ? phone.pulses : [])
      .slice(0, limit || undefined)
      .map(({ at, bpm }) => ({ endDate: new Date(at), quantity: bpm })),
  saveQuantitySample: async (type, unit, value, _start, _end, metadata) =>
    put(type, metadata?.HKMetadataKeySyncIdentifier, metadata?.HKMetadataKeySyncVersion, `${value} ${unit}`),
  saveWorkoutSample: async (activity, _samples, start, end, _totals, metadata) =>
    put(
      'HKWorkoutTypeIdentifier',
      metadata?.HKMetadataKeySyncIdentifier,
      metadata?.HKMetadataKeySyncVersion,
      `${activity === 50 && 'strength'} ${(+end - +start) / 60_000} min`,
    ),
  async deleteObjects(type, { metadata }) {
    demand(type);
    if (!phone.written.delete(String(metadata?.value)))
      throw new Error('Error Domain=com.apple.healthkit Code=11 "No data"');
    return 1;
  },
} satisfies StandIn<typeof HealthKit>;

const iso = (instant: number) => new Date(instant).toISOString().replace('Z', '000000Z');
const SHORT_UNITS: Record<string, string> = { kilograms: 'kg', kilocalories: 'kcal', grams: 'g' };

function describe(record: HealthConnect.HealthConnectRecord) {
  if (record.recordType === 'ExerciseSession') {
    return `${record.exerciseType === 70 && 'strength'} ${(Date.parse(record.endTime) - Date.parse(record.startTime)) / 60_000} min`;
  }
  return Object.values(record)
    .filter((field) => field?.unit)
    .map(({ value, unit }) => `${value} ${SHORT_UNITS[unit]}`)
    .join(',');
}

export const healthConnect = {
  getSdkStatus: async () => (phone.available ? 3 : 2),
  initialize: async () => true,
  requestPermission: async (wanted) => grant(wanted.map(({ recordType }) => recordType)),
  getGrantedPermissions: async () =>
    [...phone.granted].map((recordType) => ({
      recordType,
      accessType: /Steps|Sleep|Heart/.test(recordType) ? 'read' : 'write',
    })),
  async aggregateGroupByPeriod({ recordType }) {
    demand(recordType);
    return Object.entries(phone.steps).map(
      ([date, count]): HealthConnect.AggregationGroupResult<'Steps'> => ({
        startTime: `${date}T00:00`,
        endTime: `${date}T23:59`,
        result: { COUNT_TOTAL: count ?? 0, dataOrigins: count === null ? [] : ['phone', 'watch'] },
      }),
    );
  },
  /** One record a page. */
  async readRecords(type, { pageToken = '0' }) {
    demand(type);
    const all =
      type === 'SleepSession'
        ? phone.sleep.map(({ start, end, stage }) => {
            const times = { startTime: iso(start), endTime: iso(end) };
            return {
              ...times,
              stages: stage === 'unstaged' ? [] : [{ ...times, stage: stage === 'asleep' ? 4 : 1 }],
            };
          })
        : phone.pulses.map(({ at, bpm }) => ({ time: iso(at), beatsPerMinute: bpm }));
    const next = Number(pageToken) + 1;
    return { records: all.slice(next - 1, next), pageToken: next < all.length ? String(next) : '' };
  },
  insertRecords: async (records) =>
    records.map((record) =>
      put(
        record.recordType,
        record.metadata?.clientRecordId,
        record.metadata?.clientRecordVersion,
        describe(record),
      ),
    ),
  async deleteRecordsByUuids(type, _ids, clientIds) {
    demand(type);
    clientIds.forEach((id) => phone.written.delete(id));
  },
} satisfies StandIn<typeof HealthConnect>;
