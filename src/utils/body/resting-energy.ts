import type { LocalDate, Profile } from '@/src/types/core';

const SEX_CONSTANTS = { male: 5, female: -161, unstated: -78 };
/** Stands in for what the profile leaves out. */
export const ASSUMED_PROFILE = { age: 35, heightCm: 170, weightKg: 75 };
const ACTIVITY_FACTOR = 1.5;
const SPREAD_KCAL = { fullProfile: 400, partialProfile: 500 };

/** Mifflin-St Jeor at the age reached in the date's year. Without a weight, it takes the start weight. */
export function restingKcal(profile: Profile, date: LocalDate, weightKg: number | null = null): number {
  const age = profile.birthYear === null ? ASSUMED_PROFILE.age : Number(date.slice(0, 4)) - profile.birthYear;
  return (
    10 * (weightKg ?? profile.startWeightKg ?? ASSUMED_PROFILE.weightKg) +
    6.25 * (profile.heightCm ?? ASSUMED_PROFILE.heightCm) -
    5 * age +
    SEX_CONSTANTS[profile.sex ?? 'unstated']
  );
}

/** Maintenance by formula alone, before any logged day has corrected it. */
export function initialMaintenance(
  profile: Profile,
  date: LocalDate,
  weightKg: number | null = null,
): { estimateKcal: number; variance: number } {
  const isFull = profile.sex !== null && profile.birthYear !== null && profile.heightCm !== null;
  return {
    estimateKcal: restingKcal(profile, date, weightKg) * ACTIVITY_FACTOR,
    variance: SPREAD_KCAL[isFull ? 'fullProfile' : 'partialProfile'] ** 2,
  };
}
