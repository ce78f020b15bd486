import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import { Platform } from 'react-native';
import type { CopyDatabase } from '@/src/types/backup';
import type { SqlConnection, SqlValue } from '@/src/types/sql';

const databases = new WeakMap<SqlConnection, SQLiteDatabase>();

const KEPT_STATEMENTS = 200;

/** Bulk inserts are too varied to come again, and a pragma may act when it is prepared. */
const isWorthKeeping = (sql: string): boolean => sql.length < 3000 && !/^\s*pragma/i.test(sql);

export function connectionTo(database: SQLiteDatabase): SqlConnection {
  // Preparing and finalising are each a trip to another thread. Least recently used first.
  const idle = new Map<string, SQLiteStatement>();
  async function shelve(sql: string, statement: SQLiteStatement): Promise<void> {
    if (!isWorthKeeping(sql)) return statement.finalizeAsync();
    idle.set(sql, statement);
    if (idle.size <= KEPT_STATEMENTS) return;
    const [oldestSql, oldest] = idle.entries().next().value!;
    idle.delete(oldestSql);
    await oldest.finalizeAsync();
  }

  const connection: SqlConnection = {
    async query(sql, params) {
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await database.prepareAsync(sql));
      const rows = await statement
        .executeForRawResultAsync(params)
        .then((result) => result.getAllAsync())
        .catch(async (error: unknown) => {
          // Finalising a failed statement reports its error once more.
          await statement.finalizeAsync().catch(() => undefined);
          throw error;
        });
      await shelve(sql, statement);
      return rows as SqlValue[][];
    },
    exec: (sql) => database.execAsync(sql),
    async close() {
      await Promise.all([...idle.values()].map((statement) => statement.finalizeAsync()));
      idle.clear();
      await database.closeAsync();
    },
  };
  databases.set(connection, database);
  return connection;
}

export const copyDatabase: CopyDatabase = (from, to) =>
  backupDatabaseAsync({ sourceDatabase: databases.get(from)!, destDatabase: databases.get(to)! });

export async function openConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // A browser has no WAL. Holding the lock spares it opening and deleting a journal for every entry.
  await database.execAsync(
    Platform.OS === 'web' ? 'PRAGMA locking_mode = EXCLUSIVE' : 'PRAGMA journal_mode = WAL',
  );
  // FULL syncs every commit, so an entry shown as saved survives a dead battery.
  await database.execAsync('PRAGMA synchronous = FULL; PRAGMA cache_size = -32000');
  return connectionTo(database);
}
