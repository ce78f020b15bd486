import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Cryptography } from '@/src/types/backup';
import type { ByteReader } from '@/src/utils/byte-reader';
import { UserError } from '@/src/utils/messages';

export const FORMAT_VERSION = 1;

const MAGIC = utf8ToBytes('GYMLOGBK');
/** Where each field starts. Numbers are 32 bits, big-endian. */
const AT = { version: 8, memoryKiB: 12, passes: 16, salt: 20, checksum: 36, end: 68 };

/** Argon2id's cost, on one lane. */
export interface KeyCost {
  memoryKiB: number;
  passes: number;
}

/** OWASP's recommendation. */
export const KEY_COST: KeyCost = { memoryKiB: 19_456, passes: 2 };
/** A file that asks for more would stall a phone. */
const HIGHEST_COST: KeyCost = { memoryKiB: 65_536, passes: 8 };

export interface Header {
  bytes: Uint8Array;
  /** Random in every file, so that chunks of one never fit another. */
  salt: Uint8Array;
  /** Null without a passphrase. */
  cost: KeyCost | null;
}

export const damaged = (cause?: unknown): UserError =>
  new UserError('backup.errors.damaged', undefined, { cause });

export function uint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  createView(bytes).setUint32(0, value);
  return bytes;
}

export const sameBytes = (a: Uint8Array, b: Uint8Array): boolean => bytesToHex(a) === bytesToHex(b);

export function createHeader(cryptography: Cryptography, cost: KeyCost | null): Header {
  const salt = cryptography.randomBytes(AT.checksum - AT.salt);
  const numbers = [FORMAT_VERSION, cost?.memoryKiB ?? 0, cost?.passes ?? 0];
  const fields = concatBytes(MAGIC, ...numbers.map(uint32), salt);
  return { bytes: concatBytes(fields, sha256(fields)), salt, cost };
}

export async function readHeader(reader: ByteReader): Promise<Header> {
  const bytes = await reader.take(AT.end);
  if (!sameBytes(bytes.subarray(0, AT.version), MAGIC)) throw new UserError('backup.errors.notABackup');
  if (bytes.length < AT.end) throw damaged();
  const view = createView(bytes);
  // Before the checksum, which a later format may keep elsewhere.
  if (view.getUint32(AT.version) > FORMAT_VERSION) throw new UserError('backup.errors.newer');
  if (!sameBytes(bytes.subarray(AT.checksum), sha256(bytes.subarray(0, AT.checksum)))) throw damaged();
  const cost = { memoryKiB: view.getUint32(AT.memoryKiB), passes: view.getUint32(AT.passes) };
  if (cost.memoryKiB > HIGHEST_COST.memoryKiB || cost.passes > HIGHEST_COST.passes) throw damaged();
  return { bytes, salt: bytes.slice(AT.salt, AT.checksum), cost: cost.passes > 0 ? cost : null };
}
