import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LoadError } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useWeighInList } from '@/hooks/body/use-weigh-ins';
import { useFormat } from '@/hooks/ui/use-format';
import type { ListedWeighIn, WeighIn } from '@/src/types/body';

const PAGE_SIZE = 60;
const STAY_PUT = { disabled: true };

type OnEdit = (weighIn: WeighIn) => void;

const Row = memo(function Row({ weighIn, onEdit }: { weighIn: ListedWeighIn; onEdit: OnEdit }): ReactElement {
  const { t } = useTranslation();
  const body = useBodyFormat();
  const date = useFormat().date(weighIn.date, 'full');
  const weight = body.weight(weighIn.weightKg);
  const detail =
    weighIn.use === 'counted'
      ? t('bodyweight.trendAt', { weight: body.trend(weighIn.trendKg!) })
      : t(`bodyweight.use.${weighIn.use}`);
  return (
    <View className="px-4 pb-2">
      <Card
        flush
        label={`${date}, ${weight}, ${detail}`}
        onPress={() => onEdit(weighIn)}
        className="flex-row items-center gap-3 px-4 py-2.5"
      >
        <View className="flex-1">
          <Text variant="smallStrong">{date}</Text>
          <Text variant="caption" tone={weighIn.use === 'typo' ? 'danger' : 'muted'}>
            {detail}
          </Text>
        </View>
        <Text variant="heading" tabular>
          {weight}
        </Text>
      </Card>
    </View>
  );
});

/** Every weigh-in, newest first, below its children. */
export function WeighInList({ children, onEdit }: { children: ReactNode; onEdit: OnEdit }): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data = [], error, refetch } = useWeighInList(limit);
  return (
    <FlashList
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Row weighIn={item} onEdit={onEdit} />}
      onEndReached={() => data.length === limit && setLimit(2 * limit)}
      maintainVisibleContentPosition={STAY_PUT}
      ListHeaderComponent={
        <View className="gap-3 p-4 pb-3">
          {children}
          {data.length > 0 && <SectionLabel title={t('bodyweight.weighIns')} />}
          {error && <LoadError error={error} onRetry={refetch} />}
        </View>
      }
    />
  );
}
