import { parse } from 'papaparse';
import type { Table, TableRow } from '@/src/types/imports';
import { UserError } from '../../messages';
import { numberReadings } from '../../parse-number';
import { unguardFormula } from '../formula-guard';
import { isKnownHeader, namedColumns } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down, and how far into the text, a header is looked for. */
const HEAD = { rows: 30, characters: 20_000 };

const tidy = (cells: string[]): string[] => cells.map((cell) => unguardFormula(cell.trim()));
const filledIn = (cells: readonly string[]): number => cells.filter(Boolean).length;

/** The first row that is a known header under some separator, or else the first of the widest rows. */
function findHeader(text: string): { separator: string; index: number; header: string[] } {
  const head = text.slice(0, HEAD.characters);
  const candidates = SEPARATORS.flatMap((separator) =>
    parse<string[]>(head, { delimiter: separator, newline: '\n', preview: HEAD.rows }).data.map(
      (cells, index) => ({ separator, index, header: tidy(cells) }),
    ),
  );
  const widest = Math.max(0, ...candidates.map(({ header }) => filledIn(header)));
  if (widest < 2) throw new UserError(text.trim() ? 'imports.refusal.notATable' : 'imports.refusal.empty');
  return (
    candidates.find(({ header }) => isKnownHeader(header)) ??
    candidates.find(({ header }) => filledIn(header) === widest)!
  );
}

/** FitNotes does not quote a comma in an exercise's name, which pushes its category into the weight. */
function rejoinName(cells: string[], width: number, nameAt: number): string[] {
  const weight = cells[nameAt + 2] ?? '';
  if (weight === '' || numberReadings(weight).length > 0) return cells;
  const end = nameAt + 1 + cells.length - width;
  return [...cells.slice(0, nameAt), cells.slice(nameAt, end).join(','), ...cells.slice(end)];
}

/** Leaves out titles, blank rows and repeats of the header. */
export function readTable(source: string): Table {
  const text = source.replace(/\r\n?/g, '\n');
  const { separator, index: headerIndex, header } = findHeader(text);
  const { data, errors } = parse<string[]>(text, { delimiter: separator, newline: '\n' });
  // A stray quote within a cell does no harm. One that swallows a line break may hide whole rows.
  const broken = errors.find(
    ({ code, row }) => code === 'MissingQuotes' || data[row!]?.some((cell) => cell.includes('\n')),
  );
  if (broken) throw new UserError('imports.refusal.openQuote', { row: broken.row! + 1 });

  const { exercise, category } = namedColumns(header);
  const isFitNotes = exercise !== undefined && category === exercise + 1;
  const rows: TableRow[] = [];
  for (let index = headerIndex + 1; index < data.length; index++) {
    const raw = data[index]!;
    const cells = tidy(
      isFitNotes && raw.length > header.length ? rejoinName(raw, header.length, exercise) : raw,
    );
    if (!cells.some(Boolean) || header.every((title, at) => title === cells[at])) continue;
    if (cells.slice(header.length).some(Boolean)) {
      throw new UserError('imports.refusal.extraCells', { row: index + 1, separator });
    }
    rows.push({ number: index + 1, cells });
  }
  if (rows.length === 0) throw new UserError('imports.refusal.empty');
  return { separator, header, rows };
}
