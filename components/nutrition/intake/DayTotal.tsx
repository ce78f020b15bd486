import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import type { IntakeUnit, TargetKind } from '@/src/types/intake';
import { isOverLimit } from '@/src/utils/nutrition/intake-amounts';

interface DayTotalProps {
  total: number;
  unit: IntakeUnit;
  target: number | null;
  targetKind: TargetKind;
}

export function DayTotal({ total, unit, target, targetKind }: DayTotalProps): ReactElement {
  const { t } = useTranslation();
  const text = useIntakeText();
  const over = isOverLimit(total, target, targetKind);
  const caption =
    target === null ? '' : t(`intake.${over ? 'over' : targetKind}Of`, { amount: text.amount(target, unit) });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="figure" tone={over ? 'danger' : 'body'}>
          {text.amount(total, unit)}
        </Text>
        <Text variant="smallStrong" tone={over ? 'danger' : 'muted'}>
          {caption}
        </Text>
      </View>
      {target !== null && (
        <ProgressBar label={caption} share={total / target} hue={over ? 'danger' : 'primary'} />
      )}
    </View>
  );
}
