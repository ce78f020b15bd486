import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSettings } from '@/hooks/settings/use-settings';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { Workout } from '@/src/types/training';
import {
  openSuggestions,
  withAllSuggestions,
  type WorkoutContext,
} from '@/src/utils/training/workout-context';

interface SuggestionBannerProps {
  editor: WorkoutEditor;
  workout: Workout;
  context: WorkoutContext;
}

export function SuggestionBanner({ editor, workout, context }: SuggestionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useSettings();
  const open = openSuggestions(workout, context, units);
  if (open.length === 0) return null;
  const allIncreases = open.every(({ suggestion }) => suggestion.reason === 'increase');
  const applyAll = (): Promise<void> =>
    editor.changeWithUndo(t('workout.suggestion.applied'), (current) =>
      withAllSuggestions(current, context, units),
    );
  return (
    <Notice
      hue="primary"
      icon={TrendingUp}
      text={t(allIncreases ? 'workout.suggestion.ready' : 'workout.suggestion.some', { count: open.length })}
      action={{ title: t('workout.suggestion.applyAll'), onPress: applyAll }}
    />
  );
}
