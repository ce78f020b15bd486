import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import type { Profile, WeightUnit } from '@/src/types/core';
import type { ProfileForm } from '@/src/validators/profile';

interface ProfileFieldsProps {
  control: Control<ProfileForm, unknown, Profile>;
  unit: WeightUnit;
}

export function ProfileFields({ control, unit }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const sexes = (['male', 'female', 'unstated'] as const).map((value) => ({
    value,
    label: t(`settings.profile.${value}`),
  }));
  return (
    <Card className="gap-3">
      <Text variant="small" tone="muted">
        {t('settings.profile.purpose')}
      </Text>
      <Field label={t('settings.profile.sex')}>
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <Segments
              label={t('settings.profile.sex')}
              options={sexes}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="birthYear"
          label={t('settings.profile.birthYear')}
          numeric="whole"
          className="flex-1"
        />
        <FormField
          control={control}
          name="height"
          label={t(unit === 'kg' ? 'settings.profile.heightCm' : 'settings.profile.heightIn')}
          numeric="decimal"
          className="flex-1"
        />
      </View>
      <FormField
        control={control}
        name="startWeight"
        label={t('settings.profile.startWeight', { unit })}
        numeric="decimal"
      />
    </Card>
  );
}
