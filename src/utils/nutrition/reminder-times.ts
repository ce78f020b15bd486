import type { LocalDate } from '@/src/types/core';
import type { IntakeEntry, Reminder, SupplementPlan } from '@/src/types/intake';
import { groupBy } from '../collections';
import { addDays } from '../local-day';
import { checklistOn, isOutstanding } from './supplement-schedule';

const DAYS_AHEAD = 28;

/** iOS keeps 64 pending notifications, and the rest timer needs room. */
export const MAX_REMINDERS = 56;

/** From today on, soonest first. Doses that share a time share a reminder. */
export function upcomingReminders(
  today: LocalDate,
  plans: readonly SupplementPlan[],
  entries: readonly IntakeEntry[],
  trainedOn: ReadonlySet<LocalDate>,
): Reminder[] {
  return Array.from({ length: DAYS_AHEAD }, (_, days) => addDays(today, days))
    .flatMap((date) => {
      const dayEntries = entries.filter((entry) => entry.date === date);
      const open = checklistOn(date, plans, dayEntries, trainedOn.has(date)).filter(isOutstanding);
      const byMinute = groupBy(
        open.map(({ plan }) => plan),
        (plan) => plan.minute,
      );
      return [...byMinute].map(([minute, due]) => ({ date, minute, plans: due }));
    })
    .slice(0, MAX_REMINDERS);
}
