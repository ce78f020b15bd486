import { z } from 'zod';
import type { DatedValue, LocalDate } from '@/src/types/core';
import type { VitalKind } from '@/src/types/readings';
import { editedCm, fromCm, type LengthUnit } from '@/src/utils/body/lengths';
import { pastDate } from './bodyweight';
import { nameField, optionalNumber, requiredNumber } from './fields';

const MAX_CM = 300;
const DAY_MINUTES = 24 * 60;
const COUNT_LIMITS = {
  steps: { min: 0, max: 200_000, step: 1 },
  restingPulse: { min: 20, max: 250, step: 1 },
};

export interface MeasurementForm {
  site: string;
  date: string;
  length: string;
}

/** `storedCm` is what the field started at, which keeps its digits when left alone. */
export const measurementSchema = (
  unit: LengthUnit,
  storedCm: number | null,
  today: LocalDate,
): z.ZodType<{ site: string; date: LocalDate; cm: number }, MeasurementForm> =>
  z
    .object({
      site: nameField,
      date: pastDate(today),
      length: requiredNumber({ min: 1, max: Math.floor(fromCm(MAX_CM, unit)) }),
    })
    .transform(({ site, date, length }) => ({ site, date, cm: editedCm(length, unit, storedCm) }));

/** For sleep, `amount` is the hours. */
export interface VitalForm {
  date: string;
  amount: string;
  minutes: string;
}

export function vitalSchema(kind: VitalKind, today: LocalDate): z.ZodType<DatedValue, VitalForm> {
  const date = pastDate(today);
  if (kind !== 'sleepMin') {
    return z
      .object({ date, amount: requiredNumber(COUNT_LIMITS[kind]), minutes: z.string() })
      .transform((form) => ({ date: form.date, value: form.amount }));
  }
  return z
    .object({
      date,
      amount: requiredNumber({ min: 0, max: 24 }),
      minutes: optionalNumber({ min: 0, max: 59, step: 1 }),
    })
    .transform((form) => ({ date: form.date, value: Math.round(form.amount * 60) + (form.minutes ?? 0) }))
    .refine(({ value }) => value <= DAY_MINUTES, { path: ['amount'], message: 'body.vitals.overADay' });
}
