import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { prepareBarcodeDecoder } from '@/services/device/barcode-decoder';

export type CameraAccess = 'asking' | 'granted' | 'denied';

/** Asks on first use, and looks again when the user comes back from the system's Settings. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    Promise.all([Camera.requestCameraPermissionsAsync(), prepareBarcodeDecoder()]).then(
      ([{ granted }]) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
    const resumed = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setAccess('granted');
    });
    return () => resumed?.remove();
  }, []);
  return access;
}
