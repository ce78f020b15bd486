import { sql } from 'drizzle-orm';
import { exercises } from '@/src/db/schema/exercises';
import { CATALOG_VERSION, catalogExercises } from '@/src/utils/training/exercise-catalog';
import type { Core } from '../core';
import { readSettings, writeSettings } from '../settings/settings';

/**
 * Brings the stored catalog up to the bundled one. The user's notes and preferences stay, and so does how an
 * exercise is tracked, because logged sets depend on it.
 */
export async function installExerciseCatalog({ db }: Core): Promise<void> {
  if ((await db.read(readSettings)).exerciseCatalogVersion === CATALOG_VERSION) return;
  await db.write(async (tx) => {
    await tx
      .insert(exercises)
      .values(catalogExercises().map((exercise) => ({ ...exercise, source: 'catalog' as const })))
      .onConflictDoUpdate({
        target: exercises.id,
        set: {
          name: sql`excluded.name`,
          nameDe: sql`excluded.name_de`,
          aliases: sql`excluded.aliases`,
          primaryMuscles: sql`excluded.primary_muscles`,
          secondaryMuscles: sql`excluded.secondary_muscles`,
          equipment: sql`excluded.equipment`,
        },
      });
    await writeSettings(tx, { exerciseCatalogVersion: CATALOG_VERSION });
  });
}
