import { z } from 'zod';
import { BODYWEIGHT_LIMITS_KG, HEIGHT_LIMITS_CM } from '@/constants/limits';
import type { Profile, WeightUnit } from '@/src/types/core';
import { CM_PER_INCH, editedKg, limitsIn, roundTo } from '@/src/utils/units';
import { optionalNumber } from './fields';

export interface ProfileForm {
  sex: 'male' | 'female' | 'unstated';
  birthYear: string;
  height: string;
  startWeight: string;
}

const MIN_AGE = 10;
const MAX_AGE = 110;

/** People who weigh in pounds give their height in inches. */
const cmPerUnit = (unit: WeightUnit): number => (unit === 'lb' ? CM_PER_INCH : 1);

export const shownHeight = (cm: number, unit: WeightUnit): number => roundTo(cm / cmPerUnit(unit), 1);

export function profileSchema(
  stored: Profile,
  unit: WeightUnit,
  thisYear: number,
): z.ZodType<Profile, ProfileForm> {
  const heightCm = (height: number): number =>
    stored.heightCm !== null && shownHeight(stored.heightCm, unit) === height
      ? stored.heightCm
      : height * cmPerUnit(unit);
  return z
    .object({
      sex: z.enum(['male', 'female', 'unstated']),
      birthYear: optionalNumber({ min: thisYear - MAX_AGE, max: thisYear - MIN_AGE, step: 1 }),
      height: optionalNumber({
        min: shownHeight(HEIGHT_LIMITS_CM.min, unit),
        max: shownHeight(HEIGHT_LIMITS_CM.max, unit),
      }),
      startWeight: optionalNumber(limitsIn(BODYWEIGHT_LIMITS_KG, unit)),
    })
    .transform(({ sex, birthYear, height, startWeight }) => ({
      sex: sex === 'unstated' ? null : sex,
      birthYear,
      heightCm: height === null ? null : heightCm(height),
      startWeightKg: startWeight === null ? null : editedKg(startWeight, unit, stored.startWeightKg),
    }));
}
