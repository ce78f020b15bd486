import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { ScratchDatabase } from '@/src/types/backup';
import { connectionTo } from './sqlite';

/** Where the header says whether a file uses a write-ahead log. */
const JOURNAL_VERSION_BYTES = [18, 20] as const;

/** The browser's SQLite opens a foreign file from memory only. */
export function stageDatabase(_name: string): ScratchDatabase {
  const parts: Uint8Array<ArrayBuffer>[] = [];
  let database: SQLiteDatabase;
  return {
    append: (bytes) => void parts.push(bytes.slice()),
    async open() {
      const bytes = new Uint8Array(await new Blob(parts.splice(0)).arrayBuffer());
      // A database in memory cannot have such a log.
      bytes.fill(1, ...JOURNAL_VERSION_BYTES);
      database = await (bytes.length > 0
        ? deserializeDatabaseAsync(bytes)
        : openDatabaseAsync(':memory:', { useNewConnection: true }));
      return connectionTo(database);
    },
    stream: async () => new Blob([(await database.serializeAsync()) as Uint8Array<ArrayBuffer>]).stream(),
    discard: () => void parts.splice(0),
  };
}
