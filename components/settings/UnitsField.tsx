import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import type { WeightUnit } from '@/src/types/core';

const UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export function UnitsField(props: {
  value: WeightUnit;
  onChange: (unit: WeightUnit) => unknown;
}): ReactElement {
  const label = useTranslation().t('settings.units');
  return (
    <Field label={label}>
      <Segments label={label} options={UNITS} {...props} />
    </Field>
  );
}
