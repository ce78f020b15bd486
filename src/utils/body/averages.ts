import { sumBy } from '../collections';

/** Null for no values. */
export const mean = (values: readonly number[]): number | null =>
  values.length === 0 ? null : sumBy(values, (value) => value) / values.length;

/** Needs at least one value. */
export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}
