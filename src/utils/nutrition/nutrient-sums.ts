import { MAIN_NUTRIENTS, type MainNutrient } from '@/src/types/diary';
import { MICRO_KEYS, type MicroKey, type Nutrients } from '@/src/types/nutrition';
import { sumBy, unique } from '../collections';

export type NutrientKey = MainNutrient | MicroKey;

export interface Total {
  /** The sum of what is known; null when nothing is. */
  value: number | null;
  /** How many of the summed items lack the value. */
  missing: number;
}

const isMain = (key: NutrientKey): key is MainNutrient => (MAIN_NUTRIENTS as readonly string[]).includes(key);

const valueOf = (nutrients: Nutrients, key: NutrientKey): number | null =>
  isMain(key) ? nutrients[key] : (nutrients.micros[key] ?? null);

export function unitOf(key: NutrientKey): string {
  if (key === 'kcal') return 'kcal';
  if (key.endsWith('Mg')) return 'mg';
  return key.endsWith('Ug') ? 'µg' : 'g';
}

/** Builds every nutrient from one rule; null leaves it unknown. */
function nutrientsFrom(value: (key: NutrientKey) => number | null): Nutrients {
  const micros = MICRO_KEYS.map((key) => [key, value(key)]).filter(([, amount]) => amount !== null);
  return {
    kcal: value('kcal'),
    protein: value('protein'),
    carbs: value('carbs'),
    fat: value('fat'),
    micros: Object.fromEntries(micros),
  };
}

export const scaleNutrients = (nutrients: Nutrients, factor: number): Nutrients =>
  nutrientsFrom((key) => {
    const value = valueOf(nutrients, key);
    return value === null ? null : value * factor;
  });

export function totalOf(items: readonly Nutrients[], key: NutrientKey): Total {
  const known = items.map((item) => valueOf(item, key)).filter((value) => value !== null);
  const missing = items.length - known.length;
  return { value: missing > 0 && known.length === 0 ? null : sumBy(known, (value) => value), missing };
}

/** A nutrient that one part lacks is unknown for the whole. Caffeine is only ever stated where there is some. */
export const combineNutrients = (parts: readonly Nutrients[]): Nutrients =>
  nutrientsFrom((key) => {
    const { value, missing } = totalOf(parts, key);
    return missing === 0 || key === 'caffeineMg' ? value : null;
  });

/** The mean over the days that have entries. */
export function dailyAverageOf(entries: readonly (Nutrients & { date: string })[], key: NutrientKey): Total {
  const { value, missing } = totalOf(entries, key);
  const days = unique(entries.map(({ date }) => date)).length;
  return { value: value === null || days === 0 ? null : value / days, missing };
}
