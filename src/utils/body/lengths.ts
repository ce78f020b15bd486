import type { WeightUnit } from '@/src/types/core';
import { CM_PER_INCH, roundTo } from '../units';

export type LengthUnit = 'cm' | 'in';

const CM_PER_UNIT: Record<LengthUnit, number> = { cm: 1, in: CM_PER_INCH };

/** Whoever weighs in pounds measures in inches. */
export const lengthUnitFor = (unit: WeightUnit): LengthUnit => (unit === 'lb' ? 'in' : 'cm');

/** Rounded to the two decimals that are shown. */
export const fromCm = (cm: number, unit: LengthUnit): number => roundTo(cm / CM_PER_UNIT[unit], 2);

/** The centimetres to store for an edited field. An untouched value keeps its stored digits. */
export const editedCm = (shown: number, unit: LengthUnit, storedCm: number | null): number =>
  storedCm !== null && fromCm(storedCm, unit) === shown ? storedCm : shown * CM_PER_UNIT[unit];
