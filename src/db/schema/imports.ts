import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { exercises } from './exercises';

/** Which exercise a name in an imported file stands for. */
export const importedNames = sqliteTable('imported_names', {
  key: text().primaryKey(),
  exerciseId: text()
    .notNull()
    .references(() => exercises.id, { onDelete: 'cascade' }),
});

/** What each import added, so that it can be undone. Some of it may have been deleted since. */
export const imports = sqliteTable('imports', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  importedAt: integer().notNull(),
  sets: integer().notNull(),
  workoutIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  exerciseIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  weighInIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  measurementIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});
