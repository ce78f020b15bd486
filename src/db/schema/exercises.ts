import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { WeightUnit } from '@/src/types/core';
import type { Equipment, Tracking } from '@/src/types/training';

export const exercises = sqliteTable('exercises', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameDe: text(),
  primaryMuscles: text({ mode: 'json' }).$type<string[]>().notNull(),
  secondaryMuscles: text({ mode: 'json' }).$type<string[]>().notNull(),
  equipment: text().$type<Equipment>().notNull(),
  tracking: text().$type<Tracking>().notNull(),
  liftsWholeBody: integer({ mode: 'boolean' }).notNull().default(false),
  source: text({ enum: ['catalog', 'custom'] }).notNull(),
  note: text(),
  restSec: integer(),
  unit: text().$type<WeightUnit>(),
  stepKg: real(),
  stepLb: real(),
  suggestsProgression: integer({ mode: 'boolean' }).notNull().default(true),
  archived: integer({ mode: 'boolean' }).notNull().default(false),
  /** Other names that a search finds it by. */
  aliases: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  instructions: text(),
  /** Its id in OpenExerciseDB, once that has been downloaded. */
  externalId: text(),
});
