import { base64 } from '@scure/base';
import type { FileStore } from '@/src/types/files';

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

async function fileAt(path: string): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

async function addressOf(path: string): Promise<string> {
  const file = await fileAt(path);
  if (!addresses.has(path)) addresses.set(path, URL.createObjectURL(file));
  return addresses.get(path)!;
}

async function pathsIn(path: string): Promise<string[]> {
  const [parent, name] = await locate(path);
  const paths: string[] = [];
  for await (const entry of (await parent.getDirectoryHandle(name)).keys()) paths.push(`${path}/${entry}`);
  return paths;
}

export const files: FileStore = {
  writeBase64: async (path, content) => files.write(path, base64.decode(content)),
  async write(path, bytes) {
    const [folder, name] = await locate(path, true);
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
    forgetAddress(path);
  },
  async read(path) {
    const file = await fileAt(path).catch(nullIfMissing);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  list: async (path) => (await pathsIn(path).catch(nullIfMissing)) ?? [],
  async remove(path) {
    forgetAddress(path);
    await locate(path)
      .then(([folder, name]) => folder.removeEntry(name))
      .catch(nullIfMissing);
  },
  uriOf: (path) => addressOf(path).catch(nullIfMissing),
};

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);
