import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyLink } from '@/components/body/BodyLink';
import { CountedDays } from '@/components/body/CountedDays';
import { MaintenanceEstimate } from '@/components/body/MaintenanceCard';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { Screen } from '@/components/ui/Screen';
import { useMaintenance } from '@/hooks/body/use-maintenance';
import type { TimeRange } from '@/src/types/core';

export default function MaintenanceScreen(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<TimeRange>('quarter');
  return (
    <Screen title={t('maintenance.title')}>
      <QueryView query={useMaintenance(range)}>
        {(maintenance) => (
          <>
            {maintenance.status === 'ready' && <RangeSelector value={range} onChange={setRange} />}
            <Card className="gap-3">
              <MaintenanceEstimate maintenance={maintenance} />
            </Card>
          </>
        )}
      </QueryView>
      <Notice text={t('maintenance.method')} />
      <RowGroup>
        <BodyLink to="/body/check-in" />
      </RowGroup>
      <CountedDays />
    </Screen>
  );
}
