import type { Food } from '@/src/types/nutrition';

/** The German name where the locale is German and the food has one. */
export const foodName = (food: Pick<Food, 'name' | 'nameDe'>, locale: string): string =>
  (locale.startsWith('de') && food.nameDe) || food.name;
