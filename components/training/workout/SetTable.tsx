import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { LiftRules } from '@/hooks/training/use-lift-rules';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { Bests, Exercise, Lift, WorkoutSet } from '@/src/types/training';
import { compareSets, counterpartsOf, ordinalsOf } from '@/src/utils/training/last-time';
import { recordFlags } from '@/src/utils/training/live-records';
import { repRangeOf } from '@/src/utils/training/rep-range';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useSettings } from '@/hooks/settings/use-settings';
import { SetMenu } from './SetMenu';
import { columns, SetRow } from './SetRow';

const Headings = memo(function Headings({ rules }: { rules: LiftRules }): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const { effortScale } = useSettings();
  const heading = (title: string, className: string): ReactElement => (
    <Text
      variant="captionStrong"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.25}
      className={`uppercase ${className}`}
    >
      {title}
    </Text>
  );
  return (
    <View aria-hidden className="flex-row px-0.5 pr-[46px]">
      {heading(t('workout.columns.set'), `${columns.mark} text-center`)}
      {heading(t('workout.columns.last'), columns.last)}
      {heading(text.measureUnit(rules.measures[0]), `${columns.load} text-center`)}
      {heading(text.measureUnit(rules.measures[1]), `${columns.amount} text-center`)}
      {heading(effortScale, `${columns.effort} text-center`)}
    </View>
  );
});

interface SetTableProps {
  editor: WorkoutEditor;
  lift: Lift;
  exercise: Exercise;
  rules: LiftRules;
  lastTime: readonly WorkoutSet[];
  bests: Bests;
  bodyweightKg: number | null;
  dockSetId: string | null;
  onReveal: (row: View) => void;
}

export function SetTable({
  editor,
  lift,
  exercise,
  rules,
  lastTime,
  bests,
  bodyweightKg,
  dockSetId,
  onReveal,
}: SetTableProps): ReactElement {
  const [menuSetId, setMenuSetId] = useState<string | null>(null);
  const ordinals = ordinalsOf(lift.sets);
  const counterparts = counterpartsOf(lift.sets, lastTime);
  const records = recordFlags(lift.sets, exercise, bodyweightKg, bests);
  const range = repRangeOf(lift.targetReps);
  const menuIndex = lift.sets.findIndex(({ id }) => id === menuSetId);
  return (
    <View className="gap-0.5 px-1">
      {lift.sets.length > 0 && <Headings rules={rules} />}
      {lift.sets.map((set, index) => {
        const last = counterparts[index];
        return (
          <SetRow
            key={set.id}
            editor={editor}
            liftId={lift.id}
            exercise={exercise}
            rules={rules}
            set={set}
            number={ordinals[index]! + 1}
            last={last}
            verdict={
              set.done && last && set.type !== 'warmup' ? compareSets(set, last, exercise, range) : null
            }
            isRecord={records[index]!}
            inDock={set.id === dockSetId}
            onOpenMenu={setMenuSetId}
            onReveal={onReveal}
          />
        );
      })}
      {menuIndex >= 0 && (
        <SetMenu
          editor={editor}
          lift={lift}
          exercise={exercise}
          index={menuIndex}
          onClose={() => setMenuSetId(null)}
        />
      )}
    </View>
  );
}
