import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeeklyDetail } from '@/components/stats/WeeklyDetail';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

export default function VolumeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('stats.cards.volume')}>
      <WeeklyDetail metric="volumeKg" />
      <RowGroup>
        <ListRow title={t('history.muscles.title')} onPress={() => router.navigate('/history/muscles')} />
      </RowGroup>
    </Screen>
  );
}
