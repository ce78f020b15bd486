export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite database. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs statements that take no parameters and return nothing. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}
