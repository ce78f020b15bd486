import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddFood } from '@/components/nutrition/add/AddFood';
import { IconButton } from '@/components/ui/IconButton';
import { useDiaryRoute } from '@/hooks/nutrition/diary/use-diary-route';

export default function AddFoodScreen(): ReactElement {
  const { t } = useTranslation();
  const { date, meal, query } = useDiaryRoute();
  const scan = (): void => router.navigate({ pathname: '/food/scan', params: { date, meal } });
  return (
    <AddFood
      date={date}
      meal={meal}
      query={query}
      tools={<IconButton round icon={ScanBarcode} label={t('diary.add.scan')} onPress={scan} />}
    />
  );
}
