import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ScratchDatabase } from '@/src/types/backup';
import { streamOf } from './file-stream';
import { connectionTo } from './sqlite';

/** Writes to the cache as the bytes arrive. What an interrupted run left under this name is replaced. */
export function stageDatabase(name: string): ScratchDatabase {
  const folder = new Directory(Paths.cache, `staged-${name}`);
  if (folder.exists) folder.delete();
  const file = new File(folder, 'staged.db');
  file.create({ intermediates: true });
  let handle: FileHandle | null = file.open(FileMode.WriteOnly);
  const endAppending = (): void => {
    handle?.close();
    handle = null;
  };
  return {
    append: (bytes) => handle!.writeBytes(bytes),
    async open() {
      endAppending();
      return connectionTo(await openDatabaseAsync(file.name, { useNewConnection: true }, folder.uri));
    },
    stream: async () => streamOf(file),
    discard() {
      endAppending();
      if (folder.exists) folder.delete();
    },
  };
}
