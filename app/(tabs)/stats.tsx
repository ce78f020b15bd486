import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyLink } from '@/components/body/BodyLink';
import { MaintenanceCard } from '@/components/body/MaintenanceCard';
import { WeightTrendCard } from '@/components/body/WeightTrendCard';
import { RowGroup } from '@/components/ui/ListRow';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { Screen } from '@/components/ui/Screen';
import type { TimeRange } from '@/src/types/core';

export default function StatsTab(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<TimeRange>('quarter');
  return (
    <Screen tab title={t('common.tabs.stats')}>
      <RangeSelector value={range} onChange={setRange} />
      <MaintenanceCard range={range} />
      <WeightTrendCard range={range} />
      <RowGroup>
        <BodyLink to="/body" />
      </RowGroup>
    </Screen>
  );
}
