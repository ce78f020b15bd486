import { FileMode, type File } from 'expo-file-system';
import type { ByteStream } from '@/src/types/streams';

/** expo-file-system's own stream reads a kilobyte at a time. */
const READ_BYTES = 256 * 1024;

export function streamOf(file: File): ByteStream {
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
