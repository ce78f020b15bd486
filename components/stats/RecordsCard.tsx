import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { useLeadingRecords } from '@/hooks/stats/use-training-stats';
import type { TimeRange } from '@/src/types/core';
import { RecordRow } from './RecordRow';
import { EmptyCard, StatsCard } from './StatsCard';

export function RecordsCard({ range }: { range: TimeRange }): ReactElement {
  const { t } = useTranslation();
  const href = `/stats/records?range=${range}`;
  return (
    <QueryView query={useLeadingRecords(range)}>
      {(leading) =>
        leading.length === 0 ? (
          <EmptyCard card="records" href={href} message={t('stats.records.empty')} />
        ) : (
          <StatsCard card="records" href={href}>
            <View className="pb-2">
              {leading.map((row) => (
                <RecordRow key={row.exercise.id} {...row} />
              ))}
            </View>
          </StatsCard>
        )
      }
    </QueryView>
  );
}
