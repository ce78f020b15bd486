import type { WeightUnit } from '@/src/types/core';
import type { Equipment, Exercise } from '@/src/types/training';

type Steps = Record<WeightUnit, number>;

const PLATE_STEPS: Steps = { kg: 2.5, lb: 5 };
const STACK_STEPS: Steps = { kg: 5, lb: 10 };
const EQUIPMENT_STEPS: Partial<Record<Equipment, Steps>> = {
  dumbbell: { kg: 2, lb: 5 },
  kettlebell: { kg: 4, lb: 10 },
  machine: STACK_STEPS,
};

export const exerciseName = ({ name, nameDe }: Pick<Exercise, 'name' | 'nameDe'>, locale: string): string =>
  (locale.startsWith('de') && nameDe) || name;

export const unitOf = (exercise: Pick<Exercise, 'unit'>, settingsUnit: WeightUnit): WeightUnit =>
  exercise.unit ?? settingsUnit;

/** In the given unit. */
export function defaultStep(
  { tracking, equipment }: Pick<Exercise, 'tracking' | 'equipment'>,
  unit: WeightUnit,
): number {
  if (tracking === 'assisted') return STACK_STEPS[unit];
  return ((tracking !== 'bodyweight' && EQUIPMENT_STEPS[equipment]) || PLATE_STEPS)[unit];
}

/** In the given unit. */
export const stepOf = (exercise: Exercise, unit: WeightUnit): number =>
  (unit === 'kg' ? exercise.stepKg : exercise.stepLb) ?? defaultStep(exercise, unit);

export const usesBarbell = ({ equipment, tracking }: Exercise): boolean =>
  equipment === 'barbell' && tracking === 'weight';

/** The nearest multiple of the step; a tie goes down. */
export const roundToStep = (value: number, step: number): number =>
  Math.round(Math.ceil(value / step - 0.5 - 1e-9) * step * 1000) / 1000 + 0;

export const countsReps = ({ tracking }: Exercise): boolean => tracking !== 'time' && tracking !== 'distance';
