import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { StagedDatabase } from '@/src/types/streams';
import { connectionTo } from './sqlite';

/** Where the header says whether a file uses a write-ahead log. */
const JOURNAL_VERSION_BYTES = [18, 20] as const;

/** The browser's SQLite opens a foreign file from memory only. */
export function stageDatabase(_name: string): StagedDatabase {
  const parts: Uint8Array<ArrayBuffer>[] = [];
  return {
    append: (bytes) => void parts.push(bytes.slice()),
    async open() {
      const bytes = new Uint8Array(await new Blob(parts.splice(0)).arrayBuffer());
      // A database in memory cannot have such a log.
      bytes.fill(1, ...JOURNAL_VERSION_BYTES);
      return connectionTo(await deserializeDatabaseAsync(bytes));
    },
    discard: () => void parts.splice(0),
  };
}
