import { eq, sql } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { nestedRows } from '@/src/db/nested-rows';
import { foodEntries } from '@/src/db/schema/diary';
import { drinkSettings, intakeEntries, supplementPlans } from '@/src/db/schema/intake';
import { sessions } from '@/src/db/schema/workouts';
import type { LocalDate } from '@/src/types/core';
import type { DrinkDay, DrinkKind, IntakeDay } from '@/src/types/intake';
import { sumBy } from '@/src/utils/collections';
import { checklistOn } from '@/src/utils/nutrition/supplement-schedule';
import { drinkSettingsOn } from './drink-settings';

/** One statement. Caffeine in a drink is read from the diary and never copied, so it counts exactly once. */
export async function readIntakeDay(tx: Tx, date: LocalDate): Promise<IntakeDay> {
  const [row] = await tx
    .select({
      entries: nestedRows(intakeEntries, eq(intakeEntries.date, date)),
      plans: nestedRows(supplementPlans),
      settings: nestedRows(drinkSettings),
      caffeinated: nestedRows(
        foodEntries,
        sql`${foodEntries.date} = ${date} and json_extract(${foodEntries.micros}, '$.caffeineMg') > 0`,
      ),
      trained: sql`exists (select 1 from ${sessions} where ${sessions.date} = ${date})`.mapWith(Boolean),
    })
    .from(sql`(select 1)`);
  const { entries, plans, settings, caffeinated, trained } = row!;
  entries.sort((a, b) => (a.minute ?? -1) - (b.minute ?? -1) || a.createdAt - b.createdAt);
  caffeinated.sort((a, b) => a.createdAt - b.createdAt);

  const drinkDay = (kind: DrinkKind, foods: DrinkDay['foods']): DrinkDay => {
    const own = entries.filter((entry) => entry.kind === kind);
    const total = sumBy([...own, ...foods], ({ amount }) => amount);
    return { kind, total, entries: own, foods, ...drinkSettingsOn(settings, kind, date) };
  };
  return {
    date,
    water: drinkDay('water', []),
    caffeine: drinkDay(
      'caffeine',
      caffeinated.map(({ id, name, micros }) => ({ id, name, amount: micros.caffeineMg! })),
    ),
    checklist: checklistOn(date, plans, entries, trained),
  };
}
