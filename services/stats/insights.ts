import { between, desc, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { nutritionTargets } from '@/src/db/schema/diary';
import type { LocalDate } from '@/src/types/core';
import type { Insight } from '@/src/types/stats';
import { usableKcal } from '@/src/utils/body/usable-intake';
import { addDays } from '@/src/utils/local-day';
import { INSIGHT_DAYS, nutritionInsights } from '@/src/utils/stats/insights';
import { readDayIntakes } from '../body/day-marks';
import { readDailyTotals } from '../nutrition/diary-totals';

/** Today is not over, and a half-logged day would pass for a shortfall, so both are left out. */
export async function readNutritionInsights(tx: Tx, today: LocalDate): Promise<Insight[]> {
  const [from, to] = [addDays(today, -INSIGHT_DAYS), addDays(today, -1)];
  const { fromDate } = nutritionTargets;
  const inForce = sql`coalesce((select max(${fromDate}) from ${nutritionTargets} where ${fromDate} <= ${from}), ${from})`;
  const targets = await tx
    .select()
    .from(nutritionTargets)
    .where(between(fromDate, inForce, to))
    .orderBy(desc(fromDate));
  if (targets.length === 0) return [];
  const judged = await readDayIntakes(tx, from, to, today);
  const complete = judged.filter((day) => usableKcal(day) !== null).map(({ date }) => date);
  return nutritionInsights(
    (await readDailyTotals(tx, from, to))
      .filter(({ date }) => complete.includes(date))
      .map((eaten) => ({ eaten, targets: targets.find((dated) => dated.fromDate <= eaten.date) })),
  );
}
