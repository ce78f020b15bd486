import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  readSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { BackupHost } from '@/services/transfer/backup/host';
import type { OutgoingFile, ScratchDatabase } from '@/src/types/backup';
import type { Clock } from '@/src/types/core';
import type { FileStore } from '@/src/types/files';
import type { ByteStream, PickedFile } from '@/src/types/streams';
import { connectTo, createNodeCore, type NodeConnection, type NodeCore } from './node-core';
import { nodeCryptography } from './node-cryptography';

export const DATABASE_FILE = 'gym-log.db';
const READ_BYTES = 100_000;

function writeFile(path: string, bytes: Uint8Array | string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
}

function streamOf(path: string): ByteStream {
  const handle = openSync(path, 'r');
  return new ReadableStream({
    pull(controller) {
      const bytes = new Uint8Array(READ_BYTES);
      const count = readSync(handle, bytes);
      if (count > 0) return controller.enqueue(bytes.subarray(0, count));
      closeSync(handle);
      controller.close();
    },
    cancel: () => closeSync(handle),
  });
}

export const fileToRead = (path: string): Pick<PickedFile, 'size' | 'stream'> => ({
  size: statSync(path).size,
  stream: () => streamOf(path),
});

export function fileToWrite(path: string): OutgoingFile {
  writeFile(path, '');
  return {
    append: (bytes) => appendFileSync(path, bytes),
    finish: () => undefined,
    abandon: () => rmSync(path),
  };
}

function filesIn(root: string): FileStore {
  const exists = (path: string): boolean => existsSync(join(root, path));
  return {
    write: async (path, bytes) => writeFile(join(root, path), bytes),
    writeBase64: async (path, content) => writeFile(join(root, path), Buffer.from(content, 'base64')),
    read: async (path) => (exists(path) ? readFileSync(join(root, path)) : null),
    list: async (folder) =>
      exists(folder) ? readdirSync(join(root, folder)).map((name) => `${folder}/${name}`) : [],
    remove: async (path) => rmSync(join(root, path), { force: true }),
    uriOf: async (path) => (exists(path) ? join(root, path) : null),
  };
}

function scratchIn(folder: string): ScratchDatabase {
  const path = join(folder, 'staged.db');
  const discard = (): void => rmSync(folder, { recursive: true, force: true });
  discard();
  return {
    append: fileToWrite(path).append,
    open: async () => connectTo(new Sqlite(path)),
    stream: async () => streamOf(path),
    discard,
  };
}

export type NodeDevice = NodeCore & BackupHost;

/** An install kept in a folder, as on a phone: a database with a write-ahead log, photos and a cache. */
export async function openNodeDevice(folder: string, clock?: Clock): Promise<NodeDevice> {
  mkdirSync(folder, { recursive: true });
  const sqlite = new Sqlite(join(folder, DATABASE_FILE));
  sqlite.exec('PRAGMA journal_mode = WAL; PRAGMA cache_size = -32000');
  return {
    ...(await createNodeCore(clock, sqlite)),
    files: filesIn(folder),
    cryptography: nodeCryptography,
    stageDatabase: (name) => scratchIn(join(folder, 'cache', name)),
    copyDatabase: async (from, to) =>
      void (await (from as NodeConnection).sqlite.backup((to as NodeConnection).sqlite.name)),
  };
}
