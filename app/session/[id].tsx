import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkoutScreen } from '@/components/training/workout/WorkoutScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOpenWorkout } from '@/hooks/training/use-open-workout';

export default function SessionRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useOpenWorkout(useLocalSearchParams<{ id: string }>().id);
  if (query.isSuccess) return <WorkoutScreen workout={query.data} />;
  return (
    <Screen title={t('workout.untitled')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
