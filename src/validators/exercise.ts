import { z } from 'zod';
import { REST_LIMITS_SEC } from '@/constants/limits';
import { EQUIPMENT_KINDS, TRACKING_KINDS, type Tracking } from '@/src/types/training';
import { nameField, noteField, optionalNumber } from './fields';

const STEP_LIMITS = { min: 0.1, max: 100 };

export const canLiftWholeBody = (tracking: Tracking): boolean =>
  tracking === 'bodyweight' || tracking === 'assisted';

export const customExerciseSchema = z
  .object({
    name: nameField,
    primaryMuscles: z.array(z.string()).min(1, 'exercises.form.chooseMuscle'),
    secondaryMuscles: z.array(z.string()),
    equipment: z.enum(EQUIPMENT_KINDS),
    tracking: z.enum(TRACKING_KINDS),
    liftsWholeBody: z.boolean(),
  })
  .transform((facts) => ({
    ...facts,
    secondaryMuscles: facts.secondaryMuscles.filter((id) => !facts.primaryMuscles.includes(id)),
    liftsWholeBody: facts.liftsWholeBody && canLiftWholeBody(facts.tracking),
  }));

export type CustomExerciseForm = z.input<typeof customExerciseSchema>;

export const exercisePreferencesSchema = z.object({
  note: noteField,
  restSec: optionalNumber(REST_LIMITS_SEC),
  unit: z.enum(['default', 'kg', 'lb']).transform((unit) => (unit === 'default' ? null : unit)),
  stepKg: optionalNumber(STEP_LIMITS),
  stepLb: optionalNumber(STEP_LIMITS),
  suggestsProgression: z.boolean(),
});
