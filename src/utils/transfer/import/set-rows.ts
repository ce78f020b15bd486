import { setLimits } from '@/constants/limits';
import type { NumberRange } from '@/src/types/core';
import type { Column, DraftSet, TableRow, UnreadCell } from '@/src/types/imports';
import type { SetType } from '@/src/types/training';
import type { Amount, Cells } from './cells';
import { vocabulary } from './words';

export type RowKind = SetType | 'rest' | 'note';

export const rowKindNamed = vocabulary<RowKind>({
  working: 'working, work, normal, standard, regular',
  warmup: 'w, warmup, warm up, aufwärmen, aufwärmsatz',
  failure: 'f, failure, fail, to failure',
  drop: 'd, drop, dropset, drop set, dropsatz',
  rest: 'rest timer, ruhezeit',
  note: 'note, notiz',
});

const SET_COUNT = { min: 1, max: 50, step: 1 };
const ANY_WHOLE = { min: -Infinity, max: Infinity, step: 1 };

const fitting = (value: Amount, { min, max, step = 1 }: NumberRange): Amount =>
  value === null || (value >= min && value <= max && Number.isSafeInteger(value / step)) ? value : NaN;

/** A row's set, how often it was done, and the cells that could not be read and so are left empty. */
export function readSet(
  cells: Cells,
  row: TableRow,
  type: SetType,
): { set: DraftSet; count: number; unread: UnreadCell[] } {
  const { columns, table } = cells;
  const unread: UnreadCell[] = [];
  const kept = (column: Column, value: Amount): number | null => {
    if (value === null || Number.isFinite(value)) return value;
    unread.push({ row: row.number, column: table.header[columns[column]!]!, text: cells.text(row, column) });
    return null;
  };
  const counted = (column: Column, range: NumberRange): number | null => {
    const value = cells.number(cells.text(row, column), range.step === 1);
    return value === 0 && range.min > 0 ? null : kept(column, fitting(value, range));
  };
  const measured = (column: 'weight' | 'distance', kind: 'weightUnit' | 'distanceUnit'): number | null =>
    kept(column, cells.amount(cells.text(row, column), kind, cells.unit(row, kind, columns[column])));

  const rpe = counted('rpe', setLimits.rpe);
  const set = {
    type,
    weightKg: measured('weight', 'weightUnit'),
    assistanceKg: null,
    // Reps beyond the limit are kept, and flagged in the preview.
    reps: counted('reps', ANY_WHOLE),
    durationSec: kept('seconds', cells.span(row, 'seconds', 'sec')) || null,
    distanceM: measured('distance', 'distanceUnit') || null,
    rpe,
    rir: rpe === null ? counted('rir', setLimits.rir) : null,
  };
  // Beside a set's own number, "Sets" is the exercise's total.
  const count = columns.setOrder === undefined ? (counted('setCount', SET_COUNT) ?? 1) : 1;
  return { set, count, unread };
}
