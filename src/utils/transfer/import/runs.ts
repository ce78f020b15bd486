import type { TableRow } from '@/src/types/imports';
import type { Cells } from './cells';

function continues(cells: Cells, previous: TableRow, row: TableRow): boolean {
  const [before, now] = [cells.start(previous), cells.start(row)];
  const isSameStart =
    before === now ||
    (before.start !== null &&
      before.start.date === now.start?.date &&
      before.start.second === now.start.second);
  return (
    isSameStart &&
    cells.text(previous, 'workout') === cells.text(row, 'workout') &&
    cells.text(previous, 'workoutNumber') === cells.text(row, 'workoutNumber')
  );
}

const isSameRow = (one: TableRow, other: TableRow): boolean =>
  one.cells.every((cell, index) => cell === (other.cells[index] ?? ''));

/** Strong writes some workouts several times back to back. Without set numbers, equal rows are just more sets. */
function splitCopies(cells: Cells, run: TableRow[]): TableRow[][] {
  if (!run.some((row) => /^\d/.test(cells.text(row, 'setOrder')))) return [run];
  for (let size = 1; size <= run.length / 2; size++) {
    if (
      run.length % size === 0 &&
      run.every((row, index) => index < size || isSameRow(row, run[index - size]!))
    ) {
      return Array.from({ length: run.length / size }, (_, copy) =>
        run.slice(copy * size, (copy + 1) * size),
      );
    }
  }
  return [run];
}

/** The rows of each workout: neighbours with the same start, name and number. */
export function workoutRuns(cells: Cells, rows: readonly TableRow[]): TableRow[][] {
  const runs: TableRow[][] = [];
  rows.forEach((row, index) => {
    if (index > 0 && continues(cells, rows[index - 1]!, row)) runs[runs.length - 1]!.push(row);
    else runs.push([row]);
  });
  return runs.flatMap((run) => splitCopies(cells, run));
}
