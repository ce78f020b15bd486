import { sql } from 'drizzle-orm';
import type { Core } from '@/services/core';
import { vitals } from '@/src/db/schema/measurements';
import type { LocalDate } from '@/src/types/core';
import type { HealthStore } from '@/src/types/health';
import { dailyVitals } from '@/src/utils/body/daily-vitals';
import { addDays, instantOf } from '@/src/utils/local-day';

/** Returns how many values it stored. Days without data keep theirs, since a refusal looks the same. */
export async function readVitalsFrom(
  { db, clock, newId }: Core,
  store: HealthStore,
  from: LocalDate,
): Promise<number> {
  // The first day's sleep began the evening before.
  const readings = await store.read({ start: instantOf(addDays(from, -1), 0), end: clock.now() });
  const rows = dailyVitals(readings)
    .filter(({ date }) => date >= from)
    .map((vital) => ({ ...vital, id: newId(), source: 'health' as const }));
  if (rows.length === 0) return 0;
  await db.write(async (tx) => {
    await tx
      .insert(vitals)
      .values(rows)
      .onConflictDoUpdate({
        target: [vitals.kind, vitals.date, vitals.source],
        set: { value: sql`excluded.value` },
      });
  });
  return rows.length;
}
