import type * as HealthConnect from 'react-native-health-connect';
import type { DatedValue, Instant } from '@/src/types/core';
import { HEALTH_RECORD_KINDS, type HealthRecord, type HealthStore, type Span } from '@/src/types/health';
import { instantOf, localDateOf } from '@/src/utils/local-day';
import { openSystemSettings } from './system-settings';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- The library starts only once it is needed.
const load = (): typeof HealthConnect => require('react-native-health-connect');

const WRITTEN = { weight: 'Weight', workout: 'ExerciseSession', nutrition: 'Nutrition' } as const;
const TYPES = { read: ['Steps', 'SleepSession', 'RestingHeartRate'], write: Object.values(WRITTEN) } as const;

const SDK_AVAILABLE = 3;
const UNKNOWN_STAGE = 0;
/** Sleeping, light, deep and REM. */
const ASLEEP_STAGES = [2, 4, 5, 6];
const STRENGTH_TRAINING = 70;
const MANUAL_ENTRY = 3;
const UNKNOWN_MEAL = 0;

type Times = { startTime: string; endTime: string };

const isoOf = (instant: Instant): string => new Date(instant).toISOString();
const timesOf = ({ start, end }: Span): Times => ({ startTime: isoOf(start), endTime: isoOf(end) });
/** Java prints an instant in UTC, with up to nine decimals of a second. */
function instantOfIso(iso: string): Instant {
  const [hours, minutes, seconds] = iso.slice(11, -1).split(':').map(Number);
  return instantOf(iso.slice(0, 10), hours! * 60 + minutes!, 0) + Math.round(seconds! * 1000);
}

const spanOf = ({ startTime, endTime }: Times): Span => ({
  start: instantOfIso(startTime),
  end: instantOfIso(endTime),
});

async function grantedTypes(accessType: 'read' | 'write'): Promise<string[]> {
  const granted = await load().getGrantedPermissions();
  return granted
    .filter((permission) => permission.accessType === accessType)
    .map(({ recordType }) => recordType);
}

async function readEveryPage<T extends HealthConnect.RecordType>(
  type: T,
  span: Span,
): Promise<HealthConnect.RecordResult<T>[]> {
  const { readRecords } = load();
  const timeRangeFilter = { operator: 'between', ...timesOf(span) } as const;
  const records: HealthConnect.RecordResult<T>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { timeRangeFilter, ...(pageToken ? { pageToken } : {}) });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

async function readSteps(span: Span): Promise<DatedValue[]> {
  const days = await load().aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: { operator: 'between', ...timesOf(span) },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A day without data comes back as 0 from no origin. Its start is wall-clock time.
  return days
    .filter(({ result }) => result.COUNT_TOTAL > 0 || result.dataOrigins.length > 0)
    .map(({ startTime, result }) => ({ date: startTime.slice(0, 10), value: result.COUNT_TOTAL }));
}

function asleepIn(session: HealthConnect.RecordResult<'SleepSession'>): Span[] {
  const stages = (session.stages ?? []).filter(({ stage }) => stage !== UNKNOWN_STAGE);
  return stages.length === 0
    ? [spanOf(session)]
    : stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)).map(spanOf);
}

function toNative(record: HealthRecord, version: number): HealthConnect.HealthConnectRecord {
  const metadata = { clientRecordId: record.id, clientRecordVersion: version, recordingMethod: MANUAL_ENTRY };
  if (record.kind === 'weight') {
    return {
      recordType: 'Weight',
      metadata,
      time: isoOf(record.start),
      weight: { value: record.kg, unit: 'kilograms' },
    };
  }
  const common = { metadata, ...timesOf(record) };
  if (record.kind === 'workout') {
    return {
      recordType: 'ExerciseSession',
      ...common,
      exerciseType: STRENGTH_TRAINING,
      title: record.name ?? undefined,
    };
  }
  const { kcal, protein, carbs, fat } = record;
  return {
    recordType: 'Nutrition',
    ...common,
    mealType: UNKNOWN_MEAL,
    ...(kcal !== null && { energy: { value: kcal, unit: 'kilocalories' } }),
    ...(protein !== null && { protein: { value: protein, unit: 'grams' } }),
    ...(carbs !== null && { totalCarbohydrate: { value: carbs, unit: 'grams' } }),
    ...(fat !== null && { totalFat: { value: fat, unit: 'grams' } }),
  };
}

export const health: HealthStore = {
  async isAvailable() {
    const { getSdkStatus, initialize } = load();
    return (await getSdkStatus()) === SDK_AVAILABLE && initialize();
  },

  async requestAccess(accessType) {
    // A choice of only some types is respected: the sheet returns only when none is allowed.
    if ((await grantedTypes(accessType)).length > 0) return true;
    await load().requestPermission(TYPES[accessType].map((recordType) => ({ accessType, recordType })));
    return (await grantedTypes(accessType)).length > 0;
  },

  async read(span) {
    const granted = await grantedTypes('read');
    const [steps, sessions, pulses] = await Promise.all([
      granted.includes('Steps') ? readSteps(span) : [],
      granted.includes('SleepSession') ? readEveryPage('SleepSession', span) : [],
      granted.includes('RestingHeartRate') ? readEveryPage('RestingHeartRate', span) : [],
    ]);
    return {
      steps,
      asleep: sessions.flatMap(asleepIn),
      restingPulse: pulses.map(({ time, beatsPerMinute }) => ({
        date: localDateOf(instantOfIso(time)),
        value: beatsPerMinute,
      })),
    };
  },

  async writableKinds() {
    const granted = await grantedTypes('write');
    return HEALTH_RECORD_KINDS.filter((kind) => granted.includes(WRITTEN[kind]));
  },

  async save(record, version) {
    await load().insertRecords([toNative(record, version)]);
  },

  remove: async (kind, id) => load().deleteRecordsByUuids(WRITTEN[kind], [], [id]),

  async openSettings() {
    const { getSdkStatus, openHealthConnectSettings } = load();
    return (await getSdkStatus()) === SDK_AVAILABLE ? openHealthConnectSettings() : openSystemSettings();
  },
};
