import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const intakeEntries = sqliteTable(
  'intake_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    kind: text({ enum: ['water', 'caffeine', 'creatine', 'supplement'] }).notNull(),
    supplementName: text(),
    amount: real().notNull(),
    unit: text({ enum: ['ml', 'mg', 'g', 'ug', 'iu', 'capsule'] }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('intake_entries_by_date').on(table.date)],
);
