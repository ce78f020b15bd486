import { z } from 'zod';
import type { Instant } from '@/src/types/core';
import type { BarAndPlates, Workout } from '@/src/types/training';
import { nameField, requiredNumber } from './fields';

type Times = Pick<Workout, 'startedAt' | 'endedAt'>;

export function workoutTimesSchema(
  now: () => Instant,
): z.ZodType<Times & Pick<Workout, 'name'>, Times & { name: string }> {
  const moment = z.number().refine((at) => at <= now(), 'workout.times.future');
  return z
    .object({
      name: z
        .string()
        .transform((name) => name.trim() || null)
        .pipe(nameField.nullable()),
      startedAt: moment,
      endedAt: moment.nullable(),
    })
    .refine(({ startedAt, endedAt }) => endedAt === null || endedAt >= startedAt, {
      path: ['endedAt'],
      error: 'workout.times.endBeforeStart',
    });
}

export const MAX_PLATE_SIZES = 12;

export interface PlatesForm {
  bar: string;
  plates: { weight: string; pairs: string }[];
}

export const platesSchema: z.ZodType<BarAndPlates, PlatesForm> = z.object({
  bar: requiredNumber({ min: 0, max: 100 }),
  plates: z
    .array(
      z.object({
        weight: requiredNumber({ min: 0.25, max: 100, step: 0.25 }),
        pairs: requiredNumber({ min: 0, max: 12, step: 1 }),
      }),
    )
    .superRefine((plates, context) =>
      plates.forEach(({ weight }, index) => {
        if (plates.findIndex((plate) => plate.weight === weight) === index) return;
        context.addIssue({ code: 'custom', path: [index, 'weight'], message: 'workout.plates.twice' });
      }),
    ),
});
