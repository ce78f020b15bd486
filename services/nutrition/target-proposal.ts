import type { Tx } from '@/src/db/client';
import type { LocalDate } from '@/src/types/core';
import type { Targets } from '@/src/types/diary';
import { FALLBACK_WEIGHT_KG, macrosFor } from '@/src/utils/nutrition/macros';
import { initialMaintenance } from '@/src/utils/body/resting-energy';
import { roundTo } from '@/src/utils/units';
import { readTrend } from '../body/weight-trend';
import { readSettings } from '../settings/settings';
import { readTargets } from './targets';

export interface TargetProposal {
  targets: Targets;
  /** No targets are in force, so these come from the profile. */
  suggested: boolean;
  bodyweightKg: number;
}

export async function proposeTargets(tx: Tx, today: LocalDate): Promise<TargetProposal> {
  const profile = await readSettings(tx);
  const current = await readTargets(tx, today);
  const trend = (await readTrend(tx, today, today)).at(-1);
  const bodyweightKg = trend?.trendKg ?? profile.startWeightKg ?? FALLBACK_WEIGHT_KG;
  const kcal = roundTo(initialMaintenance(profile, today, bodyweightKg).estimateKcal, -1);
  return { targets: current ?? macrosFor(kcal, bodyweightKg), suggested: !current, bodyweightKg };
}
