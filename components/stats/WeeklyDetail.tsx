import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useRouteRange } from '@/hooks/stats/use-route-range';
import { useTrainingWeeks } from '@/hooks/stats/use-training-stats';
import type { WeeklyMetric } from '@/src/types/stats';
import { WeeklyBars, WeeklyChart, WeeklyTiles } from './WeeklyFigures';

const BARS = 14;

export function WeeklyDetail({ metric }: { metric: WeeklyMetric }): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useRouteRange();
  return (
    <>
      <RangeSelector value={range} onChange={setRange} />
      <QueryView query={useTrainingWeeks(range)}>
        {(weeks) =>
          weeks.length === 0 ? (
            <Notice text={t('stats.weeks.empty')} />
          ) : (
            <>
              <Card className="gap-3">
                <WeeklyTiles weeks={weeks} metric={metric} />
                <WeeklyChart weeks={weeks} metric={metric} />
              </Card>
              <SectionLabel title={t('stats.weeks.latest')} />
              <Card>
                <WeeklyBars weeks={weeks} metric={metric} count={BARS} />
              </Card>
            </>
          )
        }
      </QueryView>
      <Text variant="caption" tone="muted" className="px-1">
        {metric === 'volumeKg' && `${t('stats.weeks.volumeRule')} `}
        {t('stats.weeks.rule')}
      </Text>
    </>
  );
}
