import type { Tx } from '@/src/db/client';
import type { SqlConnection } from '@/src/types/sql';

/** How one published SQLite file is read, and merged into the user's database. */
export interface Catalog<Entry> {
  tables: string[];
  /** Throws when the file's content is not what the publisher describes. */
  read(file: SqlConnection): Promise<Entry[]>;
  /** `advance` reports the share done, and throws once the user has cancelled. */
  store(tx: Tx, entries: Entry[], advance: (share: number) => void): Promise<void>;
}
