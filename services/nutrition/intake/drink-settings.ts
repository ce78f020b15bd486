import { and, eq, gte } from 'drizzle-orm';
import type { Core } from '@/services/core';
import type { Tx } from '@/src/db/client';
import { drinkSettings } from '@/src/db/schema/intake';
import type { LocalDate } from '@/src/types/core';
import type { DrinkKind, DrinkSettings } from '@/src/types/intake';
import { localDateOf } from '@/src/utils/local-day';
import { DRINKS } from '@/src/utils/nutrition/intake-amounts';
import { inForceOn, oldestFirst } from '@/src/utils/nutrition/supplement-schedule';

/** Without a date, the latest. */
export function drinkSettingsOn(
  rows: (typeof drinkSettings.$inferSelect)[],
  kind: DrinkKind,
  date?: LocalDate,
): DrinkSettings {
  const timeline = oldestFirst(rows.filter((row) => row.kind === kind));
  const latest = timeline.at(-1);
  return {
    target: (date ? inForceOn(timeline, date) : latest)?.target ?? null,
    quickAmounts: latest?.quickAmounts ?? DRINKS[kind].quickAmounts,
  };
}

export const readDrinkSettings = async (tx: Tx, kind: DrinkKind): Promise<DrinkSettings> =>
  drinkSettingsOn(await tx.select().from(drinkSettings), kind);

export function saveDrinkSettings(
  { db, clock }: Core,
  kind: DrinkKind,
  settings: DrinkSettings,
): Promise<void> {
  const fromDate = localDateOf(clock.now());
  return db.write(async (tx) => {
    // After travelling west, an earlier change can be dated tomorrow.
    await tx
      .delete(drinkSettings)
      .where(and(eq(drinkSettings.kind, kind), gte(drinkSettings.fromDate, fromDate)));
    await tx.insert(drinkSettings).values({ ...settings, kind, fromDate });
  });
}
