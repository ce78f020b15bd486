import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/QueryView';
import { useBarcodeScan } from '@/hooks/nutrition/use-barcode-scan';
import { goBack } from '@/hooks/ui/go-back';
import { explainLoadError } from '@/src/i18n/i18n';
import type { PlateCameraProps } from '@/src/types/capture';
import type { MealSlot } from '@/src/types/diary';
import { labelOfFood } from '@/src/utils/nutrition/food-label';
import { LogFoodSheet } from '../add/LogFoodSheet';
import { BarcodeEntry } from './BarcodeEntry';
import { FoodCamera } from './FoodCamera';
import { LabelRow } from './LabelRow';
import { ProductCredit } from './ProductCredit';
import { ReviewSheet } from './ReviewSheet';

interface BarcodeScannerProps {
  slot: MealSlot;
  shutter?: PlateCameraProps['ref'];
  /** Another sheet covers the camera. */
  paused: boolean;
}

export function BarcodeScanner({ slot, shutter, paused }: BarcodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const scan = useBarcodeScan();
  const { food, sheet } = scan;
  return (
    <>
      <FoodCamera shutter={shutter} onBarcode={paused || sheet || scan.pending ? null : scan.sight} />
      {scan.pending && <Skeleton />}
      {scan.error && (
        <>
          <Notice
            text={explainLoadError(scan.error)}
            hue="accent"
            icon={WifiOff}
            action={{ title: t('common.retry'), onPress: scan.retry }}
          />
          <Button title={t('foods.scan.enterLabel')} variant="tinted" size="small" onPress={scan.edit} />
        </>
      )}
      {food && (
        <Card flush>
          <LabelRow label={labelOfFood(food)} onPress={() => scan.log(food)}>
            <IconButton
              icon={Pencil}
              label={t('foods.review.open', { name: food.name })}
              onPress={scan.edit}
            />
          </LabelRow>
        </Card>
      )}
      <BarcodeEntry onSubmit={scan.lookUp} />
      {food?.source === 'off' && <ProductCredit />}
      {food && sheet === 'log' && (
        <LogFoodSheet food={food} {...slot} origin="barcode" onClose={scan.close} onLogged={goBack} />
      )}
      {sheet && sheet !== 'log' && <ReviewSheet review={sheet} onClose={scan.close} onSaved={scan.log} />}
    </>
  );
}
