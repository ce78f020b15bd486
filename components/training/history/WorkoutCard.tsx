import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useOverviewText } from '@/hooks/training/use-overview-text';
import type { WorkoutOverview } from '@/src/types/history';

const CHIPS = 3;

export const WorkoutCard = memo(function WorkoutCard({
  workout,
}: {
  workout: WorkoutOverview;
}): ReactElement {
  const { title, day, figures, label, exerciseNames } = useOverviewText(workout);
  return (
    <Card
      testID="workout-card"
      label={label}
      onPress={() => router.navigate(`/history/${workout.id}`)}
      className="gap-1"
    >
      <View className="flex-row items-baseline gap-2">
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        <Text variant="smallStrong" tone="primary">
          {day}
        </Text>
      </View>
      <Text variant="small" tone="muted">
        {figures}
      </Text>
      {exerciseNames.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {exerciseNames.slice(0, CHIPS).map((name, index) => (
            <Chip key={index} text={name} />
          ))}
          {exerciseNames.length > CHIPS && <Chip hue="primary" text={`+${exerciseNames.length - CHIPS}`} />}
        </View>
      )}
    </Card>
  );
});
