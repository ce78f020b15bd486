import { useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkoutActions } from '@/components/training/history/WorkoutActions';
import { WorkoutReport } from '@/components/training/history/WorkoutReport';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { openWorkout, startWorkout } from '@/hooks/training/use-start-workout';
import { useWorkoutDetail } from '@/hooks/training/use-workout-detail';

export default function WorkoutDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWorkoutDetail(id);
  const workout = query.isSuccess ? query.data.workout : null;
  const isFinished = workout?.status === 'finished';
  return (
    <Screen
      title={workout?.name ?? t('workout.untitled')}
      actions={isFinished && <WorkoutActions workout={workout} />}
      footer={
        isFinished &&
        workout.lifts.length > 0 && (
          <Button
            title={t('history.detail.repeat')}
            icon={Repeat}
            onPress={() => startWorkout({ repeatOf: id })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(detail) =>
          isFinished ? (
            <WorkoutReport detail={detail} />
          ) : (
            <Notice
              text={t('history.detail.running')}
              action={{ title: t('history.detail.resume'), onPress: () => openWorkout(id) }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
