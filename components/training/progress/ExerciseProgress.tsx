import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useExerciseProgress } from '@/hooks/training/use-exercise-progress';
import { useRecordText } from '@/hooks/training/use-record-text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { DatedSet } from '@/src/types/history';
import type { Exercise } from '@/src/types/training';
import { NotTrainedYet } from './PastLifts';
import { ProgressChart } from './ProgressChart';

const openSource = ({ workoutId }: DatedSet): void => router.navigate(`/history/${workoutId}`);

/** The chart, the records and the best set for each rep count. Each row opens the workout that it is from. */
export function ExerciseProgress({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
  const recordText = useRecordText(exercise);
  return (
    <QueryView query={useExerciseProgress(exercise)}>
      {({ results, records, repBests }) =>
        records.length === 0 && repBests.length === 0 ? (
          <NotTrainedYet />
        ) : (
          <>
            <ProgressChart exercise={exercise} results={results} />
            {records.length > 0 && (
              <>
                <SectionLabel title={t('history.exercise.records')} />
                <RowGroup>
                  {records.map((record) => {
                    const { kind, value, source } = recordText(record);
                    return (
                      <ListRow
                        key={record.kind}
                        icon={Trophy}
                        title={`${kind}: ${value}`}
                        subtitle={`${source} · ${format.date(record.date, 'dayMonthYear')}`}
                        onPress={() => openSource(record)}
                      />
                    );
                  })}
                </RowGroup>
              </>
            )}
            {repBests.length > 0 && (
              <>
                <SectionLabel title={t('history.exercise.repBests')} />
                <RowGroup>
                  {repBests.map((best) => (
                    <ListRow
                      key={best.set.id}
                      title={text.set(best.set, exercise)}
                      value={format.date(best.date, 'dayMonthYear')}
                      onPress={() => openSource(best)}
                    />
                  ))}
                </RowGroup>
              </>
            )}
          </>
        )
      }
    </QueryView>
  );
}
