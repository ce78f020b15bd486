import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per setting, its value as JSON. `src/validators/settings.ts` lists them. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});
