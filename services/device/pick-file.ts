import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/src/types/streams';
import { streamOf } from './file-stream';
import { discardTemporary } from './files';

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
