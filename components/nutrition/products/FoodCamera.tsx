import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { useDepthCamera } from '@/hooks/nutrition/capture/use-depth-camera';
import { useCameraAccess } from '@/hooks/nutrition/use-camera-access';
import type { PlateCameraProps } from '@/src/types/capture';
import { readBarcode } from '@/src/utils/nutrition/barcode';
import { PlainCamera } from './PlainCamera';

interface FoodCameraProps {
  /** Gets the normalised code, many times a second for as long as it is in view. Null stops the detection. */
  onBarcode: ((barcode: string) => void) | null;
  /** Set when photos are taken too. */
  shutter?: PlateCameraProps['ref'];
}

/** The back camera, or why it cannot be shown. */
export function FoodCamera({ onBarcode, shutter }: FoodCameraProps): ReactElement {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const [depthFailed, setDepthFailed] = useState(false);
  const depth = useDepthCamera(shutter !== undefined && !depthFailed);
  if (access === 'denied') return <PermissionNotice text={t('foods.scan.denied')} />;
  if (failed) return <Notice text={t('foods.scan.noCamera')} hue="accent" />;
  const report = (code: string): void => {
    const barcode = readBarcode(code);
    if (barcode) onBarcode?.(barcode);
  };
  const camera = { ref: shutter, torch, onCode: onBarcode && report };
  const running = access === 'granted' && focused;
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-2xl bg-scrim ${shutter ? 'aspect-[3/4]' : 'aspect-[4/3]'}`}
    >
      {running && depth.Camera && <depth.Camera {...camera} onFailure={() => setDepthFailed(true)} />}
      {running && depth.absent && <PlainCamera {...camera} onFailure={() => setFailed(true)} />}
      <View
        role="img"
        aria-label={t(shutter ? 'capture.aim' : 'foods.scan.aim')}
        className="h-1/2 w-3/4 rounded-2xl border-2 border-on-dark"
      />
      <View className="absolute bottom-2 right-2 rounded-full bg-scrim/60">
        <IconButton
          icon={torch ? FlashlightOff : Flashlight}
          label={t(torch ? 'foods.scan.torchOff' : 'foods.scan.torchOn')}
          tone="onDark"
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}
