import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardOrder } from '@/components/stats/CardOrder';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function StatsCardsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('stats.layout.title')}>
      <Text variant="small" tone="muted" className="px-1">
        {t('stats.layout.hint')}
      </Text>
      <CardOrder />
    </Screen>
  );
}
