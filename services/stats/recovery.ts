import { and, desc, eq, gt, gte, or, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { vitals } from '@/src/db/schema/measurements';
import { sessions } from '@/src/db/schema/workouts';
import type { Instant, LocalDate } from '@/src/types/core';
import type { Recovery } from '@/src/types/stats';
import type { Workout } from '@/src/types/training';
import { localDateOf } from '@/src/utils/local-day';
import { RECOVERY_WINDOW_MS, recoveryAt } from '@/src/utils/stats/recovery';
import { readExercises } from '../training/exercises';
import { readLifts } from '../training/read-workouts';

/** The running workout, and those that ended after the instant. */
async function readWorkoutsSince(tx: Tx, since: Instant): Promise<Workout[]> {
  const found = await tx
    .select()
    .from(sessions)
    .where(
      or(
        eq(sessions.status, 'active'),
        and(
          // The end has no index. The start narrows the search, with room for a workout left open for days.
          gte(sessions.date, localDateOf(since - RECOVERY_WINDOW_MS)),
          gt(sql`coalesce(${sessions.endedAt}, ${sessions.startedAt})`, since),
        ),
      ),
    );
  const lifts = await readLifts(
    tx,
    found.map(({ id }) => id),
  );
  return found.map((workout) => ({ ...workout, lifts: lifts.get(workout.id)! }));
}

async function readSleep(tx: Tx, wakingDay: LocalDate): Promise<number | null> {
  const night = await tx
    .select({ minutes: vitals.value })
    .from(vitals)
    .where(and(eq(vitals.kind, 'sleepMin'), eq(vitals.date, wakingDay)))
    .orderBy(desc(eq(vitals.source, 'manual')))
    .get();
  return night?.minutes ?? null;
}

export async function readRecovery(tx: Tx, now: Instant): Promise<Recovery> {
  const workouts = await readWorkoutsSince(tx, now - RECOVERY_WINDOW_MS);
  const exercises = await readExercises(
    tx,
    workouts.flatMap(({ lifts }) => lifts.map(({ exerciseId }) => exerciseId)),
  );
  return recoveryAt(now, workouts, exercises, await readSleep(tx, localDateOf(now)));
}
