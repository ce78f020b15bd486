import { MACROS, type Targets } from '@/src/types/diary';
import { sumBy } from '../collections';

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

const PROTEIN_G_PER_KG = 2;
const MAX_PROTEIN_SHARE = 0.4;
const FAT_SHARE = 0.25;

export const kcalOfMacros = (grams: Omit<Targets, 'kcal'>): number =>
  sumBy(MACROS, (macro) => grams[macro] * KCAL_PER_GRAM[macro]);

/** Protein by bodyweight, a quarter of the energy from fat, and the rest from carbs, in whole grams. */
export function macrosFor(kcal: number, bodyweightKg: number): Targets {
  const protein = Math.round(
    Math.min(PROTEIN_G_PER_KG * bodyweightKg, (kcal * MAX_PROTEIN_SHARE) / KCAL_PER_GRAM.protein),
  );
  const fat = Math.round((kcal * FAT_SHARE) / KCAL_PER_GRAM.fat);
  const carbs = Math.round((kcal - kcalOfMacros({ protein, fat, carbs: 0 })) / KCAL_PER_GRAM.carbs);
  return { kcal, protein, carbs, fat };
}
