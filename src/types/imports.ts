import type { MeasurementSite } from '@/constants/measurement-sites';
import type { Instant, LocalDate, WeightUnit } from './core';
import type { ExerciseFacts } from './exercise-catalog';
import type { Exercise, Lift, Tracking, WorkoutSet } from './training';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  separator: string;
  header: string[];
  rows: TableRow[];
}

/** The columns that the user can point out in a file with unknown headers. */
export const CHOSEN_COLUMNS = [
  'start',
  'exercise',
  'weight',
  'reps',
  'weightUnit',
  'workout',
  'clock',
  'setOrder',
  'setCount',
  'setType',
  'rpe',
  'rir',
  'seconds',
  'distance',
  'note',
] as const;

export type Column =
  | (typeof CHOSEN_COLUMNS)[number]
  | 'end'
  | 'utcOffset'
  | 'duration'
  | 'workoutNumber'
  | 'workoutNote'
  | 'superset'
  | 'rest'
  | 'tracking'
  | 'category'
  | 'distanceUnit'
  | 'measure'
  | 'value'
  | 'composition';

/** Where in a row each column is. */
export type Columns = Partial<Record<Column, number>>;

/** What a file may leave open, and the user then settles. */
export interface Answers {
  weightUnit?: WeightUnit;
  distanceUnit?: 'km' | 'mi';
  girthUnit?: 'cm' | 'in';
  dayOrder?: 'dayFirst' | 'monthFirst';
  decimalMark?: 'point' | 'comma';
}

/** For each open point, a value from the file that depends on it. */
export type Questions = Partial<Record<keyof Answers, string>>;

/** A time as the file has it. */
export interface Moment {
  date: LocalDate;
  /** Since midnight; null when the file gives the day only. */
  second: number | null;
  /** Minutes east of UTC; null means the device's zone. */
  utcOffsetMin: number | null;
}

export interface Dated {
  /** Null when invalid. */
  start: Moment | null;
  startText: string;
}

export interface DraftSet extends Omit<WorkoutSet, 'id' | 'done' | 'completedAt'> {
  done?: boolean;
  completedAt?: Instant | null;
}

export interface DraftLift extends Omit<Lift, 'id' | 'exerciseId' | 'sets'> {
  name: string;
  /** The app's own exports say how the exercise is tracked, and its JSON says the rest too. */
  tracking?: Tracking;
  original?: ExerciseFacts & Pick<Exercise, 'id' | 'source'>;
  sets: DraftSet[];
}

export interface UnreadCell {
  row: number;
  column: string;
  text: string;
}

export interface DraftWorkout extends Dated {
  kind: 'workout';
  name: string | null;
  note: string | null;
  durationSec: number | null;
  lifts: DraftLift[];
  unread: UnreadCell[];
}

export interface DraftReading extends Dated {
  kind: 'reading';
  site: MeasurementSite | 'weight';
  /** In kg or cm. */
  value: number;
}

export type DraftItem = DraftWorkout | DraftReading;

/** What a file holds, in file order. Nothing of it is stored yet. */
export interface Draft {
  kind: 'workouts' | 'body';
  items: DraftItem[];
  questions: Questions;
  /** Rows with values that could not be used. */
  skippedRows: number[];
  /** Body measures that the app does not keep, by the file's name for them. */
  skippedMeasures: string[];
}

export type ImportSource = { fileName: string } & (
  | { kind: 'table'; table: Table; columns: Columns | null }
  | { kind: 'json'; draft: Draft }
  | { kind: 'shared' }
);

export type KnownExercise = Pick<Exercise, 'id' | 'name' | 'nameDe' | 'tracking' | 'source'>;

/** What a draft is compared with. */
export interface StoredLog {
  exercises: KnownExercise[];
  /** Exercise ids by `liftKey`. */
  mappings: [string, string][];
  workouts: { startedAt: Instant; exerciseIds: string[] }[];
  readings: { date: LocalDate; site: string; value: number }[];
}

export interface NameMatch {
  key: string;
  name: string;
  sets: number;
  /** Null when it will become a custom exercise. */
  exercise: KnownExercise | null;
  /** The user chose it for this import. */
  chosen: boolean;
}

export interface ReviewedItem {
  index: number;
  item: DraftItem;
  /** The index of the earlier item that it repeats, or `stored`. */
  duplicateOf: number | 'stored' | null;
}

export interface ImportPlan {
  fileName: string;
  items: DraftItem[];
  matches: NameMatch[];
}

export interface ImportRecord {
  id: string;
  fileName: string;
  importedAt: Instant;
  added: Record<'workouts' | 'sets' | 'exercises' | 'weighIns' | 'measurements', number>;
}

export interface ImportResult extends ImportRecord {
  skipped: Record<'duplicates' | 'invalidDates' | 'unticked' | 'rows', number>;
}

export type ImportCounts = Partial<ImportResult['added'] & ImportResult['skipped']>;
