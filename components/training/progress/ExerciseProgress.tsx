import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { useExerciseProgress } from '@/hooks/training/use-exercise-progress';
import { useRecordText } from '@/hooks/training/use-record-text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { DatedSet, PersonalRecord } from '@/src/types/history';
import type { Exercise } from '@/src/types/training';
import { NotTrainedYet } from './PastLifts';
import { ProgressChart } from './ProgressChart';
import { RecordLine } from './RecordLine';

const openSource = ({ workoutId }: DatedSet): void => router.navigate(`/history/${workoutId}`);

function RecordRow({ record, exercise }: { record: PersonalRecord; exercise: Exercise }): ReactElement {
  const { kind, value, source } = useRecordText(record, exercise);
  const day = useFormat().date(record.date, 'dayMonthYear');
  return (
    <Touchable
      label={`${kind}: ${value}, ${source}, ${day}`}
      haptic="select"
      onPress={() => openSource(record)}
      className="px-4 py-3"
    >
      <RecordLine record={record} exercise={exercise} remark={day} />
    </Touchable>
  );
}

/** The chart, the records and the best set for each rep count. Each row opens the workout that it is from. */
export function ExerciseProgress({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useTrainingText();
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
                  {records.map((record) => (
                    <RecordRow key={record.kind} record={record} exercise={exercise} />
                  ))}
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
