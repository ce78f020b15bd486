import { z } from 'zod';
import { REST_LIMITS_SEC } from '@/constants/limits';
import { isMuscleId } from '@/constants/muscles';
import type { NumberRange } from '@/src/types/core';
import { MICRO_KEYS } from '@/src/types/nutrition';
import { SHARE_KINDS } from '@/src/types/share';
import { EQUIPMENT_KINDS, TRACKING_KINDS } from '@/src/types/training';
import { UserError } from '@/src/utils/messages';
import { readBarcode } from '@/src/utils/nutrition/barcode';
import { recipeSchema } from './diary';
import { canLiftWholeBody } from './exercise';
import { TARGET_SETS_LIMITS } from './routine';

export const SHARE_HEADER = { format: 'gymlog-share', version: 1 } as const;

const MAX_GRAMS = 1_000_000;
const MAX_PER_100 = { kcal: 1000, macro: 150, micro: 1e9 };

/** Names and notes have no length limit here: the preview flags long ones, and they are kept. */
const name = z.string().trim().min(1);
const optional = <T>(schema: z.ZodType<T>): z.ZodType<T | null> => schema.nullable().default(null);
const whole = ({ min, max }: NumberRange): z.ZodType<number> => z.int().min(min).max(max);
const amount = (max: number): z.ZodNumber => z.number().min(0).max(max);
const grams = z.number().positive().max(MAX_GRAMS);
const muscles = z.array(z.string()).transform((ids): string[] => [...new Set(ids.filter(isMuscleId))]);
const acceptedBy =
  (formField: z.ZodType) =>
  (value: number): boolean =>
    formField.safeParse(value.toFixed(2)).success;

const exercise = z
  .object({
    catalogId: optional(z.string()),
    name,
    primaryMuscles: muscles,
    secondaryMuscles: muscles,
    equipment: z.enum(EQUIPMENT_KINDS),
    tracking: z.enum(TRACKING_KINDS),
    liftsWholeBody: z.boolean().default(false),
  })
  .refine((facts) => !facts.liftsWholeBody || canLiftWholeBody(facts.tracking), { path: ['liftsWholeBody'] });

const routine = z.object({
  name,
  note: optional(z.string()),
  items: z
    .array(
      z.object({
        exercise,
        targetSets: whole(TARGET_SETS_LIMITS),
        targetReps: z.string(),
        restSec: optional(whole(REST_LIMITS_SEC)),
        supersetGroup: optional(z.int()),
        note: optional(z.string()),
      }),
    )
    .min(1),
});

const food = z.object({
  catalogId: optional(z.string()),
  name,
  brand: optional(z.string()),
  barcode: optional(z.string().transform(readBarcode).pipe(z.string())),
  kcal100: optional(amount(MAX_PER_100.kcal)),
  protein100: optional(amount(MAX_PER_100.macro)),
  carbs100: optional(amount(MAX_PER_100.macro)),
  fat100: optional(amount(MAX_PER_100.macro)),
  micros: z.partialRecord(z.enum(MICRO_KEYS), amount(MAX_PER_100.micro)).default({}),
  servingG: optional(grams),
  portions: z.array(z.object({ name, grams })).default([]),
  typicalValues: z.boolean().default(false),
});

export const sharedContent = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('routine'), ...routine.shape }),
  z.object({ kind: z.literal('plan'), name, routines: z.array(routine).min(1) }),
  z.object({
    kind: z.literal('recipe'),
    name,
    servings: z.int().refine(acceptedBy(recipeSchema.shape.servings)),
    cookedWeightG: optional(z.number().refine(acceptedBy(recipeSchema.shape.cookedWeightG))),
    ingredients: z.array(z.object({ food, grams })).min(1),
  }),
]);

export type SharedContent = z.output<typeof sharedContent>;
export type SharedRecipe = Extract<SharedContent, { kind: 'recipe' }>;
export type SharedTraining = Exclude<SharedContent, SharedRecipe>;
export type SharedRoutine = z.output<typeof routine>;
export type SharedExercise = z.output<typeof exercise>;
export type SharedFood = z.output<typeof food>;

const header = z.object({ format: z.literal(SHARE_HEADER.format), version: z.int().min(1) });

/** Comes first, because the fields of another format or a later version would only mislead. */
function checkHeader(document: unknown): unknown {
  const version = header.safeParse(document).data?.version;
  if (!version) throw new UserError('sharing.errors.otherJson');
  if (version > SHARE_HEADER.version) throw new UserError('sharing.errors.newer');
  return document;
}

export const shareDocument: z.ZodType<SharedContent> = z.preprocess(checkHeader, sharedContent);

export const shareParams = z
  .object({ kind: z.enum(SHARE_KINDS), id: z.string() })
  .nullable()
  .catch(null);
