import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError, Skeleton } from '@/components/ui/QueryView';
import { useRecordPages } from '@/hooks/stats/use-training-stats';
import type { TimeRange } from '@/src/types/core';
import type { ExerciseRecords } from '@/src/types/stats';
import { RecordRow } from './RecordRow';

const CONTENT = { padding: 14 };
const FREE_SCROLLING = { disabled: true };

const renderRow: ListRenderItem<ExerciseRecords> = ({ item }) => (
  <Card flush className="mb-3 py-1">
    <RecordRow {...item} />
  </Card>
);

export function RecordList({ range, header }: { range: TimeRange; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { items, error, retry, loadMore } = useRecordPages(range);
  const empty = items ? (
    <EmptyState icon={Trophy} title={t('stats.records.none')} message={t('stats.records.empty')} />
  ) : (
    <Skeleton />
  );
  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      keyExtractor={({ exercise }) => exercise.id}
      onEndReached={loadMore}
      maintainVisibleContentPosition={FREE_SCROLLING}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={header}
      ListEmptyComponent={error ? null : empty}
      ListFooterComponent={error && <LoadError error={error} onRetry={retry} />}
    />
  );
}
