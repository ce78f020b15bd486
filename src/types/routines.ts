import type { Instant, LocalDate } from './core';
import type { Exercise, Routine } from './training';

/** A named, ordered list of routines. At most one is active. */
export interface Plan {
  id: string;
  name: string;
  active: boolean;
  createdAt: Instant;
  routineIds: string[];
}

export type RoutineDraft = Pick<Routine, 'name' | 'note' | 'items'>;
export type PlanDraft = Pick<Plan, 'name' | 'active' | 'routineIds'>;

export interface LastDone {
  startedAt: Instant;
  date: LocalDate;
}

/** Everything that the user has planned. */
export interface Programme {
  routines: Routine[];
  plans: Plan[];
  /** Those that the routines name. */
  exercises: Record<string, Exercise>;
  /** Each routine's latest finished workout. */
  lastDone: Record<string, LastDone>;
}
