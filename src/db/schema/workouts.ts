import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { SetType } from '@/src/types/training';
import { exercises } from './exercises';
import { routines } from './routines';

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    name: text(),
    routineId: text().references(() => routines.id, { onDelete: 'set null' }),
    note: text(),
    status: text({ enum: ['active', 'finished'] }).notNull(),
    source: text({ enum: ['manual', 'import'] }).notNull(),
    startedAt: integer().notNull(),
    utcOffsetMin: integer().notNull(),
    date: text().notNull(),
    endedAt: integer(),
    restStartedAt: integer(),
    restEndsAt: integer(),
    stopwatchStartedAt: integer(),
  },
  (table) => [
    uniqueIndex('sessions_one_active')
      .on(table.status)
      .where(sql`status = 'active'`),
    index('sessions_by_start').on(table.status, table.startedAt),
    index('sessions_by_date').on(table.date),
    index('sessions_by_routine').on(table.routineId, table.startedAt),
  ],
);

export const sessionExercises = sqliteTable(
  'session_exercises',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    note: text(),
    targetSets: integer(),
    targetReps: text(),
    restSec: integer(),
    supersetGroup: integer(),
  },
  (table) => [
    index('session_exercises_by_session').on(table.sessionId, table.position),
    index('session_exercises_by_exercise').on(table.exerciseId),
  ],
);

export const sets = sqliteTable(
  'sets',
  {
    id: text().primaryKey(),
    sessionExerciseId: text()
      .notNull()
      .references(() => sessionExercises.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    type: text().$type<SetType>().notNull(),
    weightKg: real(),
    assistanceKg: real(),
    reps: integer(),
    durationSec: integer(),
    distanceM: real(),
    rpe: real(),
    rir: integer(),
    done: integer({ mode: 'boolean' }).notNull(),
    completedAt: integer(),
  },
  (table) => [index('sets_by_session_exercise').on(table.sessionExerciseId, table.position)],
);

export const sessionPhotos = sqliteTable(
  'session_photos',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Relative to the app's documents folder, which moves between installs on iOS. */
    filePath: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('session_photos_by_session').on(table.sessionId)],
);

/**
 * A cache: one row per finished workout and exercise with a ticked set, so that records, charts and
 * "last time" never scan the sets. Only `services/training/lift-results.ts` writes it.
 */
export const liftResults = sqliteTable(
  'lift_results',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    exerciseId: text()
      .notNull()
      .references(() => exercises.id),
    routineId: text(),
    startedAt: integer().notNull(),
    date: text().notNull(),
    volumeKg: real().notNull(),
    /** Ticked sets other than warm-ups. */
    workSets: integer().notNull(),
    oneRepMaxKg: real(),
    topWeightKg: real(),
    mostReps: integer(),
    leastAssistanceKg: real(),
    longestSec: integer(),
    farthestM: real(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.exerciseId] }),
    // Covers every record column, so that all-time bests read the index alone.
    index('lift_results_by_exercise').on(
      table.exerciseId,
      table.startedAt,
      table.oneRepMaxKg,
      table.topWeightKg,
      table.mostReps,
      table.leastAssistanceKg,
      table.longestSec,
      table.farthestM,
    ),
    index('lift_results_by_routine').on(table.exerciseId, table.routineId, table.startedAt),
    index('lift_results_by_date').on(table.date),
  ],
);
