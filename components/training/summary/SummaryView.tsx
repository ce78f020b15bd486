import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { resumeWorkout } from '@/hooks/training/use-start-workout';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { reviseRoutine, type WorkoutSummary } from '@/hooks/training/use-workout-summary';
import { useFormat } from '@/hooks/ui/use-format';
import { showToast } from '@/hooks/ui/use-toast';
import type { Routine } from '@/src/types/training';
import { isWorkSet, setsOf, volumeKg } from '@/src/utils/training/volume';
import { BrokenRecords } from '../progress/BrokenRecords';
import { LiftReviewRow } from './LiftReviewRow';

function RoutineOffer({ routine }: { routine: Routine }): ReactElement {
  const { t } = useTranslation();
  const update = async (): Promise<void> => {
    if ((await reviseRoutine(routine)).ok) showToast(t('workout.summary.routineUpdated'));
  };
  return (
    <Notice
      text={t('workout.summary.routineDiffers', { name: routine.name })}
      action={{ title: t('workout.summary.updateRoutine'), onPress: update }}
    />
  );
}

export function SummaryView({ summary }: { summary: WorkoutSummary }): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const format = useFormat();
  const { workout, exercises, records, reviews, revisedRoutine } = summary;
  const sets = setsOf(workout);
  return (
    <>
      <View className="items-center py-1">
        <Text role="heading" variant="figure" className="text-center">
          {text.workoutTitle(workout)}
        </Text>
        <Text variant="small" tone="muted">
          {format.date(workout.date, 'full')}
        </Text>
      </View>
      <Card className="gap-4">
        <View className="flex-row">
          <StatTile
            label={t('workout.summary.duration')}
            value={text.duration((workout.endedAt ?? workout.startedAt) - workout.startedAt)}
          />
          <StatTile label={t('workout.summary.volume')} value={text.volume(volumeKg(sets))} tone="primary" />
        </View>
        <View className="flex-row">
          <StatTile label={t('workout.summary.sets')} value={format.number(sets.filter(isWorkSet).length)} />
          <StatTile label={t('workout.summary.records')} value={format.number(records.length)} />
        </View>
      </Card>
      {revisedRoutine && <RoutineOffer routine={revisedRoutine} />}
      {reviews.length > 0 && (
        <>
          <SectionLabel title={t('workout.summary.lifts')} />
          <RowGroup>
            {reviews.map((review) => (
              <LiftReviewRow
                key={review.lift.id}
                review={review}
                exercise={exercises[review.lift.exerciseId]!}
              />
            ))}
          </RowGroup>
        </>
      )}
      {records.length > 0 && <BrokenRecords records={records} exercises={exercises} />}
      <TextButton
        icon={Undo}
        tone="secondary"
        title={t('workout.summary.resume')}
        onPress={() => resumeWorkout(workout.id)}
      />
    </>
  );
}
