import { and, eq, gt, gte, or, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { sessions } from '@/src/db/schema/workouts';
import type { Instant } from '@/src/types/core';
import type { Recovery } from '@/src/types/stats';
import type { Workout } from '@/src/types/training';
import { localDateOf } from '@/src/utils/local-day';
import { RECOVERY_WINDOW_MS, recoveryAt } from '@/src/utils/stats/recovery';
import { readSleepMinutes } from '../body/vitals';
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

export async function readRecovery(tx: Tx, now: Instant): Promise<Recovery> {
  const workouts = await readWorkoutsSince(tx, now - RECOVERY_WINDOW_MS);
  const exercises = await readExercises(
    tx,
    workouts.flatMap(({ lifts }) => lifts.map(({ exerciseId }) => exerciseId)),
  );
  return recoveryAt(now, workouts, exercises, await readSleepMinutes(tx, localDateOf(now)));
}
