import type { ByteStream } from '@/src/types/streams';

export interface ByteReader {
  /** The next `count` bytes in an array of their own; fewer only where the stream ends. */
  take(count: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export function byteReader(stream: ByteStream): ByteReader {
  const reader = stream.getReader();
  let unread: Uint8Array = new Uint8Array();
  return {
    async take(count) {
      const bytes = new Uint8Array(count);
      for (let filled = 0; filled < count;) {
        if (unread.length === 0) {
          const next = await reader.read();
          if (next.done) return bytes.slice(0, filled);
          unread = next.value;
        }
        const piece = unread.subarray(0, count - filled);
        bytes.set(piece, filled);
        filled += piece.length;
        unread = unread.subarray(piece.length);
      }
      return bytes;
    },
    close: () => reader.cancel().catch(() => undefined),
  };
}
