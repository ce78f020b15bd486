import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Gunzip } from 'fflate';
import type { CatalogFile } from '@/src/types/catalogs';
import { UserError } from '@/src/utils/messages';
import { forEachPiece } from '@/src/utils/streams';

/** Three times the largest published catalog, unpacked. */
export const CATALOG_LIMIT_MB = 250;
/** A SQLite file starts with "S". */
const GZIP_FIRST_BYTE = 0x1f;

function refuseAboveLimit(bytes: number): void {
  if (bytes > CATALOG_LIMIT_MB * 1e6)
    throw new UserError('catalogs.errors.tooLarge', { limit: CATALOG_LIMIT_MB });
}

/** Checks and unpacks a file piece by piece, so it is never in memory as a whole. */
export async function receive(
  file: CatalogFile,
  write: (bytes: Uint8Array) => void,
  onReceived: (bytes: number) => void,
): Promise<void> {
  const hash = file.sha256 ? sha256.create() : null;
  let [received, written] = [0, 0];
  let gunzip: Gunzip | null = null;
  const unpacked: Uint8Array[] = [];

  const pass = (piece: Uint8Array, last: boolean): void => {
    try {
      if (gunzip) gunzip.push(piece, last);
      else unpacked.push(piece);
    } catch (cause) {
      throw new UserError('catalogs.errors.damaged', undefined, { cause });
    }
    for (const bytes of unpacked.splice(0)) {
      refuseAboveLimit((written += bytes.length));
      if (bytes.length > 0) write(bytes);
    }
  };

  await forEachPiece(file.stream, (piece) => {
    if (received === 0 && piece[0] === GZIP_FIRST_BYTE) gunzip = new Gunzip((bytes) => unpacked.push(bytes));
    received += piece.length;
    refuseAboveLimit(Math.max(received, file.size ?? 0));
    onReceived(received);
    hash?.update(piece);
    pass(piece, false);
  });
  if (hash && bytesToHex(hash.digest()) !== file.sha256) throw new UserError('catalogs.errors.checksum');
  pass(new Uint8Array(), true);
}
