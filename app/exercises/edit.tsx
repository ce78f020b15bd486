import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomExerciseEditor } from '@/components/training/exercises/CustomExerciseEditor';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCustomExercise } from '@/hooks/training/use-exercises';

export default function ExerciseEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useCustomExercise(id);
  if (query.data !== undefined) return <CustomExerciseEditor key={id} exercise={query.data} />;
  return (
    <Screen title={t('exercises.form.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
