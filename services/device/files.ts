import { File, Paths } from 'expo-file-system';
import type { Files } from '@/src/types/files';

const fileAt = (path: string): File => new File(Paths.document, path);

function removeIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const files: Files = {
  async writeBase64(path, content) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding: 'base64' });
  },
  remove: async (path) => removeIfPresent(fileAt(path)),
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },
};

/** Deletes a copy that a picker or the camera left in the cache. Anything else is left alone. */
export function discardTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) removeIfPresent(new File(uri));
}
