import { z } from 'zod';
import { REST_LIMITS_SEC } from '@/constants/limits';
import { packMessage } from '@/src/utils/messages';
import { parseRepRange } from '@/src/utils/training/rep-range';
import { nameField, noteField, optionalNumber, requiredNumber } from './fields';

export const TARGET_SETS_LIMITS = { min: 1, max: 50, step: 1 };
const TARGET_MAX_LENGTH = 40;

/** Words such as "AMRAP" or "60 s" are kept as they are. Bare numbers must make a range. */
const targetReps = z
  .string()
  .trim()
  .max(TARGET_MAX_LENGTH, packMessage({ key: 'validation.tooLong', values: { max: TARGET_MAX_LENGTH } }))
  .refine(
    (text) => !/^[\d\s.,–—-]+$/.test(text) || parseRepRange(text) !== null,
    'routines.editor.repsFormat',
  );

export const routineSchema = z.object({
  name: nameField,
  note: noteField,
  items: z
    .array(
      z.object({
        exerciseId: z.string(),
        targetSets: requiredNumber(TARGET_SETS_LIMITS),
        targetReps,
        restSec: optionalNumber(REST_LIMITS_SEC),
        supersetGroup: z.number().nullable(),
        note: noteField,
      }),
    )
    .min(1, 'routines.editor.needsExercise'),
});

export type RoutineForm = z.input<typeof routineSchema>;
export type RoutineItemForm = RoutineForm['items'][number];

export const planSchema = z.object({
  name: nameField,
  active: z.boolean(),
  routineIds: z.array(z.string()).min(1, 'routines.plans.needsRoutine'),
});
