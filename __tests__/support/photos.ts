import type { Files } from '@/src/types/files';
import type { Images } from '@/src/types/images';

export function memoryFiles() {
  const stored = new Map<string, string>();
  const files: Files = {
    writeBase64: async (path, content) => void stored.set(path, content),
    remove: async (path) => void stored.delete(path),
    uriOf: async (path) => (stored.has(path) ? `memory://${path}` : null),
  };
  return { files, stored };
}

/** A picker that always answers the same. An address that ends in `.txt` is no picture. */
export const pickerOf = (picked: string[] | 'denied'): Images => ({
  pick: async () => picked,
  async shrink(uri) {
    if (uri.endsWith('.txt')) throw new Error('Not an image');
    return `small ${uri}`;
  },
});
