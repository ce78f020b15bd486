import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import type { Images } from '@/src/types/images';
import { discardTemporary } from './files';

const JPEG_QUALITY = 0.8;

const sources = {
  camera: { requestAccess: requestCameraPermissionsAsync, launch: launchCameraAsync },
  library: { requestAccess: requestMediaLibraryPermissionsAsync, launch: launchImageLibraryAsync },
};

/** Only the pixels are drawn into the new file, which is what removes the location. */
async function reencode(uri: string, longestEdge: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, longestEdge / Math.max(original.width, original.height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const image = await context
    .resize({ width: scaled(original.width), height: scaled(original.height) })
    .renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  // A decoded photo holds tens of megabytes that the garbage collector does not see.
  for (const held of [original, image, context]) held.release();
  discardTemporary(saved.uri);
  return saved.base64!;
}

export const images: Images = {
  async pick(source, limit) {
    const { requestAccess, launch } = sources[source];
    if (!(await requestAccess()).granted) return 'denied';
    const { assets } = await launch({
      mediaTypes: 'images',
      allowsMultipleSelection: source === 'library' && limit > 1,
      selectionLimit: limit,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
  shrink: (uri, longestEdge) => reencode(uri, longestEdge).finally(() => discardTemporary(uri)),
};
