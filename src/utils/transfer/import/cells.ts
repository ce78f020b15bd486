import type { Answers, Column, Columns, Dated, Questions, Table, TableRow } from '@/src/types/imports';
import { unique } from '../../collections';
import { numberReadings } from '../../parse-number';
import { readMoment, readSpan, settleDayOrder } from './dates';
import { splitUnit, STORED_AMOUNTS, unitNamed, type FileUnit } from './units';

/** Null for an empty cell, and NaN for one that cannot be read. */
export type Amount = number | null;

const PLAIN_WHOLE = /^\d+(\.0)?$/;
const NO_VALUE = /^([-–—]*|n\/?a|null|none|bw|body ?weight)$/i;
const HAS_DECIMALS = /^-?\d+([.,])(\d{1,2}|\d{4,})$/;

function decimalMarkOf({ rows, separator }: Table, dateAt?: number): Answers['decimalMark'] {
  const marks = new Set<string | undefined>();
  for (const { cells } of rows)
    cells.forEach((cell, at) => at !== dateAt && marks.add(HAS_DECIMALS.exec(cell)?.[1]));
  if (marks.has('.') !== marks.has(',')) return marks.has('.') ? 'point' : 'comma';
  return separator === ',' && !marks.has(',') ? 'point' : undefined;
}

/** Reads a table's cells as dates and amounts, and collects what the file leaves open on the way. */
export class Cells {
  readonly questions: Questions = {};
  private readonly starts = new Map<string, Dated>();
  private readonly titleUnits: (FileUnit | undefined)[];
  private readonly dayOrder: Answers['dayOrder'];
  private decimals?: { mark: Answers['decimalMark'] };

  constructor(
    readonly table: Table,
    readonly columns: Columns,
    private readonly answers: Answers,
  ) {
    this.titleUnits = table.header.map((title) => splitUnit(title)[1]);
    const { order, unclear } = settleDayOrder(unique(table.rows.map((row) => this.text(row, 'start'))));
    if (unclear) this.questions.dayOrder = unclear;
    this.dayOrder = order ?? answers.dayOrder;
  }

  text({ cells }: TableRow, column: Column): string {
    const index = this.columns[column];
    return index === undefined ? '' : (cells[index] ?? '');
  }

  dated(text: string): Dated {
    if (!this.starts.has(text))
      this.starts.set(text, { start: readMoment(text, this.dayOrder), startText: text });
    return this.starts.get(text)!;
  }

  start(row: TableRow): Dated {
    const [day, clock] = [this.text(row, 'start'), this.text(row, 'clock')];
    return this.dated(clock && !day.includes(':') ? `${day} ${clock}` : day);
  }

  /** "1,250" is told apart by the file's other numbers, by having to be whole, or by asking. */
  number(text: string, isWhole = false): Amount {
    if (text === '') return null;
    if (PLAIN_WHOLE.test(text)) return Number(text);
    // Normalising is slow on Hermes, and only full-width digits need it.
    const [decimal, grouped] = numberReadings(/[^ -~]/.test(text) ? text.normalize('NFKC') : text);
    if (decimal === undefined) return NO_VALUE.test(text) ? null : NaN;
    if (grouped === undefined) return decimal;
    if (isWhole) return Number.isInteger(decimal) ? decimal : grouped;
    this.decimals ??= { mark: decimalMarkOf(this.table, this.columns.start) };
    if (!this.decimals.mark) this.questions.decimalMark ??= text;
    const mark = this.decimals.mark ?? this.answers.decimalMark ?? 'point';
    return text.includes(mark === 'point' ? '.' : ',') ? decimal : grouped;
  }

  /** The unit in a cell of its own, or else in a column's title. */
  unit(row: TableRow, unitColumn: Column, index: number | undefined): FileUnit | undefined {
    return (
      unitNamed(this.text(row, unitColumn)) ?? (index === undefined ? undefined : this.titleUnits[index])
    );
  }

  /** In kg, m or cm. A unit after the number wins over the given one, and without either the user is asked. */
  amount(text: string, kind: keyof typeof STORED_AMOUNTS, given: FileUnit | undefined): Amount {
    if (text === '') return null;
    const [digits, own] = splitUnit(text);
    const value = this.number(digits);
    if (!value) return value;
    const unit = own ?? given;
    const factors: Partial<Record<FileUnit, number>> = STORED_AMOUNTS[kind];
    if (unit) return value * (factors[unit] ?? NaN);
    this.questions[kind] ??= text;
    const answer = this.answers[kind];
    return answer ? value * factors[answer]! : value;
  }

  /** Whole seconds. A bare number is in the unit of the column's title, or else in `bareUnit`. */
  span(row: TableRow, column: Column, bareUnit: 'sec' | 'min'): Amount {
    const text = this.text(row, column);
    const value = this.number(text);
    if (value === null) return null;
    if (Number.isNaN(value)) return readSpan(text) ?? NaN;
    const unit = this.titleUnits[this.columns[column]!] ?? bareUnit;
    return value < 0 ? NaN : Math.round(unit === 'min' ? value * 60 : value);
  }
}
