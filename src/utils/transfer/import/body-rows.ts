import { BODYWEIGHT_LIMITS_KG } from '@/constants/limits';
import type { Draft, DraftReading, TableRow } from '@/src/types/imports';
import type { Cells } from './cells';
import { measuredBy } from './columns';
import { splitUnit } from './units';

const GIRTH_LIMITS_CM = { min: 5, max: 300 };

interface Measure {
  title: string;
  site: DraftReading['site'] | undefined;
  index: number;
}

/** A row names its one measure, or else each column that is left is one. */
function measureFinder(cells: Cells): (row: TableRow) => Measure[] {
  const { start, clock, weightUnit, note, weight, measure, value } = cells.columns;
  if (measure !== undefined && value !== undefined) {
    return (row) => {
      const title = cells.text(row, 'measure');
      return [{ title, site: measuredBy(title), index: value }];
    };
  }
  const measures = cells.table.header.flatMap((title, index): Measure[] => {
    const site = index === weight ? 'weight' : measuredBy(title);
    const isOtherWeight = site === 'weight' && index !== weight;
    return isOtherWeight || [start, clock, weightUnit, note].includes(index) ? [] : [{ title, site, index }];
  });
  return () => measures;
}

export function readBodyRows(cells: Cells): Draft {
  const measuresOf = measureFinder(cells);
  const items: DraftReading[] = [];
  const [skippedRows, skippedMeasures] = [new Set<number>(), new Set<string>()];
  for (const row of cells.table.rows) {
    for (const { title, site, index } of measuresOf(row)) {
      const text = row.cells[index];
      if (!text) continue;
      if (!site) {
        skippedMeasures.add(title);
        continue;
      }
      const isWeight = site === 'weight';
      const unit = splitUnit(title)[1] ?? cells.unit(row, 'weightUnit', index);
      const value = cells.amount(text, isWeight ? 'weightUnit' : 'girthUnit', unit);
      if (value === null) continue;
      const { min, max } = isWeight ? BODYWEIGHT_LIMITS_KG : GIRTH_LIMITS_CM;
      if (value >= min && value <= max) items.push({ kind: 'reading', ...cells.start(row), site, value });
      else skippedRows.add(row.number);
    }
  }
  return {
    kind: 'body',
    items,
    questions: cells.questions,
    skippedRows: [...skippedRows],
    skippedMeasures: [...skippedMeasures],
  };
}
