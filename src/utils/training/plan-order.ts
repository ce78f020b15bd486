import type { Plan, Programme } from '@/src/types/routines';
import type { Routine } from '@/src/types/training';

/** The plan's routines, starting with the one after the latest that was done. */
export function upcomingRoutineIds({ routineIds }: Plan, lastDone: Programme['lastDone']): string[] {
  const times = routineIds.map((id) => lastDone[id]?.startedAt ?? -Infinity);
  const latest = Math.max(...times);
  const next = latest === -Infinity ? 0 : times.indexOf(latest) + 1;
  return [...routineIds.slice(next), ...routineIds.slice(0, next)];
}

export interface Lineup {
  /** Null without an active plan that holds a routine. */
  next: { plan: Plan; routine: Routine } | null;
  /** The rest of the plan in its order, then the routines outside it. */
  others: Routine[];
}

export function lineupOf({ routines, plans, lastDone }: Programme): Lineup {
  const plan = plans.find(({ active }) => active);
  const upcoming = plan ? upcomingRoutineIds(plan, lastDone) : [];
  const [routine, ...later] = upcoming.flatMap((id) => routines.filter((candidate) => candidate.id === id));
  return {
    next: plan && routine ? { plan, routine } : null,
    others: [...later, ...routines.filter(({ id }) => !upcoming.includes(id))],
  };
}
