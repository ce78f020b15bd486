import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLiftRules } from '@/hooks/training/use-lift-rules';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { LocalDate } from '@/src/types/core';
import type { Bests, Lift } from '@/src/types/training';
import { formatClock } from '@/src/utils/format';
import { formatTargetReps } from '@/src/utils/training/rep-range';
import { withSuggestion } from '@/src/utils/training/set-edits';
import { lastTimeOf, suggestionFor, type WorkoutContext } from '@/src/utils/training/workout-context';
import { LiftFooter } from './LiftFooter';
import { LiftMenu, type LiftPlace } from './LiftMenu';
import { SetTable } from './SetTable';
import { SuggestionLine } from './SuggestionLine';

interface LiftCardProps extends LiftPlace {
  editor: WorkoutEditor;
  lift: Lift;
  context: WorkoutContext;
  occurrence: number;
  /** What a set must beat to be a record. */
  bests: Bests;
  /** The day to suggest for; null in a finished workout. */
  suggestFor: LocalDate | null;
  /** Null unless the dock holds one of this lift's sets. */
  dockSetId: string | null;
  onReveal: (row: View) => void;
}

export const LiftCard = memo(function LiftCard({
  editor,
  lift,
  context,
  occurrence,
  bests,
  suggestFor,
  dockSetId,
  onReveal,
  ...place
}: LiftCardProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const background = context.backgrounds[lift.exerciseId]!;
  const { exercise } = background;
  const rules = useLiftRules(lift, exercise);
  const { targetSets, targetReps } = lift;
  const suggestion = useMemo(
    () =>
      suggestFor === null
        ? null
        : suggestionFor({ targetSets, targetReps }, background, {
            date: suggestFor,
            unit: rules.unit,
            cutting: context.cutting,
            occurrence,
          }),
    [targetSets, targetReps, background, suggestFor, rules.unit, context.cutting, occurrence],
  );

  const plan = [
    place.supersetLabel && t('workout.lift.superset', { label: place.supersetLabel }),
    targetSets && targetReps && `${targetSets} × ${formatTargetReps(targetReps)}`,
    rules.restSec > 0 && `${t('workout.rest.resting')} ${formatClock(rules.restSec)}`,
  ];
  const routineNote = context.routine?.items.filter(({ exerciseId }) => exerciseId === exercise.id)[
    occurrence
  ]?.note;
  const notes = [exercise.note, routineNote, lift.note].filter(Boolean).join('\n');
  return (
    <Card flush className={`web:[contain:content] ${place.linkedToNext ? '-mb-2' : ''}`}>
      {place.supersetLabel !== null && (
        <View className="absolute inset-y-0 left-0 w-[4px] bg-secondary-text" />
      )}
      <View className="flex-row items-start pb-2 pl-4 pr-1 pt-1">
        <View className="flex-1 pt-2">
          <Text role="heading" variant="heading">
            {text.exercise(exercise)}
          </Text>
          <Text variant="caption" tone="muted">
            {plan.filter(Boolean).join(' · ')}
          </Text>
          {notes !== '' && (
            <Text variant="small" tone="secondary" className="pt-1">
              {notes}
            </Text>
          )}
        </View>
        <LiftMenu editor={editor} liftId={lift.id} note={lift.note} exercise={exercise} {...place} />
      </View>
      {suggestion && (
        <SuggestionLine
          editor={editor}
          liftId={lift.id}
          exercise={exercise}
          suggestion={suggestion}
          applicable={withSuggestion(lift, suggestion, exercise, rules.unit) !== lift}
        />
      )}
      <SetTable
        editor={editor}
        lift={lift}
        exercise={exercise}
        rules={rules}
        lastTime={lastTimeOf(background, occurrence)}
        bests={bests}
        bodyweightKg={context.bodyweightKg}
        dockSetId={dockSetId}
        onReveal={onReveal}
      />
      <LiftFooter editor={editor} liftId={lift.id} exercise={exercise} rules={rules} />
    </Card>
  );
});
