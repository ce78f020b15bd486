import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/LineChart';
import { RangeSelector } from '@/components/ui/RangeSelector';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { DatedValue, TimeRange } from '@/src/types/core';
import type { LiftResult, ProgressMetric } from '@/src/types/history';
import type { Exercise } from '@/src/types/training';
import { rangeStart } from '@/src/utils/local-day';
import { shownValue } from '@/src/utils/training/measures';
import { metricsOf, metricUnit, pointsOf } from '@/src/utils/training/progress-chart';

interface ProgressChartProps {
  exercise: Exercise;
  /** At least one, oldest first. */
  results: readonly LiftResult[];
}

export function ProgressChart({ exercise, results }: ProgressChartProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
  const today = useToday();
  const [chosen, setChosen] = useState<ProgressMetric>();
  const isRecent = results.at(-1)!.date >= rangeStart('quarter', today);
  const [range, setRange] = useState<TimeRange>(isRecent ? 'halfYear' : 'all');
  const metrics = metricsOf(results);
  const metric = metrics.find((candidate) => candidate === chosen) ?? metrics[0];
  if (!metric) return null;

  const points = pointsOf(results, metric, rangeStart(range, today));
  const unit = metricUnit(metric, exercise, text.unit(exercise));
  const describe = ({ value }: DatedValue): string =>
    metric === 'volumeKg'
      ? format.weight(value, text.unit(exercise), 0)
      : text.recordValue(metric, value, exercise);
  return (
    <Card className="gap-3">
      <Segments
        label={t('history.exercise.metric')}
        options={metrics.map((value) => ({ value, label: t(`history.exercise.metrics.${value}`) }))}
        value={metric}
        onChange={setChosen}
      />
      {points.length === 0 ? (
        <Text variant="small" tone="muted" className="py-8 text-center">
          {t('history.exercise.noPoints')}
        </Text>
      ) : (
        <LineChart
          points={points.map(({ date, value }) => ({ date, value: shownValue(value, unit) }))}
          summary={t('history.exercise.chartSummary', {
            count: points.length,
            first: describe(points[0]!),
            last: describe(points.at(-1)!),
          })}
        />
      )}
      <RangeSelector value={range} onChange={setRange} />
    </Card>
  );
}
