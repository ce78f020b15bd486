import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMealCapture } from '@/hooks/nutrition/capture/use-meal-capture';
import { useSettings } from '@/hooks/settings/use-settings';
import type { PlateCamera } from '@/src/types/capture';
import type { MealSlot } from '@/src/types/diary';
import { BarcodeScanner } from '../products/BarcodeScanner';
import { DescribeSheet } from './DescribeSheet';
import { MealReview } from './MealReview';

/** One camera for barcodes and plates. Without an analyzer it is the barcode scanner alone. */
export function MealCapture({ slot }: { slot: MealSlot }): ReactElement {
  const { t } = useTranslation();
  const { aiEnabled } = useSettings();
  const search = (query: string): void =>
    router.dismissTo({ pathname: '/food/add', params: { ...slot, query } });
  const { takes, analyzing, suggestions, photograph, describe, reset } = useMealCapture(search);
  const camera = useRef<PlateCamera>(null);
  const [description, setDescription] = useState('');
  const [describing, setDescribing] = useState(false);
  const discardDescription = (): void => {
    setDescription('');
    setDescribing(false);
  };
  if (suggestions) return <MealReview slot={slot} suggestions={suggestions} onRetake={reset} />;
  if (analyzing)
    return (
      <Screen
        title={t('capture.title')}
        footer={<Button title={t('common.cancel')} variant="secondary" onPress={reset} />}
      >
        <Notice text={t('capture.analyzing')} />
        <Skeleton />
      </Screen>
    );
  const controls = takes?.text && (
    <View className="flex-row gap-2">
      <Button
        title={t('capture.describe.open')}
        icon={Mic}
        variant={takes.photo ? 'secondary' : 'primary'}
        className="shrink grow"
        onPress={() => setDescribing(true)}
      />
      {takes.photo && (
        <Button
          title={t('capture.photo')}
          label={t('capture.takePhoto')}
          icon={Camera}
          className="shrink grow"
          onPress={() => photograph(camera.current)}
        />
      )}
    </View>
  );
  return (
    <Screen title={t(aiEnabled ? 'capture.title' : 'foods.scan.title')} footer={controls}>
      {aiEnabled && takes?.text === false && (
        <Notice
          text={t('capture.notReady')}
          action={{ title: t('capture.setUp'), onPress: () => router.navigate('/settings/ai') }}
        />
      )}
      {takes && <BarcodeScanner slot={slot} shutter={takes.photo ? camera : undefined} paused={describing} />}
      <Button
        title={t('foods.scan.searchInstead')}
        icon={Search}
        variant="secondary"
        size="small"
        onPress={() => search('')}
      />
      {describing && (
        <DescribeSheet
          text={description}
          onChange={setDescription}
          onClose={discardDescription}
          onSubmit={async () => setDescribing(!(await describe(description.trim())))}
        />
      )}
    </Screen>
  );
}
