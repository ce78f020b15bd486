import type { Instant } from './core';
import type { SqlConnection } from './sql';
import type { ByteStream, StagedDatabase } from './streams';

/** AES-256-GCM under one key. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  seal(plain: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless the bytes, the key and the context are those that were sealed. */
  open(sealed: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  randomBytes(count: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  aesGcm(key: Uint8Array): Promise<Cipher>;
}

/** A file on its way to the user. */
export interface OutgoingFile {
  append(bytes: Uint8Array): void;
  finish(): void;
  /** Removes what was written. */
  abandon(): void;
}

/** With nothing appended, it opens as an empty database. */
export interface ScratchDatabase extends StagedDatabase {
  /** The file's bytes. Call it while the connection is open and idle. */
  stream(): Promise<ByteStream>;
}

/** Replaces all that `to` holds in one transaction, through SQLite's backup interface. */
export type CopyDatabase = (from: SqlConnection, to: SqlConnection) => Promise<void>;

export interface BackupProgress {
  step: 'key' | 'database' | 'photos' | 'switching';
  /** How much of this step is done, from 0 to 1. */
  share: number;
}

/** May throw, which stops the work and changes nothing. */
export type ReportProgress = (progress: BackupProgress) => void;

export const BACKUP_COUNTS = [
  'workouts',
  'photos',
  'routines',
  'foodEntries',
  'foods',
  'intakes',
  'weighIns',
] as const;
export type BackupCounts = Record<(typeof BACKUP_COUNTS)[number], number>;

export interface BackupPreview {
  createdAt: Instant;
  inFile: BackupCounts;
  onDevice: BackupCounts;
}
