import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlateCameraProps } from '@/src/types/capture';

const RETAIL_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** The back camera of any phone. It measures no depth. */
export function PlainCamera({ ref, torch, onCode, onFailure }: PlateCameraProps): ReactElement {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    shoot: async () => ({ uri: (await view.current!.takePictureAsync()).uri, frame: null }),
  }));
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={RETAIL_CODES}
      onBarcodeScanned={onCode ? ({ data }) => onCode(data) : undefined}
      onMountError={onFailure}
    />
  );
}
