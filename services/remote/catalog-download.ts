import type { CatalogFile } from '@/src/types/catalogs';
import type { ByteStream } from '@/src/types/streams';
import { UserError } from '@/src/utils/messages';
import { manifestSchema } from '@/src/validators/catalogs';

const SILENCE_LIMIT_MS = 30_000;

/** Fetches a catalog's manifest, then starts on the file itself. */
export async function downloadCatalog(
  address: string,
  cancelled: AbortSignal,
  silenceLimitMs = SILENCE_LIMIT_MS,
): Promise<CatalogFile> {
  const silence = new AbortController();
  const signal = AbortSignal.any([cancelled, silence.signal]);

  /** A slow download may take as long as it needs, but not a silent one. */
  async function answer<T>(request: Promise<T>): Promise<T> {
    const timer = setTimeout(() => silence.abort(), silenceLimitMs);
    try {
      return await request;
    } catch (cause) {
      throw new UserError('catalogs.errors.unreachable', undefined, { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  async function get(url: string): Promise<Response> {
    // Expo's fetch streams, where axios on a phone would hold the whole file.
    // eslint-disable-next-line no-restricted-globals
    const response = await answer(fetch(url, { signal, credentials: 'omit' }));
    if (!response.ok) throw new UserError('catalogs.errors.refused', { status: response.status });
    return response;
  }

  const manifestReply = await get(new URL('catalog_manifest.json', address).href);
  const manifest = manifestSchema.safeParse(await answer(manifestReply.json().catch(() => null))).data;
  if (!manifest) throw new UserError('catalogs.errors.noManifest');

  const response = await get(address);
  const reader = response.body!.getReader();
  const stream: ByteStream = new ReadableStream({
    async pull(controller) {
      const read = await answer(reader.read());
      if (read.done) controller.close();
      else controller.enqueue(read.value);
    },
    cancel: () => silence.abort(),
  });
  return {
    stream,
    size: manifest.download_size_bytes ?? (Number(response.headers.get('content-length')) || null),
    sha256: manifest.download_sha256 ?? manifest.db_sha256,
    entryCount: manifest.expected_food_count,
  };
}
