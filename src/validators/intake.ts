import { z } from 'zod';
import type { NumberRange } from '@/src/types/core';
import {
  INTAKE_UNITS,
  SCHEDULES,
  type DrinkKind,
  type DrinkSettings,
  type IntakeUnit,
  type SupplementDetails,
  type TargetKind,
} from '@/src/types/intake';
import { unique } from '@/src/utils/collections';
import { amountRange, DRINKS } from '@/src/utils/nutrition/intake-amounts';
import { nameField, optionalNumber, requiredNumber } from './fields';

export const amountSchema = (range: NumberRange): z.ZodType<{ amount: number }, { amount: string }> =>
  z.object({ amount: requiredNumber(range) });

export interface DrinkSettingsForm {
  target: string;
  first: string;
  second: string;
  third: string;
}

export function drinkSettingsSchema(kind: DrinkKind): z.ZodType<DrinkSettings, DrinkSettingsForm> {
  const range = amountRange(DRINKS[kind].unit, kind);
  const optional = optionalNumber(range);
  return z
    .object({ target: optional, first: requiredNumber(range), second: optional, third: optional })
    .transform(({ target, first, second, third }) => ({
      target,
      quickAmounts: unique([first, second, third].filter((amount) => amount !== null)),
    }));
}

export interface SupplementForm extends Pick<SupplementDetails, 'unit' | 'minute' | 'schedule' | 'weekdays'> {
  name: string;
  dose: string;
  targetKind: TargetKind | 'none';
  target: string;
}

/** Built from the form's own choices, which decide what the other fields may hold. */
export function supplementSchema(
  chosen: { unit: IntakeUnit } & Pick<SupplementForm, 'schedule' | 'targetKind'>,
  builtIn: boolean,
): z.ZodType<SupplementDetails, SupplementForm> {
  const amount = requiredNumber(amountRange(chosen.unit));
  const ignored = z.string().transform(() => null);
  return z.object({
    name: builtIn ? ignored : nameField,
    dose: amount,
    unit: z.enum(INTAKE_UNITS),
    minute: z.number(),
    schedule: z.enum(SCHEDULES),
    weekdays: z.array(z.number()).min(chosen.schedule === 'weekdays' ? 1 : 0, 'intake.form.chooseDay'),
    targetKind: z.enum(['none', 'goal', 'limit']).transform((kind) => (kind === 'none' ? 'goal' : kind)),
    target: chosen.targetKind === 'none' ? ignored : amount,
  });
}
