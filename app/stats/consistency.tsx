import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeeklyDetail } from '@/components/stats/WeeklyDetail';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

export default function ConsistencyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('stats.cards.consistency')}>
      <WeeklyDetail metric="workouts" />
      <RowGroup>
        <ListRow title={t('history.title')} onPress={() => router.navigate('/history')} />
      </RowGroup>
    </Screen>
  );
}
