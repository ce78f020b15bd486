import { base64 } from '@scure/base';
import type { Files } from '@/src/types/files';

const ROOT = 'documents';

/** One address for each file, so that showing it again holds no more memory. */
const addresses = new Map<string, string>();

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = [ROOT, ...path.split('/')];
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create });
  return [folder, names.at(-1)!];
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function forgetAddress(path: string): void {
  const address = addresses.get(path);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(path);
}

async function addressOf(path: string): Promise<string> {
  const [folder, name] = await locate(path);
  const file = await (await folder.getFileHandle(name)).getFile();
  if (!addresses.has(path)) addresses.set(path, URL.createObjectURL(file));
  return addresses.get(path)!;
}

export const files: Files = {
  async writeBase64(path, content) {
    const [folder, name] = await locate(path, true);
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(new Uint8Array(base64.decode(content)));
    await stream.close();
    forgetAddress(path);
  },
  async remove(path) {
    forgetAddress(path);
    await locate(path)
      .then(([folder, name]) => folder.removeEntry(name))
      .catch(nullIfMissing);
  },
  uriOf: (path) => addressOf(path).catch(nullIfMissing),
};

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);
