import type { NumberRange, WeightUnit } from '@/src/types/core';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
export const CM_PER_INCH = 2.54;
export const METRES_PER_MILE = 1609.344;
export const GRAMS_PER_OUNCE = 28.349523125;
export const KJ_PER_KCAL = 4.184;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

export const clamp = (value: number, { min, max }: NumberRange): number =>
  Math.min(max, Math.max(min, value));

/** Unrounded, as stored. */
export const toKg = (value: number, unit: WeightUnit): number => value * KG_PER_UNIT[unit];

/** Rounded to the two decimals that are shown, so 225 lb reads back as 225. */
export const fromKg = (kg: number, unit: WeightUnit): number => roundTo(kg / KG_PER_UNIT[unit], 2);

/** Limits set in kg, narrowed to what can be typed in the unit. */
export const limitsIn = ({ min, max }: NumberRange, unit: WeightUnit): NumberRange => ({
  min: Math.ceil((min / KG_PER_UNIT[unit]) * 100) / 100,
  max: Math.floor((max / KG_PER_UNIT[unit]) * 100) / 100,
});

/** The kilograms to store for an edited field. An untouched value keeps its stored digits. */
export const editedKg = (shown: number, unit: WeightUnit, storedKg: number | null): number =>
  storedKg !== null && fromKg(storedKg, unit) === shown ? storedKg : toKg(shown, unit);
