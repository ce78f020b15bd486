import { REST_LIMITS_SEC } from '@/constants/limits';
import type {
  Column,
  Dated,
  Draft,
  DraftLift,
  DraftWorkout,
  TableRow,
  UnreadCell,
} from '@/src/types/imports';
import { TRACKING_KINDS } from '@/src/types/training';
import { unique } from '../../collections';
import { tidySupersets } from '../../training/supersets';
import type { Cells } from './cells';
import { placeInTime } from './dates';
import { workoutRuns } from './runs';
import { readSet, rowKindNamed, type RowKind } from './set-rows';

const MAX_UTC_OFFSET_MIN = 18 * 60;

interface SortedRow {
  row: TableRow;
  kind: RowKind;
  /** The set's number within its exercise, or NaN. */
  order: number;
}

/** Notes repeat on every row in some formats. Other apps write a line break as the two characters `\n`. */
function joinNotes(cells: Cells, notes: readonly string[]): string | null {
  const text = unique(notes).filter(Boolean).join('\n');
  return (cells.columns.tracking === undefined ? text.replace(/\\n/g, '\n').trim() : text) || null;
}

/** Null for a row that is neither a set, a rest nor a note. */
function sortRow(cells: Cells, row: TableRow): SortedRow | null {
  if (!cells.text(row, 'exercise')) return null;
  const orderText = cells.text(row, 'setOrder');
  const order = cells.number(orderText, true);
  const isWord = Number.isNaN(order);
  const typeText = cells.text(row, 'setType');
  const kind =
    (isWord ? rowKindNamed(orderText) : undefined) ?? (typeText ? rowKindNamed(typeText) : undefined);
  if (kind || !isWord) return { row, kind: kind ?? 'working', order: order ?? NaN };
  // Strong translates its rest and note rows, so an unknown word is a set only if something was lifted.
  const has = (column: Column): boolean => /[1-9]/.test(cells.text(row, column));
  if (has('weight') || has('reps') || has('distance')) return { row, kind: 'working', order: NaN };
  return cells.text(row, 'note') ? { row, kind: 'note', order: NaN } : null;
}

/** An exercise's entry ends where the name changes or the numbering starts again. */
function splitEntries(cells: Cells, rows: readonly SortedRow[]): SortedRow[][] {
  const entries: SortedRow[][] = [];
  let [name, lastOrder] = ['', NaN];
  for (const sorted of rows) {
    const rowName = cells.text(sorted.row, 'exercise');
    if (rowName !== name || sorted.order <= lastOrder) {
      entries.push([]);
      [name, lastOrder] = [rowName, NaN];
    }
    entries[entries.length - 1]!.push(sorted);
    // Some logs number their warm-ups apart from the sets that follow.
    const numbersApart = sorted.kind === 'warmup' && cells.columns.tracking === undefined;
    if (!Number.isNaN(sorted.order) && !numbersApart) lastOrder = sorted.order;
  }
  return entries;
}

function readLift(
  cells: Cells,
  entry: readonly SortedRow[],
  supersets: string[],
  unread: UnreadCell[],
): DraftLift {
  const first = entry[0]!.row;
  const notes = entry.map(({ row }) => cells.text(row, 'note'));
  const sets = entry.flatMap(({ row, kind }) => {
    if (kind === 'rest' || kind === 'note') return [];
    const read = readSet(cells, row, kind);
    for (const cell of read.unread) {
      unread.push(cell);
      notes.push(`${cell.column}: ${cell.text}`);
    }
    return new Array<typeof read.set>(read.count).fill(read.set);
  });
  const restRow = entry.find(({ kind }) => kind === 'rest')?.row;
  const restSec = restRow ? cells.span(restRow, 'seconds', 'sec') || null : cells.span(first, 'rest', 'sec');
  const superset = cells.text(first, 'superset');
  if (superset && !supersets.includes(superset)) supersets.push(superset);
  return {
    name: cells.text(first, 'exercise'),
    tracking: TRACKING_KINDS.find((kind) => kind === cells.text(first, 'tracking')),
    note: joinNotes(cells, notes),
    targetSets: null,
    targetReps: null,
    restSec: restSec !== null && restSec <= REST_LIMITS_SEC.max ? restSec : null,
    supersetGroup: superset ? supersets.indexOf(superset) : null,
    sets,
  };
}

function startOf(cells: Cells, row: TableRow): Dated {
  const dated = cells.start(row);
  const utcOffsetMin = cells.number(cells.text(row, 'utcOffset'), true);
  const hasOffset =
    utcOffsetMin !== null && Number.isInteger(utcOffsetMin) && Math.abs(utcOffsetMin) <= MAX_UTC_OFFSET_MIN;
  return dated.start && hasOffset ? { ...dated, start: { ...dated.start, utcOffsetMin } } : dated;
}

function durationOf(cells: Cells, row: TableRow, { start }: Dated): number | null {
  const endText = cells.text(row, 'end');
  const end =
    start && endText && (cells.dated(endText).start ?? cells.dated(`${start.date} ${endText}`).start);
  const seconds = end
    ? (placeInTime(end).startedAt - placeInTime(start).startedAt) / 1000
    : cells.span(row, 'duration', 'min');
  return seconds !== null && seconds >= 0 && Number.isSafeInteger(Math.round(seconds * 1000))
    ? seconds
    : null;
}

export function readWorkoutRows(cells: Cells): Draft {
  const sorted = new Map(cells.table.rows.map((row) => [row, sortRow(cells, row)]));
  const used = cells.table.rows.filter((row) => sorted.get(row));
  const items = workoutRuns(cells, used).map((run): DraftWorkout => {
    const first = run[0]!;
    const dated = startOf(cells, first);
    const [supersets, unread]: [string[], UnreadCell[]] = [[], []];
    const entries = splitEntries(
      cells,
      run.map((row) => sorted.get(row)!),
    );
    return {
      kind: 'workout',
      ...dated,
      name: cells.text(first, 'workout') || null,
      note: joinNotes(
        cells,
        run.map((row) => cells.text(row, 'workoutNote')),
      ),
      durationSec: durationOf(cells, first, dated),
      lifts: tidySupersets(entries.map((entry) => readLift(cells, entry, supersets, unread))),
      unread,
    };
  });
  const skippedRows = cells.table.rows.filter((row) => !sorted.get(row)).map(({ number }) => number);
  return { kind: 'workouts', items, questions: cells.questions, skippedRows, skippedMeasures: [] };
}
