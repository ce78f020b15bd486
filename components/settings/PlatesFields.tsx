import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import type { WeightUnit } from '@/src/types/core';
import type { BarAndPlates } from '@/src/types/training';
import { MAX_PLATE_SIZES, type PlatesForm } from '@/src/validators/workout';

export function PlatesFields({
  control,
  unit,
}: {
  control: Control<PlatesForm, unknown, BarAndPlates>;
  unit: WeightUnit;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'plates' });
  return (
    <Card className="gap-3">
      <FormField control={control} name="bar" label={t('workout.plates.bar', { unit })} numeric="decimal" />
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-2">
          <FormField
            control={control}
            name={`plates.${index}.weight`}
            label={t('workout.plates.plate', { unit })}
            numeric="decimal"
            className="flex-1"
          />
          <FormField
            control={control}
            name={`plates.${index}.pairs`}
            label={t('workout.plates.pairs')}
            numeric="whole"
            className="flex-1"
          />
          <View className="pt-[22px]">
            <IconButton
              icon={X}
              label={t('workout.plates.remove', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length < MAX_PLATE_SIZES && (
        <TextButton
          icon={Plus}
          title={t('workout.plates.add')}
          onPress={() => append({ weight: '', pairs: '1' })}
        />
      )}
    </Card>
  );
}
