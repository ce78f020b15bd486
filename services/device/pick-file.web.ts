import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/src/types/streams';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    stream: () => file.stream(),
    discard: () => URL.revokeObjectURL(uri),
  };
}
