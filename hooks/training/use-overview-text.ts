import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import { currentTime } from '@/hooks/ui/use-now';
import type { WorkoutOverview } from '@/src/types/history';
import { localDateOf } from '@/src/utils/local-day';

interface OverviewText {
  title: string;
  day: string;
  /** "58 min · 15 sets · 8,400 kg" */
  figures: string;
  /** All of the above, for screen readers. */
  label: string;
  exerciseNames: string[];
}

export function useOverviewText(workout: WorkoutOverview): OverviewText {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useSettings();
  const title = workout.name ?? t('history.detail.title');
  const isThisYear = workout.date.slice(0, 4) === localDateOf(currentTime()).slice(0, 4);
  const day = format.date(workout.date, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear');
  const figures = [
    t('history.sets', { count: workout.workSets }),
    workout.volumeKg > 0 && format.weight(workout.volumeKg, units, 0),
  ]
    .filter(Boolean)
    .join(' · ');
  const exerciseNames = workout.exercises.map((exercise) => exercise.name);
  return { title, day, figures, label: `${title}, ${day}, ${figures}`, exerciseNames };
}
