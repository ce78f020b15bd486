import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { Touchable } from '@/components/ui/Touchable';
import type { Hue } from '@/constants/colors';
import { selectSet } from '@/hooks/training/use-dock-selection';
import type { LiftRules } from '@/hooks/training/use-lift-rules';
import { useTrainingText, type TrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutEditor } from '@/hooks/training/workout-editor';
import type { Exercise, SetType, WorkoutSet } from '@/src/types/training';
import { repsInReserve } from '@/src/utils/training/effort';
import type { Verdict } from '@/src/utils/training/last-time';
import { untickSet } from '@/src/utils/training/workout-edits';

/** Shared with the heading above the rows. */
export const columns = {
  mark: 'w-touch',
  last: 'flex-[5]',
  load: 'flex-[4]',
  amount: 'flex-[3]',
  effort: 'flex-[4]',
};

const VERDICTS = {
  better: { icon: ArrowUp, tone: 'success' },
  same: { icon: Equal, tone: 'muted' },
  worse: { icon: ArrowDown, tone: 'primary' },
} as const;

const TYPE_HUES: Record<SetType, Hue | null> = {
  warmup: 'accent',
  working: null,
  failure: 'danger',
  drop: 'secondary',
};

/** The columns are narrow, so their text grows less than the rest. */
const SCALE = { maxFontSizeMultiplier: 1.25, numberOfLines: 1 };

function EffortChip({ set, text }: { set: WorkoutSet; text: TrainingText }): ReactElement | null {
  const reserve = repsInReserve(set);
  if (reserve === null) return null;
  const hue = reserve <= 1 ? 'danger' : reserve <= 3 ? 'success' : 'secondary';
  return (
    <View className="rounded-md bg-page px-1 py-0.5">
      <Text variant="captionStrong" tone={hue} {...SCALE}>
        {text.effort(set)}
      </Text>
    </View>
  );
}

function Outcome({ verdict, isRecord }: { verdict: Verdict | null; isRecord: boolean }): ReactElement | null {
  const { t } = useTranslation();
  if (!verdict && !isRecord) return null;
  return (
    <View className="flex-row items-center gap-0.5">
      {verdict && <Icon glyph={VERDICTS[verdict].icon} tone={VERDICTS[verdict].tone} size={12} bold />}
      {isRecord ? (
        <View className="-rotate-6 rounded bg-accent px-1">
          <Text variant="captionStrong" tone="onLight" {...SCALE}>
            {t('workout.set.record')}
          </Text>
        </View>
      ) : (
        <Text variant="captionStrong" tone={VERDICTS[verdict!].tone} {...SCALE}>
          {t(`workout.verdicts.${verdict!}`)}
        </Text>
      )}
    </View>
  );
}

interface SetRowProps {
  editor: WorkoutEditor;
  liftId: string;
  exercise: Exercise;
  rules: LiftRules;
  set: WorkoutSet;
  /** Among the sets of its class, from 1. */
  number: number;
  last: WorkoutSet | undefined;
  verdict: Verdict | null;
  isRecord: boolean;
  inDock: boolean;
  onOpenMenu: (setId: string) => void;
  onReveal: (row: View) => void;
}

type CellsProps = Omit<SetRowProps, 'inDock' | 'onReveal'>;

const Cells = memo(function Cells(props: CellsProps): ReactElement {
  const { editor, liftId, exercise, rules, set, number, last, verdict, isRecord, onOpenMenu } = props;
  const { t } = useTranslation();
  const text = useTrainingText();
  const name = text.setName(exercise, set.type, number);
  const details = [
    text.set(set, exercise),
    text.effort(set),
    last && t('workout.summary.lastTime', { sets: text.set(last, exercise) }),
    verdict && t(`workout.verdicts.${verdict}`),
    isRecord && t('workout.set.recordSpoken'),
  ];
  const hue = TYPE_HUES[set.type];
  return (
    <>
      <Touchable
        label={t('common.optionsFor', { name })}
        onPress={() => onOpenMenu(set.id)}
        className={`${columns.mark} items-center justify-center`}
      >
        <View
          className={`h-[28px] w-[28px] items-center justify-center rounded-lg ${set.type === 'warmup' ? 'border border-dashed border-accent-text' : 'bg-page'}`}
        >
          <Text variant="smallStrong" tone={hue ?? 'body'} {...SCALE}>
            {text.setMark(set.type, number)}
          </Text>
        </View>
      </Touchable>
      <Touchable
        label={[t('workout.set.edit', { name }), ...details].filter(Boolean).join(', ')}
        onPress={() => selectSet(set.id)}
        haptic="select"
        className="flex-1 flex-row items-center py-1.5"
      >
        <View className={columns.last}>
          <Text variant="caption" tone="muted" {...SCALE}>
            {last ? text.shortSet(last, exercise) : '–'}
          </Text>
          <Outcome verdict={verdict} isRecord={isRecord} />
        </View>
        {rules.measures.map((measure, index) => {
          const value = text.measure(set, measure);
          return (
            <Text
              key={measure.field}
              variant={value.length > (index === 0 ? 5 : 4) ? 'smallStrong' : 'heading'}
              className={`${index === 0 ? columns.load : columns.amount} text-center`}
              {...SCALE}
            >
              {value}
            </Text>
          );
        })}
        <View className={`${columns.effort} items-center`}>
          <EffortChip set={set} text={text} />
        </View>
      </Touchable>
      <Tick
        label={name}
        checked={set.done}
        onPress={() =>
          set.done
            ? editor.change((workout) => untickSet(workout, liftId, set.id))
            : editor.tick(liftId, set.id, rules)
        }
      />
    </>
  );
});

/** The frame is apart from the cells, so that the dock moving on to a set does not draw them again. */
export const SetRow = memo(function SetRow({ inDock, onReveal, ...cells }: SetRowProps): ReactElement {
  const row = useRef<View>(null);
  useEffect(() => {
    if (inDock && row.current) onReveal(row.current);
  }, [inDock, onReveal]);
  const frame = inDock ? 'border-primary' : 'border-transparent';
  return (
    <View
      ref={row}
      className={`flex-row rounded-xl border-2 ${frame} ${cells.set.done ? 'bg-success/10' : ''}`}
    >
      <Cells {...cells} />
    </View>
  );
});
