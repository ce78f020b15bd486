import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DrinkKind, IntakeEntry, IntakeUnit, Schedule, TargetKind } from '@/src/types/intake';

/** Name, amount and unit are a snapshot, which later edits of the supplement leave alone. */
export const intakeEntries = sqliteTable(
  'intake_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    kind: text().$type<IntakeEntry['kind']>().notNull(),
    supplementId: text(),
    supplementName: text(),
    amount: real().notNull(),
    unit: text().$type<IntakeUnit>().notNull(),
    minute: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('intake_entries_by_date').on(table.date),
    index('intake_entries_by_supplement').on(table.supplementId, table.date),
  ],
);

/** A row holds from its date until the supplement's next row, so a change leaves earlier days alone. */
export const supplementPlans = sqliteTable(
  'supplement_plans',
  {
    supplementId: text().notNull(),
    fromDate: text().notNull(),
    name: text(),
    dose: real().notNull(),
    unit: text().$type<IntakeUnit>().notNull(),
    minute: integer().notNull(),
    schedule: text().$type<Schedule>().notNull(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    targetKind: text().$type<TargetKind>().notNull(),
    target: real(),
    archived: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.supplementId, table.fromDate] })],
);

/** For water and caffeine. A target holds from its date until the next row's; the latest amounts always apply. */
export const drinkSettings = sqliteTable(
  'drink_settings',
  {
    kind: text().$type<DrinkKind>().notNull(),
    fromDate: text().notNull(),
    target: real(),
    quickAmounts: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.fromDate] })],
);
