import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { startWorkout } from '@/hooks/training/use-start-workout';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import type { Exercise, Routine } from '@/src/types/training';
import { sumBy } from '@/src/utils/collections';
import { RoutineMenu } from '../routines/RoutineMenu';

interface RoutineCardProps {
  routine: Routine;
  exercises: Record<string, Exercise>;
  lastDone?: LocalDate;
  /** The one that the plan has next. */
  featured?: boolean;
}

export const RoutineCard = memo(function RoutineCard({
  routine,
  exercises,
  lastDone,
  featured,
}: RoutineCardProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  const { id, name, items } = routine;
  const facts = [
    t('workout.setCount', { count: sumBy(items, ({ targetSets }) => targetSets) }),
    lastDone &&
      t('routines.home.lastDone', {
        date: format.date(lastDone, lastDone.startsWith(thisYear) ? 'weekdayDayMonth' : 'dayMonthYear'),
      }),
  ];
  return (
    <Card flush className="flex-row items-center" testID="routine-card">
      <Touchable
        label={t('routines.home.start', { name })}
        haptic="press"
        onPress={() => startWorkout({ routineId: id })}
        className={`flex-1 flex-row items-center gap-3 pl-4 ${featured ? 'py-5' : 'py-3'}`}
      >
        <View
          className={`items-center justify-center rounded-full ${featured ? 'h-[52px] w-[52px] bg-primary' : 'h-[40px] w-[40px] bg-primary/10'}`}
        >
          <Icon glyph={Play} tone={featured ? 'onLight' : 'primary'} size={featured ? 24 : 18} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant={featured ? 'figure' : 'heading'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={featured ? 4 : 2}>
            {items.map(({ exerciseId }) => text.exercise(exercises[exerciseId]!)).join(', ')}
          </Text>
          <Text variant="captionStrong" tone="secondary">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <RoutineMenu routine={routine} />
    </Card>
  );
});
