import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import type { LiftRules } from '@/hooks/training/use-lift-rules';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { Exercise } from '@/src/types/training';
import { addSet, withWarmUps } from '@/src/utils/training/set-edits';
import { PastLifts } from '../progress/PastLifts';

interface LiftFooterProps {
  editor: WorkoutEditor;
  liftId: string;
  exercise: Exercise;
  rules: LiftRules;
}

const RECENT_WORKOUTS = 10;

export const LiftFooter = memo(function LiftFooter({
  editor,
  liftId,
  exercise,
  rules,
}: LiftFooterProps): ReactElement {
  const { t } = useTranslation();
  const name = useTrainingText().exercise(exercise);
  const [historyOpen, setHistoryOpen] = useState(false);
  return (
    <View className="flex-row flex-wrap justify-between px-2">
      <TextButton
        title={`+ ${t('workout.set.add')}`}
        label={t('workout.set.addTo', { exercise: name })}
        onPress={() => editor.changeLift(liftId, (lift, newId) => addSet(lift, newId()))}
      />
      {exercise.tracking === 'weight' && (
        <TextButton
          tone="secondary"
          title={`+ ${t('workout.lift.warmUp')}`}
          label={t('workout.lift.warmUpFor', { exercise: name })}
          onPress={() =>
            editor.changeLift(liftId, (lift, newId) =>
              withWarmUps(lift, exercise, rules.unit, rules.plates, newId),
            )
          }
        />
      )}
      <TextButton
        tone="secondary"
        title={t('workout.lift.history')}
        label={t('workout.lift.historyOf', { exercise: name })}
        onPress={() => setHistoryOpen(true)}
      />
      {historyOpen && (
        <Sheet title={name} onClose={() => setHistoryOpen(false)}>
          <PastLifts exercise={exercise} limit={RECENT_WORKOUTS} />
        </Sheet>
      )}
    </View>
  );
});
