import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecordText } from '@/hooks/training/use-record-text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { PersonalRecord } from '@/src/types/history';
import type { ExerciseRecords } from '@/src/types/stats';
import type { Exercise } from '@/src/types/training';

function StandingRecord({ record, exercise }: { record: PersonalRecord; exercise: Exercise }): ReactElement {
  const format = useFormat();
  const { kind, value, source } = useRecordText(record, exercise);
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" tone="muted" className="flex-1">
        {`${kind} · ${format.date(record.date, 'dayMonthYear')}\n${source}`}
      </Text>
      <Text variant="heading" tone="accent">
        {value}
      </Text>
    </View>
  );
}

/** An exercise with its records. It opens the exercise. */
export function RecordRow({ exercise, records }: ExerciseRecords): ReactElement {
  const { t } = useTranslation();
  const text = useTrainingText();
  const name = text.exercise(exercise);
  const spoken = records.map(
    ({ kind, value }) => `${text.recordKind(kind)} ${text.recordValue(kind, value, exercise)}`,
  );
  return (
    <Touchable
      label={[name, ...spoken].join(', ')}
      haptic="select"
      onPress={() => router.navigate(`/exercises/${exercise.id}`)}
      className="gap-1.5 px-4 py-2"
    >
      <Text variant="strong">{name}</Text>
      {records.map((record) => (
        <StandingRecord key={record.kind} record={record} exercise={exercise} />
      ))}
      {records.length === 0 && (
        <Text variant="caption" tone="muted">
          {t('stats.records.none')}
        </Text>
      )}
    </Touchable>
  );
}
