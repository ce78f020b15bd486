import type { Instant, LocalDate, TimeRange } from '@/src/types/core';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

const parts = (date: LocalDate): [number, number, number] => [
  Number(date.slice(0, 4)),
  Number(date.slice(5, 7)) - 1,
  Number(date.slice(8, 10)),
];

/** Days since 1970-01-01. Counting in UTC keeps clock changes out of day arithmetic. */
export const dayNumber = (date: LocalDate): number => Date.UTC(...parts(date)) / DAY_MS;

export const dateOfDayNumber = (day: number): LocalDate => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Minutes east of UTC in the device's zone at that instant. */
export const utcOffsetAt = (instant: Instant): number => 0 - new Date(instant).getTimezoneOffset();

/** The day an instant falls on: in the device's zone, or at a stored offset. */
export const localDateOf = (instant: Instant, utcOffsetMin: number = utcOffsetAt(instant)): LocalDate =>
  dateOfDayNumber(Math.floor((instant + utcOffsetMin * MINUTE_MS) / DAY_MS));

/** Wall-clock minutes since midnight: in the device's zone, or at a stored offset. */
export const minuteOfDay = (instant: Instant, utcOffsetMin: number = utcOffsetAt(instant)): number =>
  Math.floor(((instant + utcOffsetMin * MINUTE_MS) % DAY_MS) / MINUTE_MS);

/** The instant of a wall-clock time: in the device's zone, or at a stored offset. */
export function instantOf(date: LocalDate, minute: number, utcOffsetMin?: number): Instant {
  return utcOffsetMin === undefined
    ? new Date(...parts(date), 0, minute).getTime()
    : dayNumber(date) * DAY_MS + (minute - utcOffsetMin) * MINUTE_MS;
}

export const addDays = (date: LocalDate, days: number): LocalDate => dateOfDayNumber(dayNumber(date) + days);

export const daysBetween = (from: LocalDate, to: LocalDate): number => dayNumber(to) - dayNumber(from);

/** 0 is Monday, 6 is Sunday. */
export const weekdayOf = (date: LocalDate): number => (((dayNumber(date) + 3) % 7) + 7) % 7;

/** The Monday on or before the date. */
export const weekStartOf = (date: LocalDate): LocalDate => addDays(date, -weekdayOf(date));

/** True for a real calendar day; `2024-13-40` does not roll over. */
export const isLocalDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && dateOfDayNumber(dayNumber(text)) === text;

const RANGE_DAYS = { month: 30, quarter: 91, halfYear: 182, year: 365 };

/** The first day of a range that ends today. */
export const rangeStart = (range: TimeRange, today: LocalDate): LocalDate =>
  range === 'all' ? '1900-01-01' : addDays(today, 1 - RANGE_DAYS[range]);

/** The first day of the month that lies so many months from the date's own. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const [year, month] = parts(date);
  return dateOfDayNumber(Date.UTC(year, month + months, 1) / DAY_MS);
}
