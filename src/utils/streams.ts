import type { ByteStream } from '@/src/types/streams';

const PIECE_BYTES = 64 * 1024;
const BYTES_BETWEEN_PAUSES = 256 * 1024;

/** Hands over a stream in small pieces, with pauses in which the screen can answer. A throw stops the stream. */
export async function forEachPiece(stream: ByteStream, consume: (piece: Uint8Array) => void): Promise<void> {
  const reader = stream.getReader();
  let sincePause = 0;
  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      for (let at = 0; at < read.value.length; at += PIECE_BYTES) {
        const piece = read.value.subarray(at, at + PIECE_BYTES);
        consume(piece);
        sincePause += piece.length;
        if (sincePause < BYTES_BETWEEN_PAUSES) continue;
        sincePause = 0;
        await new Promise((resume) => setTimeout(resume, 0));
      }
    }
  } finally {
    await reader.cancel().catch(() => undefined);
  }
}
