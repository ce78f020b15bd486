import type { OutgoingFile } from '@/src/types/backup';

const DOWNLOAD_START_MS = 60_000;

/** Each piece becomes a Blob at once, which the browser can move out of memory. */
export async function createOutgoingFile(name: string): Promise<OutgoingFile | null> {
  const parts: Blob[] = [];
  return {
    append: (bytes) => void parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
    finish() {
      const href = URL.createObjectURL(new Blob(parts.splice(0), { type: 'application/octet-stream' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    },
    abandon: () => void parts.splice(0),
  };
}
