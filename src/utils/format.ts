import type { LocalDate, WeightUnit } from '@/src/types/core';
import { DAY_MS, dayNumber, MINUTE_MS } from './local-day';
import { fromKg } from './units';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  locale: string;
  /** With thousands grouped and at most `decimals` decimals (default 0). */
  number(value: number, decimals?: number): string;
  /** As `number`, with a plus or minus sign. */
  signed(value: number, decimals?: number): string;
  /** For a text field: ungrouped, at most two decimals, empty for null. */
  editable(value: number | null): string;
  /** "82.5 kg" */
  weight(kg: number, unit: WeightUnit, decimals?: number): string;
  date(date: LocalDate, style?: DateStyle): string;
  /** A wall-clock time, from minutes since midnight. */
  time(minuteOfDay: number): string;
}

/** Building an Intl formatter costs far more than using one. */
function cached<K, V>(create: (key: K) => V): (key: K) => V {
  const made = new Map<K, V>();
  return (key) => {
    if (!made.has(key)) made.set(key, create(key));
    return made.get(key)!;
  };
}

export const formatterFor = cached((locale: string): Formatter => {
  const grouped = cached(
    (decimals: number) => new Intl.NumberFormat(locale, { maximumFractionDigits: decimals }),
  );
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 2, useGrouping: false });
  const dates = cached((style: DateStyle | 'time') => {
    const options: Intl.DateTimeFormatOptions =
      style === 'time' ? { hour: 'numeric', minute: '2-digit' } : DATE_STYLES[style];
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  });
  const number = (value: number, decimals = 0): string => grouped(decimals).format(value);
  return {
    locale,
    number,
    signed: (value, decimals) => {
      const size = number(Math.abs(value), decimals);
      return size === '0' ? size : `${value < 0 ? '−' : '+'}${size}`;
    },
    editable: (value) => (value === null ? '' : plain.format(value)),
    weight: (kg, unit, decimals = 2) => `${number(fromKg(kg, unit), decimals)}\u00a0${unit}`,
    date: (date, style = 'weekdayDayMonth') => dates(style).format(dayNumber(date) * DAY_MS),
    time: (minuteOfDay) => dates('time').format(minuteOfDay * MINUTE_MS),
  };
});

/** "1:05", or "1:02:05" from an hour on. */
export function formatClock(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const two = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${two(seconds % 60)}`
    : `${Math.floor(minutes / 60)}:${two(minutes % 60)}:${two(seconds % 60)}`;
}
