import { z } from 'zod';
import { BODYWEIGHT_LIMITS_KG } from '@/constants/limits';
import { GOAL_KINDS, type DayWeight, type Goal, type GoalKind } from '@/src/types/body';
import type { LocalDate, WeightUnit } from '@/src/types/core';
import { hasReached } from '@/src/utils/body/goal';
import { editedKg, limitsIn } from '@/src/utils/units';
import { localDateField, optionalNumber, requiredNumber } from './fields';

const RATE_LIMITS_KG = { min: 0.02, max: 1.5 };
/** A date field passes through years such as 0002 while one is typed. */
const EARLIEST_DATE = '1970-01-01';

export const pastDate = (today: LocalDate): z.ZodType<LocalDate, string> =>
  localDateField
    .refine((date) => date >= EARLIEST_DATE, 'validation.date')
    .refine((date) => date <= today, 'bodyweight.futureDate');

export interface WeighInForm {
  date: string;
  weight: string;
}

/** `shownKg` is what the field started at, which keeps its digits when left alone. */
export const weighInSchema = (
  unit: WeightUnit,
  shownKg: number | null,
  today: LocalDate,
): z.ZodType<DayWeight, WeighInForm> =>
  z
    .object({ date: pastDate(today), weight: requiredNumber(limitsIn(BODYWEIGHT_LIMITS_KG, unit)) })
    .transform(({ date, weight }) => ({ date, weightKg: editedKg(weight, unit, shownKg) }));

export interface GoalForm {
  kind: GoalKind;
  fromDate: string;
  rate: string;
  target: string;
}

interface GoalContext {
  unit: WeightUnit;
  today: LocalDate;
  shown: Goal | null;
  trendKg: number | null;
}

export function goalSchema({ unit, today, shown, trendKg }: GoalContext): z.ZodType<Goal, GoalForm> {
  const fromDate = pastDate(today);
  const holding = z.object({ kind: z.literal('hold'), fromDate, rate: z.string(), target: z.string() });
  const moving = z.object({
    kind: z.enum(GOAL_KINDS).exclude(['hold']),
    fromDate,
    rate: requiredNumber(limitsIn(RATE_LIMITS_KG, unit)),
    target: optionalNumber(limitsIn(BODYWEIGHT_LIMITS_KG, unit)),
  });
  return z.discriminatedUnion('kind', [holding, moving]).transform((form, context): Goal => {
    if (form.kind === 'hold') return { fromDate: form.fromDate, kind: 'hold', kgPerWeek: 0, targetKg: null };
    const rateKg = editedKg(form.rate, unit, shown && Math.abs(shown.kgPerWeek));
    const goal = {
      fromDate: form.fromDate,
      kind: form.kind,
      kgPerWeek: form.kind === 'lose' ? -rateKg : rateKg,
      targetKg: form.target === null ? null : editedKg(form.target, unit, shown?.targetKg ?? null),
    };
    if (goal.fromDate === today && trendKg !== null && hasReached(goal, trendKg)) {
      context.addIssue({
        code: 'custom',
        path: ['target'],
        message: `bodyweight.goal.wrongSide.${form.kind}`,
      });
    }
    return goal;
  });
}
