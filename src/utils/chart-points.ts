import type { LocalDate } from '@/src/types/core';
import { addDays, daysBetween } from './local-day';

/** More than a phone's chart can tell apart would only slow it. */
export const MAX_CHART_POINTS = 92;

/** The dates that a chart of the span can show, evenly spread, with both ends among them. */
export function chartDates(from: LocalDate, to: LocalDate): LocalDate[] {
  const days = daysBetween(from, to);
  const count = Math.min(days + 1, MAX_CHART_POINTS);
  return Array.from({ length: count }, (_, index) =>
    addDays(from, Math.round((index * days) / (count - 1 || 1))),
  );
}

/** At most `limit` points, evenly picked, with the first and the last among them. */
export function thinOut<T>(points: readonly T[], limit: number): T[] {
  if (points.length <= limit) return [...points];
  return Array.from(
    { length: limit },
    (_, index) => points[Math.round((index * (points.length - 1)) / (limit - 1))]!,
  );
}

/** Round axis values that enclose the data, from the lowest up. */
export function axisTicks(values: readonly number[]): number[] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  // The margin keeps dots off the edges, and a tiny difference from filling the chart.
  const margin = Math.max((most - least) * 0.04, Math.abs(most) * (most === least ? 0.02 : 0.002)) || 1;
  const [low, high] = [least >= 0 ? Math.max(0, least - margin) : least - margin, most + margin];
  const roughStep = (high - low) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= roughStep)!;
  const first = Math.floor(low / step);
  const count = Math.max(1, Math.ceil(high / step) - first);
  return Array.from({ length: count + 1 }, (_, index) => (first + index) * step);
}
