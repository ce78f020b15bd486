import type { Goal } from '@/src/types/body';
import type { Targets } from '@/src/types/diary';
import { macrosFor } from '../nutrition/macros';
import { hasReached } from './goal';
import { KCAL_PER_KG } from './maintenance-filter';

export const CHECK_IN_EVERY_DAYS = 7;
const FASTEST_LOSS_SHARE = 0.01;

interface Basis {
  estimateKcal: number;
  restingKcal: number;
  trendKg: number;
  goal: Goal | null;
}

/** The three kcal figures are whole, and add up to the target. */
export interface Proposal {
  maintenanceKcal: number;
  forGoalKcal: number;
  /** Added to stay at the resting estimate. */
  raisedKcal: number;
  restingKcal: number;
  trendKg: number;
  kgPerWeek: number;
  /** Why `kgPerWeek` is not a goal's own rate. */
  reason: 'noGoal' | 'reached' | 'capped' | null;
  targets: Targets;
}

function plannedRate({ goal, trendKg }: Basis): Pick<Proposal, 'kgPerWeek' | 'reason'> {
  if (!goal) return { kgPerWeek: 0, reason: 'noGoal' };
  if (hasReached(goal, trendKg)) return { kgPerWeek: 0, reason: 'reached' };
  const fastest = -FASTEST_LOSS_SHARE * trendKg;
  return goal.kgPerWeek < fastest
    ? { kgPerWeek: fastest, reason: 'capped' }
    : { kgPerWeek: goal.kgPerWeek, reason: null };
}

export function proposeTargets(basis: Basis): Proposal {
  const rate = plannedRate(basis);
  const daily = (rate.kgPerWeek * KCAL_PER_KG) / 7;
  const maintenanceKcal = Math.round(basis.estimateKcal);
  // Both limits round towards eating more.
  const forGoalKcal = rate.reason === 'capped' ? Math.ceil(daily) : Math.round(daily);
  const restingKcal = Math.ceil(basis.restingKcal);
  const kcal = Math.max(maintenanceKcal + forGoalKcal, restingKcal);
  return {
    ...rate,
    maintenanceKcal,
    forGoalKcal,
    raisedKcal: kcal - maintenanceKcal - forGoalKcal,
    restingKcal,
    trendKg: basis.trendKg,
    targets: macrosFor(kcal, basis.trendKg),
  };
}
