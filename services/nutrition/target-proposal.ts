import type { Tx } from '@/src/db/client';
import type { LocalDate } from '@/src/types/core';
import type { Targets } from '@/src/types/diary';
import { macrosFor } from '@/src/utils/nutrition/macros';
import { ASSUMED_PROFILE, initialMaintenance } from '@/src/utils/body/resting-energy';
import { roundTo } from '@/src/utils/units';
import { readTrend } from '../body/weight-trend';
import { readSettings } from '../settings/settings';
import { readTargets } from './targets';

export interface TargetProposal {
  targets: Targets;
  /** No targets are in force, so these come from the profile. */
  suggested: boolean;
  bodyweightKg: number;
  /** Neither a weigh-in nor the profile gives a bodyweight. */
  weightAssumed: boolean;
}

export async function proposeTargets(tx: Tx, today: LocalDate): Promise<TargetProposal> {
  const profile = await readSettings(tx);
  const current = await readTargets(tx, today);
  const trend = (await readTrend(tx, today, today)).at(-1);
  const knownKg = trend?.trendKg ?? profile.startWeightKg;
  const bodyweightKg = knownKg ?? ASSUMED_PROFILE.weightKg;
  const kcal = roundTo(initialMaintenance(profile, today, bodyweightKg).estimateKcal, -1);
  return {
    targets: current ?? macrosFor(kcal, bodyweightKg),
    suggested: !current,
    bodyweightKg,
    weightAssumed: knownKg === null,
  };
}
