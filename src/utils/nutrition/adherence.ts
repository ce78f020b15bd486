import type { LocalDate } from '@/src/types/core';
import type { Adherence, DoseStatus, SupplementPlan } from '@/src/types/intake';
import { addDays } from '../local-day';
import { isDue } from './supplement-schedule';

export interface DoseRecord {
  timeline: SupplementPlan[];
  takenOn: ReadonlySet<LocalDate>;
  trainedOn: ReadonlySet<LocalDate>;
}

/** The days from `from` to `to` that had a dose, taken or scheduled. Days after today have none yet. */
export function doseStatuses(
  { timeline, takenOn, trainedOn }: DoseRecord,
  from: LocalDate,
  to: LocalDate,
  today: LocalDate,
): Record<LocalDate, DoseStatus> {
  const statuses: Record<LocalDate, DoseStatus> = {};
  for (let date = from; date <= to && date <= today; date = addDays(date, 1)) {
    const due = isDue(timeline, date, trainedOn.has(date));
    if (takenOn.has(date)) statuses[date] = due ? 'taken' : 'extra';
    else if (due) statuses[date] = date === today ? 'open' : 'missed';
  }
  return statuses;
}

/** Today's dose counts once it is taken, and an extra dose never makes up for a missed one. */
export function adherenceOf(statuses: Record<LocalDate, DoseStatus>): Adherence {
  const count = (wanted: DoseStatus): number =>
    Object.values(statuses).filter((status) => status === wanted).length;
  return { taken: count('taken'), scheduled: count('taken') + count('missed') };
}
