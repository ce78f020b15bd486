import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { WorkoutDetail } from '@/src/types/history';
import type { Workout } from '@/src/types/training';
import { minuteOfDay } from '@/src/utils/local-day';
import { supersetLabels } from '@/src/utils/training/supersets';
import { isWorkSet, setsOf, volumeKg } from '@/src/utils/training/volume';
import { WorkoutPhotos } from '../photos/WorkoutPhotos';
import { BrokenRecords } from '../progress/BrokenRecords';
import { LinkedCard } from './LinkedCard';
import { LoggedSets } from './LoggedSets';

function Totals({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
  const { startedAt, endedAt, utcOffsetMin } = workout;
  const sets = setsOf(workout);
  const hasEnd = endedAt !== null && endedAt > startedAt;
  const times = (hasEnd ? [startedAt, endedAt] : [startedAt]).map((at) =>
    format.time(minuteOfDay(at, utcOffsetMin)),
  );
  return (
    <Card className="gap-3">
      <View>
        <Text variant="heading" className="text-center">
          {format.date(workout.date, 'full')}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {times.join(' – ')}
          {hasEnd && ` · ${text.duration(endedAt - startedAt)}`}
        </Text>
      </View>
      <Divider />
      <View className="flex-row">
        <StatTile label={t('history.detail.volume')} value={text.volume(volumeKg(sets))} />
        <StatTile label={t('history.detail.sets')} value={format.number(sets.filter(isWorkSet).length)} />
      </View>
      {workout.note ? (
        <>
          <Divider />
          <Text variant="small">{workout.note}</Text>
        </>
      ) : null}
    </Card>
  );
}

/** Everything that was logged in a finished workout. */
export function WorkoutReport({ detail }: { detail: WorkoutDetail }): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const { workout, exercises, records } = detail;
  const supersets = supersetLabels(workout.lifts);
  const recordSetIds = records.map(({ set }) => set.id);
  return (
    <>
      <Totals workout={workout} />
      {records.length > 0 && <BrokenRecords records={records} exercises={exercises} />}
      <SectionLabel title={t('history.detail.exercises')} />
      {workout.lifts.length === 0 && <Notice text={t('history.detail.noExercises')} />}
      {workout.lifts.map((lift, index) => {
        const exercise = exercises[lift.exerciseId]!;
        const name = text.exercise(exercise);
        return (
          <LinkedCard
            key={lift.id}
            title={name}
            aside={supersets[index] && <Chip text={`${t('history.detail.superset')} ${supersets[index]}`} />}
            link={{
              label: t('history.detail.openExercise', { name }),
              onPress: () => router.navigate(`/exercises/${exercise.id}`),
            }}
          >
            <LoggedSets lift={lift} exercise={exercise} recordSetIds={recordSetIds} />
          </LinkedCard>
        );
      })}
      <WorkoutPhotos workoutId={workout.id} />
    </>
  );
}
