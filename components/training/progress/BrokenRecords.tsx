import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import type { WorkoutDetail } from '@/src/types/history';
import { groupBy } from '@/src/utils/collections';
import { RecordLine } from './RecordLine';

/** The records that one workout broke, by exercise. */
export function BrokenRecords({
  records,
  exercises,
}: Pick<WorkoutDetail, 'records' | 'exercises'>): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  return (
    <Card look="accent" className="gap-3">
      <Text role="heading" variant="label" tone="accent">
        {t('history.detail.records')}
      </Text>
      {[...groupBy(records, (record) => exercises[record.exerciseId]!)].map(([exercise, own]) => (
        <View key={exercise.id} className="gap-1">
          <Text variant="strong">{text.exercise(exercise)}</Text>
          {own.map((record) => (
            <RecordLine
              key={record.kind}
              record={record}
              exercise={exercise}
              remark={t('history.detail.was', {
                value: text.recordValue(record.kind, record.previous, exercise),
              })}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}
