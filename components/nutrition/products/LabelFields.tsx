import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useEnergyWarning, type LabelControl } from '@/hooks/nutrition/use-label-form';
import { MICRO_KEYS } from '@/src/types/nutrition';
import { LABEL_BASES } from '@/src/types/products';
import { unitOf, type NutrientKey } from '@/src/utils/nutrition/nutrient-sums';
import { ENERGY_UNITS } from '@/src/validators/food-label';

type Amount = Exclude<NutrientKey, 'kcal'>;

/** In the order that labels print them. */
const ON_EVERY_LABEL: Amount[] = ['fat', 'saturatedFatG', 'carbs', 'sugarG', 'protein', 'fibreG', 'saltG'];
const FURTHER = MICRO_KEYS.filter((key) => !ON_EVERY_LABEL.includes(key));

function EnergyWarning({ control }: { control: LabelControl }): ReactElement | null {
  const warning = useEnergyWarning(control);
  return warning ? <Notice text={warning} hue="accent" icon={TriangleAlert} /> : null;
}

export function LabelFields({ control }: { control: LabelControl }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const basis = useController({ control, name: 'basis' }).field;
  const energyUnit = useController({ control, name: 'energyUnit' }).field;
  return (
    <>
      <Card className="gap-3">
        <FormField control={control} name="name" label={t('common.name')} />
        <FormField control={control} name="brand" label={t('foods.form.brand')} />
      </Card>
      <Card className="gap-3">
        <Segments
          label={t('foods.form.basis')}
          options={LABEL_BASES.map((value) => ({ value, label: t(`foods.form.${value}`) }))}
          value={basis.value}
          onChange={basis.onChange}
        />
        <FormField
          control={control}
          name="serving"
          label={t('foods.form.serving')}
          hint={basis.value === 'per100' ? t('foods.form.servingHint') : undefined}
          numeric="decimal"
        />
        <View className="flex-row gap-3">
          <FormField
            control={control}
            name="energy"
            label={t('foods.form.energy', { unit: energyUnit.value })}
            numeric="decimal"
            className="flex-1"
          />
          <Field label={t('foods.form.energyUnit')} className="flex-1">
            <Segments
              label={t('foods.form.energyUnit')}
              options={ENERGY_UNITS.map((value) => ({ value, label: value }))}
              value={energyUnit.value}
              onChange={energyUnit.onChange}
            />
          </Field>
        </View>
        <View className="-mx-1.5 flex-row flex-wrap items-end gap-y-3">
          {[...ON_EVERY_LABEL, ...(showsAll ? FURTHER : [])].map((key) => (
            <FormField
              key={key}
              control={control}
              name={key}
              label={t('foods.form.amount', {
                name: t(`diary.nutrients.${key}`),
                unit: unitOf(key).replace('µg', 'mcg'),
              })}
              numeric="decimal"
              className="w-1/2 px-1.5"
            />
          ))}
        </View>
        <EnergyWarning control={control} />
        <Text variant="caption" tone="muted">
          {t('foods.form.emptyIsUnknown')}
        </Text>
        {!showsAll && (
          <TextButton title={t('foods.form.more')} icon={ChevronDown} onPress={() => setShowsAll(true)} />
        )}
      </Card>
      <Card>
        <FormField control={control} name="barcode" label={t('foods.form.barcode')} numeric="whole" />
      </Card>
    </>
  );
}
