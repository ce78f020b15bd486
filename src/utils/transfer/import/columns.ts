import type { MeasurementSite } from '@/constants/measurement-sites';
import type { Column, Columns, Table } from '@/src/types/imports';
import { splitUnit } from './units';
import { plainWords, vocabulary } from './words';

const columnNamed = vocabulary<Column>({
  start:
    'date, start_time, start, started at, start date, workout date, date time, datetime, timestamp, datum, fecha, data, 日期',
  clock: 'time of day, uhrzeit',
  end: 'end_time, end, ended at',
  utcOffset: 'utc_offset_min',
  duration: 'duration, workout duration, dauer, durée, 时长',
  workoutNumber: 'workout #, workout id',
  workout: "workout, workout name, title, routine, session, training, nom de l'entraînement, 锻炼名称",
  workoutNote: "workout notes, workout note, description, workout-notizen, notes d'entraînement, 锻炼备注",
  exercise:
    "exercise, exercise name, exercise_title, lift, movement, übung, name der übung, exercice, nom de l'exercice, ejercicio, 运动名称",
  category: 'category',
  tracking: 'tracking',
  superset: 'superset, superset_id',
  setOrder:
    'set, set order, set_index, set #, set no, satz, reihenfolge festlegen, ordre de la série, 设置顺序',
  setType: 'set_type, type, satztyp',
  setCount: 'sets, sätze',
  weight:
    'weight, load, bodyweight, body weight, kg, kgs, lb, lbs, gewicht, körpergewicht, poids, peso, 重量',
  weightUnit: 'unit, units, weight unit, einheit',
  reps: 'reps, rep, repetitions, wiederh., wiederholungen, wdh, repeticiones, 次',
  rpe: 'rpe',
  rir: 'rir',
  distance: 'distance, km, mi, miles, entfernung, distanz, 距离',
  distanceUnit: 'distance unit',
  seconds: 'seconds, duration_seconds, time, sekunden, secondes, 秒',
  rest: 'rest_sec',
  note: 'notes, note, exercise_notes, comment, comments, notizen, notiz, 备注',
  measure: 'measurement, measurement type',
  value: 'value',
  composition: 'fat_percent, body fat, body fat percentage, bmi, caloric intake',
});

const siteNamed = vocabulary<MeasurementSite>({
  neck: 'neck',
  shoulders: 'shoulder, shoulders',
  chest: 'chest',
  leftBicep: 'left bicep, left biceps, bicep left, upper arm left, left arm',
  rightBicep: 'right bicep, right biceps, bicep right, upper arm right, right arm',
  leftForearm: 'left forearm, forearm left',
  rightForearm: 'right forearm, forearm right',
  abdomen: 'abdomen, abs',
  waist: 'waist',
  hips: 'hips, hip',
  leftThigh: 'left thigh, thigh left',
  rightThigh: 'right thigh, thigh right',
  leftCalf: 'left calf, calf left',
  rightCalf: 'right calf, calf right',
});

const columnOf = (title: string): Column | undefined =>
  columnNamed(title) ?? columnNamed(splitUnit(title)[0]);

/** What a column title or a "Measurement" cell says was measured. */
export const measuredBy = (title: string): MeasurementSite | 'weight' | undefined =>
  columnOf(title) === 'weight' ? 'weight' : siteNamed(splitUnit(title)[0]);

/** The first column with a meaning has it. */
export function namedColumns(header: readonly string[]): Columns {
  const columns: Columns = {};
  header.forEach((title, index) => {
    const column = columnOf(title);
    if (column) columns[column] ??= index;
    if (column === 'start' && columns.start !== index) columns.clock ??= index;
  });
  return columns;
}

/** A date and a weight alone could be either, so beside unknown columns they need more to go by. */
function isBodyHeader(header: readonly string[], columns: Columns): boolean {
  if ((columns.reps ?? columns.setOrder ?? columns.setCount) !== undefined) return false;
  if (columns.measure !== undefined && columns.value !== undefined) return true;
  if (columns.composition !== undefined || header.some((title) => siteNamed(splitUnit(title)[0])))
    return true;
  return columns.weight !== undefined && header.filter((title) => title && !columnOf(title)).length === 0;
}

export function isKnownHeader(header: readonly string[]): boolean {
  const columns = namedColumns(header);
  if (columns.start === undefined) return false;
  if (columns.exercise === undefined) return isBodyHeader(header, columns);
  // Without this, the reps of a file that calls them something else would be dropped.
  return (
    columns.reps !== undefined &&
    (columns.weight !== undefined || header.every((title) => !title || columnOf(title)))
  );
}

const STRONG_ORDER = [
  'start',
  'workout',
  'duration',
  'exercise',
  'setOrder',
  'weight',
  'reps',
  'distance',
  'seconds',
  'note',
  'workoutNote',
  'rpe',
] as const;

/** Strong translates its headers, and keeps their order. */
const isTranslatedStrong = ({ header, rows }: Table): boolean =>
  header.length === STRONG_ORDER.length &&
  plainWords(header.at(-1)!) === 'rpe' &&
  /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/.test(rows[0]?.cells[0] ?? '');

/** A "Time" or "Duration" in every row belongs to the workout; one in some rows, to those sets. */
function settleTimes({ header, rows }: Table, columns: Columns): Columns {
  const { seconds, duration, ...others } = columns;
  const isAlwaysFilled = (index: number): boolean => rows.every(({ cells }) => cells[index]);
  if (seconds === undefined) {
    const isPerSet =
      duration !== undefined && !/workout/i.test(header[duration]!) && !isAlwaysFilled(duration);
    return isPerSet ? { ...others, seconds: duration } : columns;
  }
  const isClock =
    plainWords(header[seconds]!) === 'time' &&
    (columns.exercise === undefined || (columns.distance === undefined && isAlwaysFilled(seconds)));
  return isClock ? { ...others, duration, clock: seconds } : columns;
}

/** Null when the user has to point them out. */
export function detectColumns(table: Table): Columns | null {
  if (isKnownHeader(table.header)) return settleTimes(table, namedColumns(table.header));
  return isTranslatedStrong(table)
    ? Object.fromEntries(STRONG_ORDER.map((column, index) => [column, index]))
    : null;
}
