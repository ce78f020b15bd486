import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/ListRow';
import { LoadError } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecentWorkouts } from '@/hooks/training/use-history';
import { useOverviewText } from '@/hooks/training/use-overview-text';
import type { WorkoutOverview } from '@/src/types/history';

const RecentRow = memo(function RecentRow({ workout }: { workout: WorkoutOverview }): ReactElement {
  const { title, day, figures, label } = useOverviewText(workout);
  return (
    <Touchable
      label={label}
      haptic="select"
      onPress={() => router.navigate(`/history/${workout.id}`)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {figures}
        </Text>
      </View>
      <Text variant="smallStrong" tone="primary">
        {day}
      </Text>
    </Touchable>
  );
});

/** The last ten workouts, or nothing before the first. */
export const RecentWorkouts = memo(function RecentWorkouts(): ReactElement | null {
  const { t } = useTranslation();
  const { data: workouts, error, refetch } = useRecentWorkouts();
  if (error) return <LoadError error={error} onRetry={refetch} />;
  if (!workouts?.length) return null;
  return (
    <>
      <SectionLabel
        title={t('history.recent')}
        link={{ title: t('history.title'), onPress: () => router.navigate('/history') }}
      />
      <RowGroup>
        {workouts.map((workout) => (
          <RecentRow key={workout.id} workout={workout} />
        ))}
      </RowGroup>
    </>
  );
});
