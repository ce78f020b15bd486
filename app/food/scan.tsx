import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarcodeScanner } from '@/components/nutrition/products/BarcodeScanner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/ui/use-now';
import type { MealSlot } from '@/src/types/diary';
import { slotParams } from '@/src/validators/food-label';

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const slot: MealSlot = slotParams.parse(useLocalSearchParams()) ?? { date: today, meal: 'snack' };
  const searchByName = (): void => router.dismissTo({ pathname: '/food/add', params: { ...slot } });
  return (
    <Screen title={t('foods.scan.title')}>
      <BarcodeScanner slot={slot} />
      <Button
        title={t('foods.scan.searchInstead')}
        icon={Search}
        variant="secondary"
        size="small"
        onPress={searchByName}
      />
    </Screen>
  );
}
