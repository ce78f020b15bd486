import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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

export const tdeeStates = sqliteTable('tdee_states', {
  date: text().primaryKey(),
  estimateKcal: real().notNull(),
  variance: real().notNull(),
});
