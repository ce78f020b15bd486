import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { exercises } from './exercises';

export const routines = sqliteTable('routines', {
  id: text().primaryKey(),
  name: text().notNull(),
  note: text(),
  createdAt: integer().notNull(),
});

export const routineItems = sqliteTable(
  'routine_items',
  {
    routineId: text()
      .notNull()
      .references(() => routines.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    targetSets: integer().notNull(),
    targetReps: text().notNull(),
    restSec: integer(),
    supersetGroup: integer(),
    note: text(),
  },
  (table) => [
    index('routine_items_by_routine').on(table.routineId, table.position),
    index('routine_items_by_exercise').on(table.exerciseId),
  ],
);
