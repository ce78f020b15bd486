import type { DatedValue } from '@/src/types/core';
import type { HealthReadings, Span } from '@/src/types/health';
import type { VitalKind } from '@/src/types/readings';
import { groupBy, sumBy } from '../collections';
import { HOUR_MS, localDateOf, MINUTE_MS } from '../local-day';

/** Waking for up to this long does not start another sleep. */
const LONGEST_WAKING_MS = 3 * HOUR_MS;

/** Minutes asleep in each sleep, on the day that it ended. Overlaps count once. */
function sleepsOf(asleep: Span[]): DatedValue[] {
  const sleeps: { end: number; ms: number }[] = [];
  for (const { start, end } of [...asleep].sort((a, b) => a.start - b.start)) {
    const last = sleeps.at(-1);
    if (!last || start - last.end > LONGEST_WAKING_MS) {
      sleeps.push({ end, ms: end - start });
    } else if (end > last.end) {
      last.ms += end - Math.max(start, last.end);
      last.end = end;
    }
  }
  return sleeps.map(({ end, ms }) => ({ date: localDateOf(end), value: ms / MINUTE_MS }));
}

const total = (values: DatedValue[]): number => sumBy(values, ({ value }) => value);
const mean = (values: DatedValue[]): number => total(values) / values.length;

type DailyVital = DatedValue & { kind: VitalKind };

const perDay = (kind: VitalKind, values: DatedValue[], combine: typeof total): DailyVital[] =>
  [...groupBy(values, ({ date }) => date)].map(([date, ofDay]) => ({
    kind,
    date,
    value: Math.round(combine(ofDay)),
  }));

/** One whole number for each day and kind that has data. */
export const dailyVitals = ({ steps, asleep, restingPulse }: HealthReadings): DailyVital[] => [
  ...perDay('steps', steps, total),
  ...perDay('sleepMin', sleepsOf(asleep), total),
  ...perDay('restingPulse', restingPulse, mean),
];
