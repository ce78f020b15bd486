import type { SupplementDetails } from '@/src/types/intake';

/** Taken daily at 18:00. */
export const aSupplement = (changes: Partial<SupplementDetails> = {}): SupplementDetails => ({
  name: 'Magnesium',
  dose: 200,
  unit: 'mg',
  minute: 18 * 60,
  schedule: 'daily',
  weekdays: [],
  targetKind: 'goal',
  target: null,
  ...changes,
});

export const aCoffee = (date: string, micros = { caffeineMg: 95 }) => ({
  id: `coffee-${date}`,
  date,
  meal: 'breakfast' as const,
  name: 'Coffee',
  micros,
  origin: 'manual' as const,
  createdAt: 0,
});
