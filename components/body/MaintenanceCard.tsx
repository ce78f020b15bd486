import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from '@/components/ui/LineChart';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useBodyFormat } from '@/hooks/body/use-body-format';
import { useMaintenance } from '@/hooks/body/use-maintenance';
import { useFormat } from '@/hooks/ui/use-format';
import type { Maintenance, TdeeState } from '@/src/types/body';
import type { TimeRange } from '@/src/types/core';
import { DAYS_TO_ESTIMATE, likelySpread } from '@/src/utils/body/maintenance-filter';
import { DetailCard } from '@/components/ui/DetailCard';

const bandOf = (state: TdeeState): { low: number; high: number } => ({
  low: state.estimateKcal - likelySpread(state),
  high: state.estimateKcal + likelySpread(state),
});

export function Estimating({ days }: { days: number }): ReactElement {
  const { t } = useTranslation();
  const progress = t('maintenance.progress', { days, needed: DAYS_TO_ESTIMATE });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="figure">{t('maintenance.estimating')}</Text>
        <Text variant="smallStrong" tone="muted">
          {progress}
        </Text>
      </View>
      <ProgressBar label={progress} share={days / DAYS_TO_ESTIMATE} height={8} />
      <Text variant="small" tone="muted">
        {t('maintenance.needs', { needed: DAYS_TO_ESTIMATE })}
      </Text>
    </View>
  );
}

export function MaintenanceEstimate({ maintenance }: { maintenance: Maintenance }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (maintenance.status === 'estimating') return <Estimating days={maintenance.days} />;
  const { current, history } = maintenance;
  const { low, high } = bandOf(current);
  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="hero">{format.number(current.estimateKcal)}</Text>
          <Text tone="muted">{t('maintenance.perDay')}</Text>
        </View>
        <Text variant="smallStrong" tone="secondary">
          {t('maintenance.range', { low: format.number(low), high: format.number(high) })}
        </Text>
      </View>
      <LineChart
        points={history.map((state) => ({
          date: state.date,
          value: state.estimateKcal,
          band: bandOf(state),
        }))}
        height={140}
        summary={t(history.length > 1 ? 'maintenance.chart' : 'maintenance.chartOfOne', {
          change: format.signed(current.estimateKcal - history[0]!.estimateKcal),
          date: format.date(history[0]!.date, 'dayMonthYear'),
        })}
      />
    </>
  );
}

export function MaintenanceCard({ range }: { range: TimeRange }): ReactElement {
  const { t } = useTranslation();
  const body = useBodyFormat();
  return (
    <QueryView query={useMaintenance(range)}>
      {(maintenance) => (
        <DetailCard
          title={t('maintenance.title')}
          spoken={
            maintenance.status === 'ready'
              ? body.kcal(maintenance.current.estimateKcal)
              : t('maintenance.estimating')
          }
          href="/body/maintenance"
        >
          <MaintenanceEstimate maintenance={maintenance} />
        </DetailCard>
      )}
    </QueryView>
  );
}
