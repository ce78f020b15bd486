import { setLimits } from '@/constants/limits';
import type { Instant, NumberRange, WeightUnit } from '@/src/types/core';
import type { Exercise, SetValues } from '@/src/types/training';
import { clamp, limitsIn, METRES_PER_MILE, roundTo, toKg } from '../units';
import { stepOf } from './exercise-rules';

export type MeasureUnit = WeightUnit | 'reps' | 'sec' | 'min' | 'm' | 'yd' | 'km' | 'mi';

/** One of the two numbers that a set is entered with. Its step and limits are in the unit shown. */
export interface Measure {
  kind: 'weight' | 'added' | 'assistance' | 'reps' | 'duration' | 'distance';
  field: keyof SetValues;
  unit: MeasureUnit;
  step: number;
  limits: NumberRange;
  /** A set cannot be ticked without it. */
  required: boolean;
}

const STORED_PER_UNIT: Record<MeasureUnit, number> = {
  kg: 1,
  lb: toKg(1, 'lb'),
  reps: 1,
  sec: 1,
  min: 60,
  m: 1,
  yd: 0.9144,
  km: 1000,
  mi: METRES_PER_MILE,
};

export const shownValue = (stored: number, unit: MeasureUnit): number =>
  roundTo(stored / STORED_PER_UNIT[unit], 2);

export const shownIn = (set: SetValues, { field, unit }: Measure): number | null =>
  set[field] === null ? null : shownValue(set[field], unit);

/** What to store for a typed number. An untouched one keeps its stored digits. */
export function storedValue(shown: number | null, measure: Measure, set: SetValues): number | null {
  if (shown === shownIn(set, measure)) return set[measure.field];
  if (shown === null) return null;
  const stored = shown * STORED_PER_UNIT[measure.unit];
  return measure.field === 'durationSec' ? Math.round(stored) : stored;
}

export const steppedValue = (set: SetValues, measure: Measure, direction: 1 | -1): number =>
  clamp(roundTo((shownIn(set, measure) ?? 0) + direction * measure.step, 2), measure.limits);

const REPS: Measure = {
  kind: 'reps',
  field: 'reps',
  unit: 'reps',
  step: 1,
  limits: setLimits.reps,
  required: true,
};
const SECONDS: Measure = {
  kind: 'duration',
  field: 'durationSec',
  unit: 'sec',
  step: 5,
  limits: setLimits.durationSec,
  required: true,
};
const MINUTES: Measure = {
  ...SECONDS,
  unit: 'min',
  step: 1,
  limits: { min: 0, max: setLimits.durationSec.max / 60 },
  required: false,
};

/** Runs and rides are timed; carries and sled pushes are weighed. */
const isCardio = ({ equipment }: Exercise): boolean => equipment === 'machine' || equipment === 'bodyweight';

export function distanceUnitOf(exercise: Exercise, unit: WeightUnit): MeasureUnit {
  if (isCardio(exercise)) return unit === 'kg' ? 'km' : 'mi';
  return unit === 'kg' ? 'm' : 'yd';
}

export function measuresOf(exercise: Exercise, unit: WeightUnit): [Measure, Measure] {
  const load = {
    field: 'weightKg',
    unit,
    step: stepOf(exercise, unit),
    limits: limitsIn(setLimits.weightKg, unit),
    required: false,
  } as const;
  switch (exercise.tracking) {
    case 'weight':
      return [{ ...load, kind: 'weight', required: exercise.equipment !== 'band' }, REPS];
    case 'bodyweight':
      return [{ ...load, kind: 'added' }, REPS];
    case 'assisted':
      return [{ ...load, kind: 'assistance', field: 'assistanceKg', required: true }, REPS];
    case 'time':
      return [{ ...load, kind: 'added' }, SECONDS];
    case 'distance': {
      const distanceUnit = distanceUnitOf(exercise, unit);
      const limits = { min: 0, max: Math.floor(shownValue(setLimits.distanceM.max, distanceUnit)) };
      const distance = { kind: 'distance', field: 'distanceM', unit: distanceUnit, limits } as const;
      return isCardio(exercise)
        ? [{ ...distance, step: 0.1, required: false }, MINUTES]
        : [
            { ...load, kind: 'weight' },
            { ...distance, step: 5, required: true },
          ];
    }
  }
}

/** The measure that must be entered before the set can be ticked, if any. */
export function missingMeasure(set: SetValues, measures: readonly Measure[]): Measure | undefined {
  const empty = measures.filter(({ field }) => set[field] === null);
  return empty.find(({ required }) => required) ?? (empty.length === measures.length ? empty[0] : undefined);
}

/** What a stopwatch shows when it is stopped. */
export const timedSeconds = (startedAt: Instant, now: Instant): number =>
  clamp(Math.floor((now - startedAt) / 1000), setLimits.durationSec);
