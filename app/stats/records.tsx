import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordList } from '@/components/stats/RecordList';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRouteRange } from '@/hooks/stats/use-route-range';

export default function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useRouteRange();
  const header = (
    <View className="gap-3 pb-3">
      <RangeSelector value={range} onChange={setRange} />
      <Text variant="small" tone="muted" className="px-1">
        {t('stats.records.about')}
      </Text>
    </View>
  );
  return (
    <Screen title={t('stats.cards.records')} scroll={false}>
      <RecordList range={range} header={header} />
    </Screen>
  );
}
