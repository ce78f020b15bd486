import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import type { Core } from '@/services/core';
import { installExerciseCatalog } from '@/services/training/exercise-catalog';
import { createDatabase } from '@/src/db/client';
import { migrate } from '@/src/db/migrate';
import type { Clock } from '@/src/types/core';
import type { SqlConnection, SqlValue } from '@/src/types/sql';

export function connectTo(sqlite: Sqlite.Database): SqlConnection {
  return {
    async query(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.raw().all(params) as SqlValue[][];
      statement.run(params);
      return [];
    },
    exec: async (sql) => void sqlite.exec(sql),
    close: async () => void sqlite.close(),
  };
}

export interface NodeCore extends Core {
  sqlite: Sqlite.Database;
}

/** A fresh install under Node: the app's own migrations and catalog on an in-memory SQLite. */
export async function createNodeCore(clock: Clock = { now: Date.now }): Promise<NodeCore> {
  const sqlite = new Sqlite(':memory:');
  const connection = connectTo(sqlite);
  await migrate(connection);
  const core = { db: createDatabase(connection), clock, newId: () => randomUUID(), sqlite };
  await installExerciseCatalog(core);
  return core;
}
