import { Asset } from 'expo-asset';
import decoderFile from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(decoderFile).uri };

/** Left alone, the decoder that expo-camera uses in browsers fetches its code from a CDN. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
