import type { ByteStream } from './streams';

export const CATALOG_IDS = ['bls', 'exercises'] as const;
export type CatalogId = (typeof CATALOG_IDS)[number];

/** A catalog's bytes, gzipped or not. A picked file has no checksum or count to compare with. */
export interface CatalogFile {
  stream: ByteStream;
  size: number | null;
  sha256?: string;
  entryCount?: number;
}

export type CatalogProgress =
  | { step: 'connecting' | 'checking' }
  | { step: 'receiving'; bytes: number; size: number | null }
  | { step: 'installing'; share: number };
