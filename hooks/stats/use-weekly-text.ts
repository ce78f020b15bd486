import { useTranslation } from 'react-i18next';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { TrainingWeek, WeeklyMetric } from '@/src/types/stats';
import { finishedWeeks, totalOf, weeklyAverage } from '@/src/utils/stats/weeks';

interface Figure {
  label: string;
  value: string;
  detail: string;
}

interface WeeklyText {
  amount(value: number): string;
  /** The total and the weekly average of at least one week. */
  figures(weeks: readonly TrainingWeek[]): Figure[];
}

export function useWeeklyText(metric: WeeklyMetric): WeeklyText {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
  const isVolume = metric === 'volumeKg';
  const amount = (value: number): string => (isVolume ? text.volume(value) : format.number(value, 1));
  return {
    amount,
    figures(weeks) {
      const average = weeklyAverage(weeks, metric);
      return [
        {
          label: t(isVolume ? 'stats.weeks.total' : 'stats.weeks.workouts'),
          value: amount(totalOf(weeks, metric)),
          detail: t('stats.weeks.since', { date: format.date(weeks[0]!.start, 'dayMonthYear') }),
        },
        {
          label: t('stats.weeks.perWeek'),
          value: average === null ? '–' : amount(average),
          detail:
            average === null
              ? t('stats.weeks.noAverage')
              : t('stats.weeks.average', { count: finishedWeeks(weeks).length }),
        },
      ];
    },
  };
}
