import { desc, eq, lte } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { weightGoals } from '@/src/db/schema/bodyweight';
import type { Goal } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { UserError } from '@/src/utils/messages';
import type { Core } from '../core';

/** Oldest first. */
export const readGoals = (tx: Tx): Promise<Goal[]> =>
  tx.select().from(weightGoals).orderBy(weightGoals.fromDate);

export async function readGoal(tx: Tx, date: LocalDate): Promise<Goal | null> {
  const [goal] = await tx
    .select()
    .from(weightGoals)
    .where(lte(weightGoals.fromDate, date))
    .orderBy(desc(weightGoals.fromDate))
    .limit(1);
  return goal ?? null;
}

/** Adds a goal, or replaces the one that starts on `replaces`. */
export function saveGoal({ db }: Core, goal: Goal, replaces?: LocalDate): Promise<void> {
  return db.write(async (tx) => {
    if (replaces) await tx.delete(weightGoals).where(eq(weightGoals.fromDate, replaces));
    const added = await tx.insert(weightGoals).values(goal).onConflictDoNothing().returning();
    if (added.length === 0) throw new UserError('bodyweight.goal.dateTaken');
  });
}

export async function deleteGoal({ db }: Core, fromDate: LocalDate): Promise<void> {
  await db.write(async (tx) => tx.delete(weightGoals).where(eq(weightGoals.fromDate, fromDate)));
}
