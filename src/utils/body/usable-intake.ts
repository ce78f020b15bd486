import type { FoodLog } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { dayNumber } from '../local-day';
import { median } from './averages';

/** A day is compared with the logged days this far either side of it. */
export const COMPARED_DAYS = 14;
const HALF_LOGGED_SHARE = 0.6;

export interface DayIntake {
  date: LocalDate;
  /** Null when nothing with calories is logged. */
  kcal: number | null;
  /** `open` is a day that is not over yet. */
  status: 'open' | 'empty' | 'logged' | 'halfLogged' | 'markedComplete' | 'markedIncomplete';
}

/** Returns a judge of days. The log must reach `COMPARED_DAYS` beyond those that it is asked about. */
export function intakeJudge({ totals, marks }: FoodLog, today: LocalDate): (date: LocalDate) => DayIntake {
  const kcalOn = new Map(totals.map(({ date, value }) => [dayNumber(date), value]));
  const yesterday = dayNumber(today) - 1;
  const usualAround = (day: number): number => {
    const logged: number[] = [];
    for (let other = day - COMPARED_DAYS; other <= Math.min(day + COMPARED_DAYS, yesterday); other++) {
      const kcal = kcalOn.get(other);
      if (kcal !== undefined) logged.push(kcal);
    }
    return median(logged);
  };
  return (date) => {
    const day = dayNumber(date);
    const kcal = kcalOn.get(day) ?? null;
    if (marks.has(date))
      return { date, kcal, status: marks.get(date) ? 'markedComplete' : 'markedIncomplete' };
    if (day > yesterday) return { date, kcal, status: 'open' };
    if (kcal === null) return { date, kcal, status: 'empty' };
    return { date, kcal, status: kcal < HALF_LOGGED_SHARE * usualAround(day) ? 'halfLogged' : 'logged' };
  };
}

/** Null for a day that is left out. An empty day that the user marked complete is a fast. */
export const usableKcal = ({ kcal, status }: DayIntake): number | null =>
  status === 'logged' || status === 'markedComplete' ? (kcal ?? 0) : null;
