import { unparse } from 'papaparse';
import { guardFormula } from '../formula-guard';

export type CsvRow = Record<string, string | number | null>;

/** The first row's keys are the header. The byte order mark makes spreadsheets read it as UTF-8. */
export function csvOf(rows: readonly CsvRow[]): string {
  const cells = rows.map((row) =>
    Object.values(row).map((cell) => (typeof cell === 'string' ? guardFormula(cell) : cell)),
  );
  // Text with a semicolon or tab is quoted too, for spreadsheets that split on those.
  const quotes = (cell: unknown): boolean => typeof cell === 'string' && /[;\t]/.test(cell);
  return `\uFEFF${unparse([Object.keys(rows[0] ?? {}), ...cells], { quotes })}\r\n`;
}
