import { index, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const measurements = sqliteTable(
  'measurements',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    site: text().notNull(),
    cm: real().notNull(),
  },
  (table) => [index('measurements_by_site').on(table.site, table.date)],
);

export const vitals = sqliteTable(
  'vitals',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    kind: text({ enum: ['steps', 'sleepMin', 'restingPulse'] }).notNull(),
    value: real().notNull(),
    source: text({ enum: ['manual', 'health'] }).notNull(),
  },
  (table) => [uniqueIndex('vitals_one_per_day').on(table.kind, table.date, table.source)],
);
