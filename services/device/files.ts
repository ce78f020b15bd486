import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/src/types/files';

const fileAt = (path: string): File => new File(Paths.document, path);

function removeIfPresent(file: File): void {
  if (file.exists) file.delete();
}

function createdAt(path: string): File {
  const file = fileAt(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const files: FileStore = {
  writeBase64: async (path, content) => createdAt(path).write(content, { encoding: 'base64' }),
  write: async (path, bytes) => createdAt(path).write(bytes),
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  async list(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? folder.list().map(({ name }) => `${path}/${name}`) : [];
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
