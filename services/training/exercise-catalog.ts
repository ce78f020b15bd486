import { exercises } from '@/src/db/schema/exercises';
import type { Core } from '../core';

/** Brings the stored catalog up to the bundled one. */
export function installExerciseCatalog({ db }: Core): Promise<void> {
  return db.write(async (tx) => {
    await tx
      .insert(exercises)
      .values({
        id: 'bench-press-barbell',
        name: 'Bench Press (Barbell)',
        nameDe: 'Bankdrücken (Langhantel)',
        primaryMuscles: ['pectoralis_major'],
        secondaryMuscles: ['triceps_brachii', 'delt_anterior'],
        equipment: 'barbell',
        tracking: 'weight',
        source: 'catalog',
      })
      .onConflictDoNothing();
  });
}
