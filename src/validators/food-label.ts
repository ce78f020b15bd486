import { z } from 'zod';
import { MACROS } from '@/src/types/diary';
import { MEALS, MICRO_KEYS, type MicroKey, type Micros } from '@/src/types/nutrition';
import { LABEL_BASES, type FoodLabel, type LabelBasis } from '@/src/types/products';
import { readBarcode } from '@/src/utils/nutrition/barcode';
import { macroGrams, nutrientsPer100 } from '@/src/utils/nutrition/food-label';
import { KJ_PER_KCAL } from '@/src/utils/units';
import { localDateField, nameField, optionalNumber } from './fields';

export const ENERGY_UNITS = ['kcal', 'kJ'] as const;

export type LabelForm = Record<'name' | 'brand' | 'barcode' | 'serving' | 'energy', string> &
  Record<(typeof MACROS)[number] | MicroKey, string> & {
    basis: LabelBasis;
    energyUnit: (typeof ENERGY_UNITS)[number];
  };

/** Beyond what 100 g can hold, even for a syrup labelled per 100 ml or a small, rounded serving. */
const IMPOSSIBLE_PER_100 = { kcal: 1000, macroGrams: 130 };
/** Below 1,000, so that a label's "0.025" or "1,250" has one reading. */
const GRAMS = { min: 0, max: 999 };
const SMALL_UNITS = { min: 0, max: 100_000 };
/** A field shows two decimals. */
const SHOWN_PRECISION = 0.005001;

const barcodeField = z.string().transform((text, context) => {
  const barcode = readBarcode(text);
  if (barcode === null) context.addIssue({ code: 'custom', message: 'foods.form.badBarcode' });
  return barcode ?? z.NEVER;
});

export const typedBarcodeSchema = z.object({ barcode: barcodeField });

const emptyOr = <T>(field: z.ZodType<T, string>): z.ZodType<T | null, string> =>
  z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(field.nullable());

const microFields = Object.fromEntries(
  MICRO_KEYS.map((key) => [key, optionalNumber(/(Mg|Ug)$/.test(key) ? SMALL_UNITS : GRAMS)]),
) as Record<MicroKey, z.ZodType<number | null, string>>;

const fields = z.object({
  name: nameField,
  brand: emptyOr(nameField),
  barcode: emptyOr(barcodeField),
  basis: z.enum(LABEL_BASES),
  serving: optionalNumber({ min: 0.1, max: 5000 }),
  energyUnit: z.enum(ENERGY_UNITS),
  energy: optionalNumber({ min: 0, max: 40_000 }),
  protein: optionalNumber(GRAMS),
  carbs: optionalNumber(GRAMS),
  fat: optionalNumber(GRAMS),
  ...microFields,
});

/** An untouched field keeps the digits that it did not show. */
const edited = (typed: number | null, before: number | null = null): number | null =>
  typed !== null && before !== null && Math.abs(typed - before) < SHOWN_PRECISION ? before : typed;

function labelOf(form: z.output<typeof fields>, { nutrients: before, servingG }: FoodLabel): FoodLabel {
  const micros: Micros = {};
  for (const key of MICRO_KEYS) {
    const amount = edited(form[key], before.micros[key]);
    if (amount !== null) micros[key] = amount;
  }
  return {
    name: form.name,
    brand: form.brand,
    barcode: form.barcode,
    basis: form.basis,
    servingG: edited(form.serving, servingG),
    nutrients: {
      kcal:
        form.energyUnit === 'kJ'
          ? form.energy && form.energy / KJ_PER_KCAL
          : edited(form.energy, before.kcal),
      protein: edited(form.protein, before.protein),
      carbs: edited(form.carbs, before.carbs),
      fat: edited(form.fat, before.fat),
      micros,
    },
  };
}

export const labelSchema = (initial: FoodLabel): z.ZodType<FoodLabel, LabelForm> =>
  fields.transform((form, context) => {
    const refuse = (field: keyof LabelForm, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const label = labelOf(form, initial);
    const per100 = nutrientsPer100(label);
    if (!per100) refuse('serving', 'foods.form.needsServing');
    else if ((per100.kcal ?? 0) > IMPOSSIBLE_PER_100.kcal) refuse('energy', 'foods.form.impossibleEnergy');
    else if (macroGrams(per100) > IMPOSSIBLE_PER_100.macroGrams) {
      const largest = MACROS.reduce((a, b) => ((form[b] ?? 0) > (form[a] ?? 0) ? b : a));
      refuse(largest, 'foods.form.impossibleMacros');
    }
    return label;
  });

export function formOfLabel(label: FoodLabel, editable: (value: number | null) => string): LabelForm {
  const { kcal, protein, carbs, fat, micros } = label.nutrients;
  const microTexts = Object.fromEntries(MICRO_KEYS.map((key) => [key, editable(micros[key] ?? null)]));
  return {
    name: label.name,
    brand: label.brand ?? '',
    barcode: label.barcode ?? '',
    basis: label.basis,
    serving: editable(label.servingG),
    energyUnit: 'kcal',
    energy: editable(kcal),
    protein: editable(protein),
    carbs: editable(carbs),
    fat: editable(fat),
    ...(microTexts as Record<MicroKey, string>),
  };
}

/** A link's date and meal count only when both are valid. */
export const slotParams = z
  .object({ date: localDateField, meal: z.enum(MEALS) })
  .nullable()
  .catch(null);
