import { eq, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { weighIns } from '@/src/db/schema/bodyweight';
import { exercises } from '@/src/db/schema/exercises';
import { importedNames } from '@/src/db/schema/imports';
import { measurements } from '@/src/db/schema/measurements';
import { sessionExercises, sessions } from '@/src/db/schema/workouts';
import type { StoredLog } from '@/src/types/imports';

export async function readStoredLog(tx: Tx): Promise<StoredLog> {
  const { id, name, nameDe, tracking, source } = exercises;
  const workouts = await tx
    .select({
      startedAt: sessions.startedAt,
      exerciseIds: sql<string | null>`group_concat(${sessionExercises.exerciseId}, char(10))`,
    })
    .from(sessions)
    .leftJoin(sessionExercises, eq(sessionExercises.sessionId, sessions.id))
    .groupBy(sessions.id);
  const weights = await tx.select({ date: weighIns.date, value: weighIns.weightKg }).from(weighIns);
  const girths = await tx
    .select({ date: measurements.date, site: measurements.site, value: measurements.cm })
    .from(measurements);
  return {
    exercises: await tx.select({ id, name, nameDe, tracking, source }).from(exercises),
    mappings: (await tx.select().from(importedNames)).map(({ key, exerciseId }) => [key, exerciseId]),
    workouts: workouts.map(({ startedAt, exerciseIds }) => ({
      startedAt,
      exerciseIds: exerciseIds?.split('\n') ?? [],
    })),
    readings: [...weights.map((weight) => ({ ...weight, site: 'weight' })), ...girths],
  };
}
