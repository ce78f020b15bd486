import type { SqlConnection } from './sql';

export type ByteStream = ReadableStream<Uint8Array>;

/** A file that the user chose. Check `size` before reading it whole. */
export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  /** From the start, each time. */
  stream(): ByteStream;
  /** Deletes the app's copy of it. */
  discard(): void;
}

/** A SQLite file from outside, held apart from the user's data while it is checked. */
export interface StagedDatabase {
  append(bytes: Uint8Array): void;
  /** Ends the appending. Call it once, and close what it returns before discarding. */
  open(): Promise<SqlConnection>;
  discard(): void;
}
