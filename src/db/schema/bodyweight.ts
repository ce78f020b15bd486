import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { GoalKind } from '@/src/types/body';

export const weighIns = sqliteTable(
  'weigh_ins',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    weightKg: real().notNull(),
    /** Orders the weigh-ins of one day. */
    recordedAt: integer().notNull(),
  },
  (table) => [index('weigh_ins_by_date').on(table.date, table.recordedAt, table.weightKg)],
);

/** A cache: one row per day whose first weigh-in is not a likely typo. Always up to date. */
export const weightTrend = sqliteTable('weight_trend', {
  date: text().primaryKey(),
  weightKg: real().notNull(),
  trendKg: real().notNull(),
  startedOn: text().notNull(),
  count: integer().notNull(),
});

/** A cache: one row per day from the first logged one. Edits cut it short, and reading extends it. */
export const tdeeStates = sqliteTable('tdee_states', {
  date: text().primaryKey(),
  estimateKcal: real().notNull(),
  variance: real().notNull(),
  updates: integer().notNull(),
});

/** The user's word on whether a day's food is all logged. */
export const dayMarks = sqliteTable('day_marks', {
  date: text().primaryKey(),
  complete: integer({ mode: 'boolean' }).notNull(),
});

/** A row holds from its date until the next row's. */
export const weightGoals = sqliteTable('weight_goals', {
  fromDate: text().primaryKey(),
  kind: text().$type<GoalKind>().notNull(),
  kgPerWeek: real().notNull(),
  targetKg: real(),
});

/** The days on which a weekly check-in was accepted or declined. */
export const checkIns = sqliteTable('check_ins', {
  date: text().primaryKey(),
});
