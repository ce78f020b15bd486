import { desc, lte } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { nutritionTargets } from '@/src/db/schema/diary';
import type { LocalDate } from '@/src/types/core';
import type { Targets } from '@/src/types/diary';

/** The targets in force on a day; null before any were set. */
export async function readTargets(tx: Tx, date: LocalDate): Promise<Targets | null> {
  const { fromDate, kcal, protein, carbs, fat } = nutritionTargets;
  const [targets] = await tx
    .select({ kcal, protein, carbs, fat })
    .from(nutritionTargets)
    .where(lte(fromDate, date))
    .orderBy(desc(fromDate))
    .limit(1);
  return targets ?? null;
}

/** Earlier days keep the targets that they had. */
export async function writeTargets(
  tx: Tx,
  fromDate: LocalDate,
  { kcal, protein, carbs, fat }: Targets,
): Promise<void> {
  const set = { kcal, protein, carbs, fat };
  await tx
    .insert(nutritionTargets)
    .values({ fromDate, ...set })
    .onConflictDoUpdate({ target: nutritionTargets.fromDate, set });
}
