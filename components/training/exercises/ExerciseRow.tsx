import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TickMark } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import { useExerciseSummary } from '@/hooks/training/use-exercises';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { Instant } from '@/src/types/core';
import type { Exercise } from '@/src/types/training';
import { localDateOf } from '@/src/utils/local-day';

interface ExerciseRowProps {
  exercise: Exercise;
  trainedAt?: Instant;
  /** Undefined makes the row a link. */
  checked?: boolean;
  onPress: (id: string) => unknown;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  trainedAt,
  checked,
  onPress,
}: ExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useTrainingText().exercise(exercise);
  const summary =
    useExerciseSummary()(exercise) + (exercise.source === 'custom' ? ` · ${t('exercises.custom')}` : '');
  const trained =
    trainedAt && t('exercises.lastTrained', { date: format.date(localDateOf(trainedAt), 'dayMonthYear') });
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      label={[name, summary, trained].filter(Boolean).join(', ')}
      haptic="select"
      onPress={() => onPress(exercise.id)}
      className="flex-row items-center gap-3 border-b border-border px-4 py-2.5"
    >
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {summary}
        </Text>
        {trained ? (
          <Text variant="captionStrong" tone="secondary">
            {trained}
          </Text>
        ) : null}
      </View>
      {checked === undefined ? (
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      ) : (
        <TickMark checked={checked} />
      )}
    </Touchable>
  );
});
