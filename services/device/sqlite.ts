import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { CopyDatabase } from '@/src/types/backup';
import type { SqlConnection, SqlValue } from '@/src/types/sql';

const databases = new WeakMap<SqlConnection, SQLiteDatabase>();

export function connectionTo(database: SQLiteDatabase): SqlConnection {
  const connection: SqlConnection = {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        await statement.finalizeAsync();
      }
    },
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
  databases.set(connection, database);
  return connection;
}

export const copyDatabase: CopyDatabase = (from, to) =>
  backupDatabaseAsync({ sourceDatabase: databases.get(from)!, destDatabase: databases.get(to)! });

export async function openConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // FULL syncs every commit, so an entry shown as saved survives a dead battery.
  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -32000',
  );
  return connectionTo(database);
}
