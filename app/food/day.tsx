import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NutrientDetails } from '@/components/nutrition/day/NutrientDetails';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useDiaryWeek } from '@/hooks/nutrition/diary/use-diary';
import { useDiaryRoute } from '@/hooks/nutrition/diary/use-diary-route';
import { useFormat } from '@/hooks/ui/use-format';

export default function NutrientsScreen(): ReactElement {
  const { t } = useTranslation();
  const { date } = useDiaryRoute();
  return (
    <Screen
      title={`${t('diary.detail.title')}, ${useFormat().date(date, 'dayMonth')}`}
      actions={
        <TextButton
          tone="onHeader"
          title={t('diary.targets.title')}
          onPress={() => router.navigate('/food/targets')}
        />
      }
    >
      <QueryView query={useDiaryWeek(date)}>
        {(week) => <NutrientDetails date={date} week={week} />}
      </QueryView>
    </Screen>
  );
}
