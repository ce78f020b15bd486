import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconButton';
import { LoadError } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { openWorkout, useActiveWorkout } from '@/hooks/training/use-start-workout';
import { useTrainingText } from '@/hooks/training/use-training-text';

export function ResumeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const text = useTrainingText();
  const { data: workout, error, refetch } = useActiveWorkout();
  if (error) return <LoadError error={error} onRetry={refetch} />;
  if (!workout) return null;
  const name = text.workoutTitle(workout);
  const sets = workout.lifts.flatMap((lift) => lift.sets);
  return (
    <Card
      look="primary"
      label={t('routines.home.resume', { name })}
      onPress={() => openWorkout(workout.id)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="label" tone="primary">
          {t('routines.home.running')}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        {sets.length > 0 && (
          <Text variant="small">
            {t('routines.home.progress', {
              done: sets.filter(({ done }) => done).length,
              total: sets.length,
            })}
          </Text>
        )}
      </View>
      <IconBadge icon={Play} />
    </Card>
  );
}
