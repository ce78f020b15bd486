import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/use-format';
import { currentTime } from '@/hooks/ui/use-now';
import type { WorkoutOverview } from '@/src/types/history';
import { localDateOf } from '@/src/utils/local-day';
import { useTrainingText } from './use-training-text';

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
  const text = useTrainingText();
  const title = text.workoutTitle(workout);
  const isThisYear = workout.date.slice(0, 4) === localDateOf(currentTime()).slice(0, 4);
  const day = format.date(workout.date, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear');
  const figures = [
    workout.endedAt !== null &&
      workout.endedAt > workout.startedAt &&
      text.duration(workout.endedAt - workout.startedAt),
    t('workout.setCount', { count: workout.workSets }),
    workout.volumeKg > 0 && text.volume(workout.volumeKg),
  ]
    .filter(Boolean)
    .join(' · ');
  const exerciseNames = workout.exercises.map(text.exercise);
  return { title, day, figures, label: `${title}, ${day}, ${figures}`, exerciseNames };
}
