import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/LineChart';
import { QueryView } from '@/components/ui/QueryView';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { Text } from '@/components/ui/Text';
import { useMetricText } from '@/hooks/body/use-metric-text';
import { useReadingPoints } from '@/hooks/body/use-readings';
import { useFormat } from '@/hooks/ui/use-format';
import type { DatedValue, TimeRange } from '@/src/types/core';
import type { Metric } from '@/src/types/readings';

function Plot({ metric, points }: { metric: Metric; points: DatedValue[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useMetricText();
  const [first] = points;
  if (!first) return <Text tone="muted">{t('body.emptyRange')}</Text>;
  const values = points.map(({ value }) => value);
  const date = format.date(first.date, 'dayMonthYear');
  const lowest = text.amount(metric, Math.min(...values));
  const highest = text.amount(metric, Math.max(...values));
  return (
    <LineChart
      points={points.map((point) => ({ ...point, value: text.plotted(metric, point.value) }))}
      summary={
        points.length > 1
          ? t('body.chart', { lowest, highest, date })
          : t('body.chartOfOne', { value: lowest, date })
      }
    />
  );
}

export function ReadingChart({ metric }: { metric: Metric }): ReactElement {
  const [range, setRange] = useState<TimeRange>('site' in metric ? 'year' : 'month');
  return (
    <>
      <RangeSelector value={range} onChange={setRange} />
      <Card>
        <QueryView query={useReadingPoints(metric, range)}>
          {(points) => <Plot metric={metric} points={points} />}
        </QueryView>
      </Card>
    </>
  );
}
