import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ToggleChip } from '@/components/ui/Chip';
import { Stepper } from '@/components/ui/Stepper';
import type { AmountInput } from '@/hooks/nutrition/diary/use-amount';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { useFormat } from '@/hooks/ui/use-format';
import { isWeight } from '@/src/utils/nutrition/helpings';
import { NutrientTiles } from './NutrientTiles';

/** The amount, its unit, and what is in it as it is typed. */
export function AmountFields({
  amount,
  onSubmit,
}: {
  amount: AmountInput;
  onSubmit?: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { unit: unitName } = useDiaryText();
  const { measures } = amount.basis;
  return (
    <Card className="gap-3">
      <NutrientTiles nutrients={amount.helping} />
      <Stepper
        label={t('diary.amount.label')}
        unit={unitName(amount.unit)}
        text={amount.text}
        error={amount.error}
        onChangeText={amount.setText}
        onStep={amount.step}
        onSubmitEditing={onSubmit}
      />
      {measures.length > 1 && (
        <View role="group" aria-label={t('diary.amount.unit')} className="-my-1 flex-row flex-wrap gap-x-2">
          {measures.map(({ unit, grams }) => (
            <ToggleChip
              key={unit}
              text={
                isWeight(unit) || grams === null
                  ? unitName(unit)
                  : `${unitName(unit)} · ${format.number(grams, 1)} g`
              }
              selected={unit === amount.unit}
              onPress={() => amount.setUnit(unit)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
