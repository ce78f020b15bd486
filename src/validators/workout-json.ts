import { z } from 'zod';
import { REST_LIMITS_SEC, setLimits } from '@/constants/limits';
import type { NumberRange } from '@/src/types/core';
import type { Draft, DraftLift } from '@/src/types/imports';
import { EQUIPMENT_KINDS, SET_TYPES, TRACKING_KINDS } from '@/src/types/training';
import { WORKOUT_JSON } from '@/src/utils/transfer/export/workout-json';
import { placeInTime, readMoment } from '@/src/utils/transfer/import/dates';

const LONGEST_SEC = 1e9;

const optional = <T>(schema: z.ZodType<T>): z.ZodType<T | null> => schema.nullable().default(null);
const stepped = ({ min, max, step = 1 }: NumberRange): z.ZodType<number> =>
  z.number().min(min).max(max).multipleOf(step);

/** Weights and reps have no upper limit here, because the preview flags those that pass it. */
const set = z
  .object({
    type: z.enum(SET_TYPES),
    weightKg: optional(z.number()),
    assistanceKg: optional(z.number()),
    reps: optional(z.int()),
    durationSec: optional(z.int().min(0)),
    distanceM: optional(z.number()),
    rpe: optional(stepped(setLimits.rpe)),
    rir: optional(stepped(setLimits.rir)),
    done: z.boolean().default(true),
    atSec: optional(z.number().min(-LONGEST_SEC).max(LONGEST_SEC)),
  })
  .refine(({ rpe, rir }) => rpe === null || rir === null, { path: ['rir'] });

const lift = z.object({
  exercise: z.string(),
  note: optional(z.string()),
  targetSets: optional(z.int().min(0).max(setLimits.reps.max)),
  targetReps: optional(z.string()),
  restSec: optional(stepped(REST_LIMITS_SEC)),
  supersetGroup: optional(z.int()),
  sets: z.array(set),
});

const workout = z.object({
  start: z.string(),
  durationSec: optional(z.number().min(0).max(LONGEST_SEC)),
  name: optional(z.string()),
  note: optional(z.string()),
  lifts: z.array(lift),
});

const exercise = z.object({
  id: z.string(),
  name: z.string().trim().min(1),
  source: z.enum(['catalog', 'custom']),
  primaryMuscles: z.array(z.string()),
  secondaryMuscles: z.array(z.string()),
  equipment: z.enum(EQUIPMENT_KINDS),
  tracking: z.enum(TRACKING_KINDS),
  liftsWholeBody: z.boolean(),
});

/** Enough to tell whose file it is, before its content is judged. */
export const jsonEnvelopeSchema = z.looseObject({});

export const workoutJsonSchema: z.ZodType<Draft> = z
  .object({
    format: z.literal(WORKOUT_JSON.format),
    version: z.literal(WORKOUT_JSON.version),
    exercises: z.array(exercise),
    workouts: z.array(workout),
  })
  .transform(({ exercises, workouts }, context) => {
    const originals = new Map(exercises.map((original) => [original.id, original]));
    const items = workouts.map(({ start: startText, lifts, ...rest }, workoutIndex) => {
      const start = readMoment(startText);
      const startedAt = start && placeInTime(start).startedAt;
      const draftLifts = lifts.map(({ exercise: id, sets, ...plan }, liftIndex): DraftLift => {
        const original = originals.get(id);
        if (!original)
          context.addIssue({
            code: 'custom',
            path: ['workouts', workoutIndex, 'lifts', liftIndex, 'exercise'],
          });
        return {
          ...plan,
          name: original?.name ?? id,
          original,
          sets: sets.map(({ atSec, ...values }) => ({
            ...values,
            completedAt: startedAt === null || atSec === null ? null : startedAt + Math.round(atSec * 1000),
          })),
        };
      });
      return { kind: 'workout' as const, start, startText, ...rest, lifts: draftLifts, unread: [] };
    });
    return { kind: 'workouts', items, questions: {}, skippedRows: [], skippedMeasures: [] };
  });
