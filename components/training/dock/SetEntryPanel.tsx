import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/settings/use-settings';
import { selectSet, useDockSelection } from '@/hooks/training/use-dock-selection';
import { useLiftRules } from '@/hooks/training/use-lift-rules';
import { useSetEntry } from '@/hooks/training/use-set-entry';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import { currentTime } from '@/hooks/ui/use-now';
import { giveFeedback } from '@/hooks/ui/use-press';
import { useStableHandler } from '@/hooks/ui/use-stable-handler';
import type { Instant } from '@/src/types/core';
import { usesBarbell } from '@/src/utils/training/exercise-rules';
import { ordinalsOf } from '@/src/utils/training/last-time';
import { missingMeasure, timedSeconds } from '@/src/utils/training/measures';
import type { Slot } from '@/src/utils/training/set-order';
import type { ExerciseBackground } from '@/src/utils/training/workout-context';
import { EffortRow } from './EffortRow';
import { PlateHint } from './PlateHint';
import { Stopwatch } from './Stopwatch';

interface SetEntryPanelProps {
  editor: WorkoutEditor;
  slot: Slot;
  background: ExerciseBackground;
  running: boolean;
  stopwatchStartedAt: Instant | null;
}

export function SetEntryPanel({
  editor,
  slot,
  background,
  running,
  stopwatchStartedAt,
}: SetEntryPanelProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const { lift, set } = slot;
  const { exercise } = background;
  const rules = useLiftRules(lift, exercise);
  const entry = useSetEntry(editor, slot, background.workouts.length > 0);
  const { effortScale } = useSettings();
  const effortHandlers = {
    type: useStableHandler(entry.type),
    settle: useStableHandler(entry.settle),
    rate: useStableHandler(entry.rate),
  };
  const missing = useDockSelection(({ incomplete }) => incomplete)
    ? missingMeasure(set, rules.measures)
    : undefined;
  const timed = running && !set.done && rules.measures[1].field === 'durationSec';

  const submit = async (): Promise<void> => {
    const typed = entry.typedValues();
    if (!typed) return giveFeedback('warning');
    if (set.done) {
      Keyboard.dismiss();
      return selectSet(null);
    }
    const stopped = timed &&
      stopwatchStartedAt !== null && { durationSec: timedSeconds(stopwatchStartedAt, currentTime()) };
    return editor.tick(lift.id, set.id, rules, { ...typed, ...stopped });
  };

  const number = ordinalsOf(lift.sets)[lift.sets.indexOf(set)]! + 1;
  return (
    <>
      <View className="flex-row justify-between gap-3 px-1">
        <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
          {text.exercise(exercise)}
        </Text>
        <Text variant="smallStrong" tone="primary" maxFontSizeMultiplier={1.3}>
          {text.setTitle(set.type, number)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {rules.measures.map((measure) => (
          <Stepper
            key={measure.field}
            className="flex-1"
            label={t(`workout.measures.${measure.kind}`)}
            unit={text.measureUnit(measure)}
            inputMode={measure.limits.step === 1 ? 'numeric' : 'decimal'}
            text={entry.textOf(measure)}
            error={entry.errorOf(measure) ?? (measure === missing ? t('validation.notANumber') : undefined)}
            onChangeText={(typed) => entry.type(measure, typed)}
            onBlur={() => entry.settle(measure)}
            onStep={(direction) => entry.step(measure, direction)}
          />
        ))}
      </View>
      {usesBarbell(exercise) && <PlateHint weightKg={set.weightKg} rules={rules} />}
      {timed && <Stopwatch editor={editor} slot={slot} startedAt={stopwatchStartedAt} />}
      <EffortRow
        value={set[effortScale]}
        text={entry.textOf(effortScale)}
        error={entry.errorOf(effortScale)}
        {...effortHandlers}
      />
      <Button title={set.done ? t('common.done') : t('workout.set.log')} size="large" onPress={submit} />
    </>
  );
}
