import { z } from 'zod';
import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '@/constants/limits';
import type { NumberRange } from '@/src/types/core';
import { isLocalDate } from '@/src/utils/local-day';
import { packMessage } from '@/src/utils/messages';
import { parseNumber } from '@/src/utils/parse-number';

const tooLong = (max: number): string => packMessage({ key: 'validation.tooLong', values: { max } });

/** Typed text to a number; empty becomes null. */
export const optionalNumber = (range: NumberRange): z.ZodType<number | null, string> =>
  z.string().transform((text, context) => {
    const result = parseNumber(text, range);
    if (!result.error) return result.value;
    context.addIssue({ code: 'custom', message: packMessage(result.error) });
    return z.NEVER;
  });

export const requiredNumber = (range: NumberRange): z.ZodType<number, string> =>
  optionalNumber(range).pipe(z.number('validation.required'));

export const nameField = z
  .string()
  .trim()
  .min(1, 'validation.required')
  .max(NAME_MAX_LENGTH, tooLong(NAME_MAX_LENGTH));

/** Empty becomes null. */
export const noteField = z
  .string()
  .trim()
  .max(NOTE_MAX_LENGTH, tooLong(NOTE_MAX_LENGTH))
  .transform((text) => text || null);

export const localDateField = z.string().refine(isLocalDate, 'validation.date');
