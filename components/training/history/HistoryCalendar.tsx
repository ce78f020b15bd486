import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { MonthCalendar, type DayMark } from '@/components/ui/MonthCalendar';
import { LoadError } from '@/components/ui/QueryView';
import { useTrainedDays } from '@/hooks/training/use-history';
import type { LocalDate } from '@/src/types/core';

/** Where History stands: a month, and perhaps one of its days. */
export interface HistoryPlace {
  month: LocalDate;
  day: LocalDate | null;
}

export interface HistoryPlaceProps {
  place: HistoryPlace;
  onMove: (place: HistoryPlace) => void;
}

export function HistoryCalendar({ place: { month, day }, onMove }: HistoryPlaceProps): ReactElement {
  const { t } = useTranslation();
  const { data: days = [], error, refetch } = useTrainedDays(month);
  if (error) return <LoadError error={error} onRetry={refetch} />;
  const marks = days.map(({ date, workouts }): [LocalDate, DayMark] => [
    date,
    { hue: 'primary', meaning: t('history.workouts', { count: workouts }) },
  ]);
  return (
    <Card flush>
      <MonthCalendar
        month={month}
        onMonthChange={(next) => onMove({ month: next, day: null })}
        marks={Object.fromEntries(marks)}
        selected={day}
        onSelect={(date) => onMove({ month, day: date === day ? null : date })}
      />
    </Card>
  );
}
