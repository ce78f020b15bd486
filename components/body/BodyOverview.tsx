import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { useWeightHistory } from '@/hooks/body/use-weigh-ins';
import type { TimeRange } from '@/src/types/core';
import { BodyLink } from './BodyLink';
import { GoalCard } from './GoalCard';
import { WeightTrend } from './WeightTrendCard';

export function BodyOverview(): ReactElement {
  const [range, setRange] = useState<TimeRange>('month');
  return (
    <QueryView query={useWeightHistory(range)}>
      {(history) => (
        <>
          {history.trend && <RangeSelector value={range} onChange={setRange} />}
          <Card className="gap-3">
            <WeightTrend history={history} />
          </Card>
          <GoalCard history={history} />
          <RowGroup>
            <BodyLink to="/body/maintenance" />
            <BodyLink to="/body/check-in" />
            <BodyLink to="/body/goals" />
            <BodyLink to="/body/measurements" />
            <BodyLink to="/body/vitals" />
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}
