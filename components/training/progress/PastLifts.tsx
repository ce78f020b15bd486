import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError, Skeleton } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { Pages } from '@/hooks/data/use-paged-query';
import { usePastLifts } from '@/hooks/training/use-exercise-progress';
import { useFormat } from '@/hooks/ui/use-format';
import type { Exercise, Workout } from '@/src/types/training';
import { LinkedCard } from '../history/LinkedCard';
import { LoggedSets } from '../history/LoggedSets';

const PAGE_SIZE = 20;
const CONTENT = { paddingHorizontal: 14 };

interface PastLiftProps {
  workout: Workout;
  exercise: Exercise;
  linked?: boolean;
}

const PastLift = memo(function PastLift({ workout, exercise, linked }: PastLiftProps): ReactElement {
  const day = useFormat().date(workout.date, 'full');
  return (
    <LinkedCard
      title={day}
      aside={
        <Text variant="small" tone="muted" numberOfLines={1} className="max-w-[40%]">
          {workout.name}
        </Text>
      }
      link={linked ? { label: day, onPress: () => router.navigate(`/history/${workout.id}`) } : undefined}
    >
      {workout.lifts.map((lift) => (
        <LoggedSets key={lift.id} lift={lift} exercise={exercise} />
      ))}
    </LinkedCard>
  );
});

export function NotTrainedYet(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartLine}
      title={t('history.exercise.emptyTitle')}
      message={t('history.exercise.empty')}
    />
  );
}

function ListState({ pages: { items, error, retry } }: { pages: Pages<Workout> }): ReactElement | null {
  if (error) return <LoadError error={error} onRetry={retry} />;
  if (!items) return <Skeleton />;
  return items.length === 0 ? <NotTrainedYet /> : null;
}

/** An exercise's latest workouts, `limit` at a time, for a sheet that scrolls. Nothing in it leads away. */
export function PastLifts({ exercise, limit = 10 }: { exercise: Exercise; limit?: number }): ReactElement {
  const { t } = useTranslation();
  const pages = usePastLifts(exercise.id, limit);
  return (
    <>
      {pages.items?.map((workout) => (
        <PastLift key={workout.id} workout={workout} exercise={exercise} />
      ))}
      <ListState pages={pages} />
      {pages.loadMore && (
        <Button title={t('history.exercise.more')} variant="ghost" onPress={pages.loadMore} />
      )}
    </>
  );
}

/** Every workout of an exercise, as a list that fills the screen. */
export function AllPastLifts({ exercise }: { exercise: Exercise }): ReactElement {
  const pages = usePastLifts(exercise.id, PAGE_SIZE);
  return (
    <FlashList
      data={pages.items ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View className="pb-3">
          <PastLift workout={item} exercise={exercise} linked />
        </View>
      )}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={2}
      contentContainerStyle={CONTENT}
      ListFooterComponent={<ListState pages={pages} />}
    />
  );
}
