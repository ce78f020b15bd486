import { z } from 'zod';
import { KEYED_PROVIDERS, type MealItem } from '@/src/types/capture';
import type { Food } from '@/src/types/nutrition';
import { UserError } from '@/src/utils/messages';
import { endpointOf, hostOf, isSafeAddress } from '@/src/utils/nutrition/ai-endpoint';
import { GRAM } from '@/src/utils/nutrition/helpings';
import { countLimits } from './diary';
import { nameField, requiredNumber } from './fields';

export const DESCRIPTION_MAX_LENGTH = 500;
const MAX_ITEMS = 30;
const MAX_ALTERNATIVES = 3;

const mealReply = z.object({
  items: z
    .array(
      z.object({
        name: nameField,
        grams: z.number().positive().max(countLimits(GRAM).max),
        alternatives: z.array(z.string()).transform((names) => names.slice(0, MAX_ALTERNATIVES)),
      }),
    )
    .max(MAX_ITEMS),
});

/** A model without a schema tends to wrap its JSON in a code fence. */
export function readMealReply(text: string): MealItem[] {
  try {
    return mealReply.parse(JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1))).items;
  } catch {
    throw new UserError('capture.errors.unreadable');
  }
}

/** An empty key stands for the saved one. */
export const connectionFormSchema = z
  .object({
    provider: z.enum(KEYED_PROVIDERS),
    baseUrl: z.string(),
    key: z
      .string()
      .trim()
      .regex(/^[!-~]{0,500}$/, 'capture.settings.badKey'),
    model: z.string().trim(),
  })
  .transform(({ provider, baseUrl, ...rest }) => ({ ...endpointOf(provider, baseUrl), ...rest }))
  .superRefine(({ baseUrl }, context) => {
    const problem = !hostOf(baseUrl) ? 'badAddress' : !isSafeAddress(baseUrl) && 'unsafeAddress';
    if (problem)
      context.addIssue({ code: 'custom', path: ['baseUrl'], message: `capture.settings.${problem}` });
  });

export const gramsField = requiredNumber(countLimits(GRAM));

export const mealFormSchema = z.object({
  items: z.array(
    z.object({
      /** Its place among the suggestions. */
      position: z.number(),
      grams: gramsField,
      food: z.custom<Food | null>().pipe(z.custom<Food>(Boolean, 'capture.review.chooseOrRemove')),
    }),
  ),
});
