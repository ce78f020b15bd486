import type { LocalDate } from '@/src/types/core';
import type { Amount, MealSlot } from '@/src/types/diary';
import type { Meal } from '@/src/types/nutrition';
import { groupBy, sumBy } from '../collections';
import { daysBetween } from '../local-day';

/** One time that a food or recipe was eaten. */
export interface Use extends Amount, MealSlot {
  id: string;
}

export interface Habit {
  id: string;
  atThisMeal: boolean;
  /** The amount last eaten: at this meal, if ever. */
  last: Amount;
}

const HALF_LIFE_DAYS = 14;

/** What is eaten at this meal comes first, by how often and how lately. `uses` are newest first. */
export function rankHabits(uses: readonly Use[], meal: Meal): Habit[] {
  const weight = (date: LocalDate): number => 0.5 ** (daysBetween(date, uses[0]!.date) / HALF_LIFE_DAYS);
  return [...groupBy(uses, ({ id }) => id)]
    .map(([id, all]) => {
      const here = all.filter((use) => use.meal === meal);
      const counted = here.length > 0 ? here : all;
      return {
        id,
        atThisMeal: here.length > 0,
        last: counted[0]!,
        score: sumBy(counted, ({ date }) => weight(date)),
      };
    })
    .sort((a, b) => Number(b.atThisMeal) - Number(a.atThisMeal) || b.score - a.score);
}

/** The meal that is likely to be logged at a time of day. */
export function mealAt(minuteOfDay: number): Meal {
  const hour = minuteOfDay / 60;
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 22 ? 'dinner' : 'snack';
}
