import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { LiftEnd, PhaseReport } from '@/src/utils/body/phases';
import { RELIABLE_ESTIMATE_REPS } from '@/src/utils/training/records';

export function PhaseLift({ exercise, start, end }: PhaseReport['lifts'][number]): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const training = useTrainingText();
  const estimate = ({ record }: LiftEnd): string =>
    training.recordValue('oneRepMaxKg', record.value, exercise);
  const relative = ({ record, trendKg }: LiftEnd): string =>
    trendKg === null ? '–' : format.number(record.value / trendKg, 2);
  const source = ({ record: { set, date, bodyweightKg } }: LiftEnd): string =>
    [
      t('bodyweight.phase.source', { set: training.set(set, exercise), date: format.date(date, 'dayMonth') }),
      bodyweightKg !== null && t('bodyweight.phase.withBodyweight'),
      set.reps! > RELIABLE_ESTIMATE_REPS && t('bodyweight.phase.rough'),
    ]
      .filter(Boolean)
      .join(', ');
  return (
    <Card className="gap-1">
      <View className="flex-row items-start gap-2">
        <Text variant="strong" className="flex-1">
          {training.exercise(exercise)}
        </Text>
        <Chip text={`${format.signed((end.record.value / start.record.value - 1) * 100, 1)}%`} />
      </View>
      <Text variant="title">{`${estimate(start)} → ${estimate(end)}`}</Text>
      <Text variant="smallStrong" tone="secondary">
        {t('bodyweight.phase.perBodyweight', { from: relative(start), to: relative(end) })}
      </Text>
      <Text variant="caption" tone="muted">{`${source(start)} → ${source(end)}`}</Text>
    </Card>
  );
}
