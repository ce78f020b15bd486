import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import type { Core } from '@/services/core';
import { installExerciseCatalog } from '@/services/training/exercise-catalog';
import { createDatabase } from '@/src/db/client';
import { migrate } from '@/src/db/migrate';
import type { Clock } from '@/src/types/core';
import type { SqlConnection, SqlValue } from '@/src/types/sql';

export interface NodeConnection extends SqlConnection {
  sqlite: Sqlite.Database;
}

export function connectTo(sqlite: Sqlite.Database): NodeConnection {
  return {
    sqlite,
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

/** A fresh install under Node: the app's own migrations and catalog on SQLite, in memory unless one is given. */
export async function createNodeCore(
  clock: Clock = { now: Date.now },
  sqlite = new Sqlite(':memory:'),
): Promise<NodeCore> {
  const connection = connectTo(sqlite);
  await migrate(connection);
  const core = { db: createDatabase(connection), clock, newId: () => randomUUID(), sqlite };
  await installExerciseCatalog(core);
  return core;
}
