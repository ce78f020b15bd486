import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LoadError } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useMetricText } from '@/hooks/body/use-metric-text';
import { useReadings } from '@/hooks/body/use-readings';
import { useFormat } from '@/hooks/ui/use-format';
import type { Metric, Reading } from '@/src/types/readings';
import { FigureLine } from './FigureLine';
import { ReadingChart } from './ReadingChart';

const STAY_PUT = { disabled: true };

interface ReadingListProps {
  metric: Metric;
  onEdit: (reading: Reading) => void;
  empty?: ReactNode;
  /** Above the chart. */
  children: ReactNode;
}

/** One metric's chart and entries. Key it by the metric, so that another's values never show in its unit. */
export function ReadingList({ metric, onEdit, empty, children }: ReadingListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useMetricText();
  const { items, error, retry, loadMore } = useReadings(metric);
  const renderItem = ({ item }: { item: Reading }): ReactElement => {
    const date = format.date(item.date, 'full');
    const figure = text.amount(metric, item.value);
    const detail = 'site' in metric ? text.name(metric) : t(`body.vitals.source.${item.source}`);
    return (
      <View className="px-4 pb-2">
        <Card
          flush
          label={`${date}, ${figure}, ${detail}`}
          onPress={() => onEdit(item)}
          className="px-4 py-2.5"
        >
          <FigureLine name={date} detail={detail} figure={figure} />
        </Card>
      </View>
    );
  };
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      onEndReached={loadMore}
      maintainVisibleContentPosition={STAY_PUT}
      ListHeaderComponent={
        <View className="gap-3 p-4 pb-3">
          {children}
          {items?.length === 0 && empty}
          {Boolean(items?.length) && (
            <>
              <ReadingChart metric={metric} />
              <SectionLabel title={t('body.entries')} />
            </>
          )}
          {error && <LoadError error={error} onRetry={retry} />}
        </View>
      }
    />
  );
}
