export const NAME_MAX_LENGTH = 200;
export const NOTE_MAX_LENGTH = 10_000;

export const setLimits = {
  weightKg: { min: 0, max: 1000 },
  reps: { min: 0, max: 999, step: 1 },
  rpe: { min: 1, max: 10, step: 0.5 },
  rir: { min: 0, max: 10, step: 1 },
  durationSec: { min: 0, max: 86_400, step: 1 },
  distanceM: { min: 0, max: 1_000_000 },
} as const;

export const BODYWEIGHT_LIMITS_KG = { min: 20, max: 500 } as const;
export const HEIGHT_LIMITS_CM = { min: 90, max: 260 } as const;
export const REST_LIMITS_SEC = { min: 0, max: 3600, step: 1 } as const;
export const MAX_PHOTOS_PER_WORKOUT = 4;
