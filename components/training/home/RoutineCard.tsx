import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { targetText } from '@/hooks/training/target-text';
import { startWorkout } from '@/hooks/training/use-start-workout';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import type { Exercise, Routine, RoutineItem } from '@/src/types/training';
import { sumBy } from '@/src/utils/collections';
import { RoutineMenu } from '../routines/RoutineMenu';

interface RoutineCardProps {
  routine: Routine;
  exercises: Record<string, Exercise>;
  lastDone?: LocalDate;
  /** The one that the plan has next. */
  featured?: boolean;
}

const PREVIEWED = 6;

function Preview({ items, names }: { items: RoutineItem[]; names: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-1">
        {items.slice(0, PREVIEWED).map((item, index) => (
          <View key={index} className="flex-row gap-3">
            <Text variant="small" numberOfLines={1} className="flex-1">
              {names[index]}
            </Text>
            <Text variant="smallStrong" tone="muted" tabular numberOfLines={1} className="max-w-[40%]">
              {targetText(t, item)}
            </Text>
          </View>
        ))}
        {items.length > PREVIEWED && (
          <Text variant="small" tone="muted">
            {t('routines.home.more', { number: items.length - PREVIEWED })}
          </Text>
        )}
      </View>
      <View className="mb-1 flex-row items-center justify-center gap-2 rounded-2xl bg-primary py-[13px]">
        <Icon glyph={Play} tone="onLight" size={18} />
        <Text variant="action" tone="onLight">
          {t('routines.home.go')}
        </Text>
      </View>
    </>
  );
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
  const names = items.map(({ exerciseId }) => text.exercise(exercises[exerciseId]!));
  return (
    <Card flush testID="routine-card">
      <Touchable
        label={t('routines.home.start', { name })}
        haptic="press"
        onPress={() => startWorkout({ routineId: id })}
        className="gap-3 px-4 py-3"
      >
        <View className="flex-row items-center gap-3 pr-[32px]">
          {!featured && <IconBadge icon={Play} />}
          <View className="flex-1 gap-0.5">
            <Text variant={featured ? 'figure' : 'heading'} numberOfLines={2}>
              {name}
            </Text>
            {!featured && (
              <Text variant="small" tone="muted" numberOfLines={2}>
                {names.join(', ')}
              </Text>
            )}
            <Text variant="captionStrong" tone="secondary">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
        {featured && <Preview items={items} names={names} />}
      </Touchable>
      <View className="absolute right-1 top-1">
        <RoutineMenu routine={routine} />
      </View>
    </Card>
  );
});
