import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useRecordText } from '@/hooks/training/use-record-text';
import type { PersonalRecord } from '@/src/types/history';
import type { Exercise } from '@/src/types/training';

interface RecordLineProps {
  record: PersonalRecord;
  exercise: Exercise;
  /** Under the value. */
  remark: string;
}

export function RecordLine({ record, exercise, remark }: RecordLineProps): ReactElement {
  const { kind, value, source } = useRecordText(record, exercise);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="smallStrong">{kind}</Text>
        <Text variant="caption" tone="muted">
          {source}
        </Text>
      </View>
      <View className="max-w-[50%] items-end">
        <Text variant="heading">{value}</Text>
        <Text variant="caption" tone="muted">
          {remark}
        </Text>
      </View>
    </View>
  );
}
