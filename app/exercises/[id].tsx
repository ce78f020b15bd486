import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseMenu } from '@/components/training/exercises/ExerciseMenu';
import { ExerciseSections } from '@/components/training/progress/ExerciseSections';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDescribedExercise } from '@/hooks/training/use-exercise-progress';

export default function ExerciseScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDescribedExercise(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      title={t('history.exercise.title')}
      scroll={!query.isSuccess}
      actions={query.isSuccess && <ExerciseMenu exercise={query.data} />}
    >
      <QueryView query={query}>
        {(exercise) => <ExerciseSections key={exercise.id} exercise={exercise} />}
      </QueryView>
    </Screen>
  );
}
