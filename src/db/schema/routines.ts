import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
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

export const plans = sqliteTable(
  'plans',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    active: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('plans_one_active')
      .on(table.active)
      .where(sql`active = 1`),
  ],
);

export const planRoutines = sqliteTable(
  'plan_routines',
  {
    planId: text()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    routineId: text()
      .notNull()
      .references(() => routines.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.routineId] }),
    index('plan_routines_by_routine').on(table.routineId),
  ],
);
