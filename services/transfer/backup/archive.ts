// A backup is a header and numbered chunks, each sealed together with the header and its number. Chunks form
// parts, and an empty chunk ends a part. So nothing can be changed, moved or left out unnoticed.
import { argon2idAsync } from '@noble/hashes/argon2.js';
import { concatBytes, createView } from '@noble/hashes/utils.js';
import type { Cipher, Cryptography, ReportProgress } from '@/src/types/backup';
import type { ByteReader } from '@/src/utils/byte-reader';
import { UserError } from '@/src/utils/messages';
import { createHeader, damaged, readHeader, sameBytes, uint32, type Header, type KeyCost } from './header';

export const CHUNK_BYTES = 256 * 1024;
export const BACKUP_LIMIT_GB = 2;

const CHECKSUM_BYTES = 32;
const KEY_BYTES = 32;
const KEY_WORK_SLICE_MS = 100;

export interface Lock {
  cryptography: Cryptography;
  passphrase: string | null;
  report: ReportProgress;
}

export function refuseAboveLimit(bytes: number): void {
  if (bytes > BACKUP_LIMIT_GB * 2 ** 30)
    throw new UserError('backup.errors.tooLarge', { limit: BACKUP_LIMIT_GB });
}

/** Without a passphrase, a checksum takes the place of the encryption. */
function checksumming({ sha256 }: Cryptography): Cipher {
  return {
    seal: async (plain, context) => concatBytes(plain, await sha256(concatBytes(context, plain))),
    async open(sealed, context) {
      const plain = sealed.slice(0, -CHECKSUM_BYTES);
      const checksum = await sha256(concatBytes(context, plain));
      if (!sameBytes(checksum, sealed.subarray(plain.length))) throw new Error('The checksum differs');
      return plain;
    },
  };
}

async function cipherOf({ cost, salt }: Header, { cryptography, passphrase, report }: Lock): Promise<Cipher> {
  if (!cost) return checksumming(cryptography);
  // Keyboards differ in how they compose a letter such as "ü".
  const key = await argon2idAsync((passphrase ?? '').normalize('NFKC'), salt, {
    m: cost.memoryKiB,
    t: cost.passes,
    p: 1,
    dkLen: KEY_BYTES,
    asyncTick: KEY_WORK_SLICE_MS,
    onProgress: (share) => report({ step: 'key', share }),
  });
  return cryptography.aesGcm(key);
}

export interface ArchiveWriter {
  /** Adds to the open part. */
  write(bytes: Uint8Array): Promise<void>;
  endPart(): Promise<void>;
}

export async function startArchive(
  append: (bytes: Uint8Array) => void,
  lock: Lock,
  cost: KeyCost,
): Promise<ArchiveWriter> {
  const header = createHeader(lock.cryptography, lock.passphrase ? cost : null);
  const cipher = await cipherOf(header, lock);
  let [index, size] = [0, header.bytes.length];
  const writeChunk = async (plain: Uint8Array): Promise<void> => {
    const sealed = await cipher.seal(plain, concatBytes(header.bytes, uint32(index++)));
    for (const bytes of [uint32(sealed.length), sealed]) {
      refuseAboveLimit((size += bytes.length));
      append(bytes);
    }
  };
  append(header.bytes);
  // It tells a wrong passphrase from damage further on.
  await writeChunk(header.salt);
  return {
    async write(bytes) {
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
        await writeChunk(bytes.slice(at, at + CHUNK_BYTES));
    },
    endPart: () => writeChunk(new Uint8Array()),
  };
}

export interface ArchiveReader {
  /** Hands over the next part chunk by chunk. */
  readPart(consume: (bytes: Uint8Array) => void): Promise<void>;
  expectEnd(): Promise<void>;
}

export async function openArchive(reader: ByteReader, lock: Lock): Promise<ArchiveReader> {
  const header = await readHeader(reader);
  const cipher = await cipherOf(header, lock);
  let index = 0;
  const takeExactly = async (count: number): Promise<Uint8Array> => {
    const bytes = await reader.take(count);
    if (bytes.length < count) throw damaged();
    return bytes;
  };
  const readChunk = async (failure: (cause: unknown) => UserError): Promise<Uint8Array> => {
    const length = createView(await takeExactly(4)).getUint32(0);
    if (length > CHUNK_BYTES + CHECKSUM_BYTES) throw damaged();
    return cipher
      .open(await takeExactly(length), concatBytes(header.bytes, uint32(index++)))
      .catch((cause: unknown) => {
        throw failure(cause);
      });
  };
  await readChunk(header.cost ? () => new UserError('backup.errors.wrongPassphrase') : damaged);
  return {
    async readPart(consume) {
      for (let bytes = await readChunk(damaged); bytes.length > 0; bytes = await readChunk(damaged))
        consume(bytes);
    },
    async expectEnd() {
      if ((await reader.take(1)).length > 0) throw damaged();
    },
  };
}
