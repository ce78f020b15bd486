import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/src/types/sql';

/** Drizzle, for use inside one `read` or `write`. Calling either from within the other deadlocks. */
export type Tx = Omit<SqliteRemoteDatabase, 'transaction'>;

export interface Database {
  read<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** One transaction: when `work` throws, nothing it wrote remains. */
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  /** For copying or replacing the database as a whole. All other access waits. */
  exclusively<T>(work: (connection: SqlConnection) => Promise<T>): Promise<T>;
}

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and that must not hide the cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * A connection does not isolate its callers: a statement that slips into someone else's transaction is
 * lost with its rollback. So all access waits its turn in one queue.
 */
export function createDatabase(connection: SqlConnection): Database {
  const queue = new Mutex();
  const tx = drizzle(
    async (sql, params, method) => {
      const rows = await connection.query(sql, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads the casing from the third argument only.
    undefined,
    { casing: 'snake_case' },
  );
  return {
    read: (work) => queue.runExclusive(() => work(tx)),
    write: (work) => queue.runExclusive(() => inTransaction(connection, () => work(tx))),
    exclusively: (work) => queue.runExclusive(() => work(connection)),
  };
}
