import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/ui/QueryView';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useWeightHistory } from '@/hooks/body/use-weigh-ins';
import { useFormat } from '@/hooks/ui/use-format';
import type { WeightHistory } from '@/src/types/body';
import type { TimeRange } from '@/src/types/core';
import { DetailCard } from '@/components/ui/DetailCard';
import { TrendChart } from './TrendChart';

export function WeightTrend({ history: { trend, pace, points } }: { history: WeightHistory }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const body = useBodyFormat();
  if (!trend) return <Text tone="muted">{t('bodyweight.empty')}</Text>;
  const [first] = points;
  return (
    <>
      <View className="flex-row gap-2">
        <StatTile
          label={t('bodyweight.trend')}
          value={body.trend(trend.trendKg)}
          detail={t('bodyweight.asOf', { date: format.date(trend.date, 'dayMonthYear') })}
        />
        <StatTile
          label={t('bodyweight.perWeek')}
          value={pace ? body.change(pace.kgPerWeek, 2) : '–'}
          detail={t(pace ? 'bodyweight.recently' : 'bodyweight.needsWeek')}
        />
      </View>
      {first ? (
        <TrendChart
          points={points}
          summary={t(points.length > 1 ? 'bodyweight.chart' : 'bodyweight.chartOfOne', {
            change: body.change(trend.trendKg - first.trendKg),
            date: format.date(first.date, 'dayMonthYear'),
          })}
        />
      ) : (
        <Text tone="muted">{t('bodyweight.emptyRange')}</Text>
      )}
    </>
  );
}

export function WeightTrendCard({ range }: { range: TimeRange }): ReactElement {
  const { t } = useTranslation();
  const body = useBodyFormat();
  return (
    <QueryView query={useWeightHistory(range)}>
      {(history) => (
        <DetailCard
          title={t('bodyweight.trendTitle')}
          spoken={history.trend ? body.trend(history.trend.trendKg) : t('bodyweight.empty')}
          href="/body"
        >
          <WeightTrend history={history} />
        </DetailCard>
      )}
    </QueryView>
  );
}
