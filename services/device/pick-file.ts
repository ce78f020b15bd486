import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { ByteStream, PickedFile } from '@/src/types/streams';
import { discardTemporary } from './files';

/** expo-file-system's own stream reads a kilobyte at a time. */
const READ_BYTES = 256 * 1024;

function streamOf(file: File): ByteStream {
  const handle = file.open(FileMode.ReadOnly);
  return new ReadableStream({
    pull(controller) {
      const bytes = handle.readBytes(READ_BYTES);
      if (bytes.length > 0) return controller.enqueue(bytes);
      handle.close();
      controller.close();
    },
    cancel: () => handle.close(),
  });
}

/** Null when the user cancels. Any type is offered, because storage providers label files unreliably. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    bytes: () => file.bytes(),
    stream: () => streamOf(file),
    discard: () => discardTemporary(asset.uri),
  };
}
