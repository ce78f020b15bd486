import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useSuggestionText } from '@/hooks/training/use-suggestion-text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { Exercise } from '@/src/types/training';
import type { Suggestion } from '@/src/utils/training/progression';
import { withSuggestion } from '@/src/utils/training/set-edits';

interface SuggestionLineProps {
  editor: WorkoutEditor;
  liftId: string;
  exercise: Exercise;
  suggestion: Suggestion;
  /** False once the unticked sets hold the suggestion. */
  applicable: boolean;
}

export const SuggestionLine = memo(function SuggestionLine({
  editor,
  liftId,
  exercise,
  suggestion,
  applicable,
}: SuggestionLineProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const { target, reason } = useSuggestionText(suggestion, exercise);
  const apply = (): Promise<unknown> =>
    editor.changeLift(liftId, (lift) => withSuggestion(lift, suggestion, exercise, text.unit(exercise)));
  return (
    <View className="mx-3 mb-2 min-h-touch flex-row items-center rounded-xl bg-primary/10 pl-3 pr-1">
      <View className="flex-1 py-1">
        <Text variant="smallStrong">{target}</Text>
        <Text variant="caption" tone="muted">
          {reason}
        </Text>
      </View>
      {applicable && (
        <TextButton
          title={t('workout.suggestion.apply')}
          label={t('workout.suggestion.applyTo', { exercise: text.exercise(exercise) })}
          onPress={apply}
        />
      )}
    </View>
  );
});
