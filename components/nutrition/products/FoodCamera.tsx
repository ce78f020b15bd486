import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { useCameraAccess } from '@/hooks/nutrition/use-camera-access';
import { readBarcode } from '@/src/utils/nutrition/barcode';

const RETAIL_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface FoodCameraProps {
  /** Gets the normalised code, many times a second for as long as it is in view. Null stops the detection. */
  onBarcode: ((barcode: string) => void) | null;
  ref?: Ref<CameraView>;
}

/** The back camera, or why it cannot be shown. */
export function FoodCamera({ onBarcode, ref }: FoodCameraProps): ReactElement {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  if (access === 'denied') return <PermissionNotice text={t('foods.scan.denied')} />;
  if (failed) return <Notice text={t('foods.scan.noCamera')} hue="accent" />;
  const report = ({ data }: { data: string }): void => {
    const barcode = readBarcode(data);
    if (barcode) onBarcode?.(barcode);
  };
  return (
    <View className="aspect-[4/3] items-center justify-center overflow-hidden rounded-2xl bg-scrim">
      {access === 'granted' && focused && (
        <CameraView
          ref={ref}
          style={StyleSheet.absoluteFill}
          enableTorch={torch}
          barcodeScannerSettings={RETAIL_CODES}
          onBarcodeScanned={onBarcode ? report : undefined}
          onMountError={() => setFailed(true)}
        />
      )}
      <View
        role="img"
        aria-label={t('foods.scan.aim')}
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
