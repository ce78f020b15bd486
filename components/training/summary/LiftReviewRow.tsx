import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useSuggestionText } from '@/hooks/training/use-suggestion-text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { LiftReview } from '@/hooks/training/use-workout-summary';
import type { Exercise, WorkoutSet } from '@/src/types/training';
import type { Suggestion } from '@/src/utils/training/progression';
import { isWorkSet } from '@/src/utils/training/volume';

const VERDICT_HUES = { better: 'success', same: 'secondary', worse: 'primary' } as const;

function NextTime({ suggestion, exercise }: { suggestion: Suggestion; exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const { target, reason } = useSuggestionText(suggestion, exercise);
  return (
    <View className="mt-1 rounded-xl bg-primary/10 px-3 py-2">
      <Text variant="smallStrong">{t('workout.summary.next', { target })}</Text>
      <Text variant="caption" tone="muted">
        {reason}
      </Text>
    </View>
  );
}

export function LiftReviewRow({
  review: { lift, lastTime, verdict, next },
  exercise,
}: {
  review: LiftReview;
  exercise: Exercise;
}): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const list = (sets: readonly WorkoutSet[]): string =>
    sets
      .filter(isWorkSet)
      .map((set) => text.shortSet(set, exercise))
      .join(' · ');
  return (
    <View className="gap-0.5 p-4">
      <View className="flex-row items-start justify-between gap-2">
        <Text variant="strong" className="flex-1">
          {text.exercise(exercise)}
        </Text>
        <Chip
          hue={VERDICT_HUES[verdict ?? 'same']}
          text={verdict ? t(`workout.verdicts.${verdict}`) : t('workout.summary.firstTime')}
        />
      </View>
      <Text variant="smallStrong">{list(lift.sets)}</Text>
      {verdict && (
        <Text variant="caption" tone="muted">
          {t('workout.summary.lastTime', { sets: list(lastTime) })}
        </Text>
      )}
      {next && <NextTime suggestion={next} exercise={exercise} />}
    </View>
  );
}
