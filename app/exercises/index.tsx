import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExerciseList } from '@/components/training/exercises/ExerciseList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useExerciseLibrary } from '@/hooks/training/use-exercises';

const openExercise = (id: string): void => router.navigate(`/exercises/${id}`);

export default function ExercisesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useExerciseLibrary();
  return (
    <Screen title={t('exercises.title')} scroll={!query.isSuccess}>
      <QueryView query={query}>
        {(library) => (
          <View className="flex-1 pt-4">
            <ExerciseList library={library} onPress={openExercise} />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
