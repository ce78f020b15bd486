import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { Exercise, Lift, WorkoutSet } from '@/src/types/training';
import { isWithinLimits } from '@/src/utils/training/volume';

interface LoggedSetProps {
  set: WorkoutSet;
  number: number;
  exercise: Exercise;
  isRecord: boolean;
}

function LoggedSet({ set, number, exercise, isRecord }: LoggedSetProps): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const effort = text.effort(set);
  const isMinor = set.type === 'warmup' || !set.done;
  return (
    <View accessible className="min-h-[30px] flex-row flex-wrap items-center gap-x-2">
      <Text
        variant="smallStrong"
        tone={set.type === 'working' ? 'muted' : 'primary'}
        className="min-w-[22px]"
      >
        {text.setMark(set.type, number)}
      </Text>
      <Text variant={isMinor ? 'body' : 'strong'} tone={isMinor ? 'muted' : 'body'} tabular className="grow">
        {text.set(set, exercise)}
      </Text>
      {!set.done && <Chip hue="primary" text={t('history.detail.skipped')} />}
      {!isWithinLimits(set) && <Chip hue="danger" text={t('history.detail.outOfRange')} />}
      {isRecord && <Chip hue="accent" text={t('history.detail.record')} />}
      {effort && <Chip text={effort} />}
    </View>
  );
}

interface LoggedSetsProps {
  lift: Lift;
  exercise: Exercise;
  recordSetIds?: readonly string[];
}

/** A lift's sets and its note, to read only. */
export function LoggedSets({ lift, exercise, recordSetIds = [] }: LoggedSetsProps): ReactElement {
  const working = lift.sets.filter(({ type }) => type === 'working');
  return (
    <View>
      {lift.sets.map((set) => (
        <LoggedSet
          key={set.id}
          set={set}
          number={working.indexOf(set) + 1}
          exercise={exercise}
          isRecord={recordSetIds.includes(set.id)}
        />
      ))}
      {lift.note ? (
        <Text variant="small" tone="muted" className="pt-1">
          {lift.note}
        </Text>
      ) : null}
    </View>
  );
}
