import { and, between, countDistinct, eq, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { liftResults, sessions } from '@/src/db/schema/workouts';
import type { LocalDate, TimeRange } from '@/src/types/core';
import type { TrainingWeek } from '@/src/types/stats';
import { rangeStart, weekStartOf } from '@/src/utils/local-day';
import { everyWeek } from '@/src/utils/stats/weeks';
import { isFinished } from '../training/workout-history';

/**
 * The weeks that the range touches, oldest first and none before the first workout. Empty when they hold
 * no finished workout.
 */
export async function readTrainingWeeks(tx: Tx, range: TimeRange, today: LocalDate): Promise<TrainingWeek[]> {
  const from = weekStartOf(rangeStart(range, today));
  const monday = sql<LocalDate>`date(${sessions.date}, '-6 days', 'weekday 1')`;
  const rows = await tx
    .select({
      week: {
        start: monday,
        workouts: countDistinct(sessions.id),
        volumeKg: sql<number>`total(${liftResults.volumeKg})`,
      },
      trainedEarlier: sql<number>`exists (select 1 from ${sessions} where ${isFinished} and date < ${from})`,
    })
    .from(sessions)
    .leftJoin(liftResults, eq(liftResults.sessionId, sessions.id))
    .where(and(isFinished, between(sessions.date, from, today)))
    .groupBy(monday)
    .orderBy(monday);
  const [first] = rows;
  if (!first) return [];
  return everyWeek(
    rows.map(({ week }) => week),
    first.trainedEarlier ? from : first.week.start,
    weekStartOf(today),
  );
}
