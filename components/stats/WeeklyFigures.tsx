import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarList } from '@/components/ui/BarList';
import { LineChart } from '@/components/ui/LineChart';
import { StatTile } from '@/components/ui/StatTile';
import { useSettings } from '@/hooks/settings/use-settings';
import { useWeeklyText } from '@/hooks/stats/use-weekly-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { TrainingWeek, WeeklyMetric } from '@/src/types/stats';
import { finishedWeeks } from '@/src/utils/stats/weeks';
import { fromKg } from '@/src/utils/units';

interface WeeklyProps {
  /** At least one, the running week last. */
  weeks: TrainingWeek[];
  metric: WeeklyMetric;
}

export function WeeklyTiles({ weeks, metric }: WeeklyProps): ReactElement {
  const text = useWeeklyText(metric);
  return (
    <View className="flex-row flex-wrap justify-around gap-x-4 gap-y-2">
      {text.figures(weeks).map((figure) => (
        // A total of eight digits needs more than half the row.
        <View key={figure.label} className="min-w-[35%] grow flex-row">
          <StatTile {...figure} />
        </View>
      ))}
    </View>
  );
}

/** Newest first. */
export function WeeklyBars({ weeks, metric, count }: WeeklyProps & { count: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useWeeklyText(metric);
  const bars = weeks
    .slice(-count)
    .reverse()
    .map((week, index) => ({
      label:
        index === 0
          ? t('stats.weeks.thisWeek')
          : t('stats.weeks.weekOf', { date: format.date(week.start, 'dayMonth') }),
      value: week[metric],
      text: text.amount(week[metric]),
    }));
  return <BarList bars={bars} />;
}

/** The running week would look like a drop, so it is left out. */
export function WeeklyChart({ weeks, metric }: WeeklyProps): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useSettings();
  const text = useWeeklyText(metric);
  const finished = finishedWeeks(weeks);
  if (finished.length < 2) return null;
  const values = finished.map((week) => week[metric]);
  return (
    <LineChart
      fromZero
      points={finished.map(({ start, workouts, volumeKg }) => ({
        date: start,
        value: metric === 'volumeKg' ? fromKg(volumeKg, units) : workouts,
      }))}
      summary={t('stats.weeks.chart', {
        least: text.amount(Math.min(...values)),
        most: text.amount(Math.max(...values)),
      })}
    />
  );
}
