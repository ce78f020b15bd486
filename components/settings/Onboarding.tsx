import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { saveProfile, useProfileForm } from '@/hooks/settings/use-profile-form';
import type { WeightUnit } from '@/src/types/core';
import { ProfileFields } from './ProfileFields';
import { UnitsField } from './UnitsField';

/** `children` are other ways to begin, shown below the profile. */
export function Onboarding({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [units, setUnits] = useState<WeightUnit>('kg');
  const form = useProfileForm(units);
  const accept = form.handleSubmit((profile) => saveProfile({ ...profile, units, disclaimerAccepted: true }));
  return (
    <Screen
      title={t('onboarding.title')}
      onBack={null}
      footer={
        <>
          <View className="gap-1 px-1">
            <Text variant="label" tone="primary">
              {t('onboarding.disclaimerTitle')}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {t('onboarding.disclaimer')}
            </Text>
          </View>
          <Button title={t('onboarding.understand')} onPress={accept} />
        </>
      }
    >
      <View className="gap-1 py-1">
        <Text role="heading" variant="figure">
          {t('onboarding.headline')}
        </Text>
        <Text variant="small" tone="muted">
          {t('onboarding.intro')}
        </Text>
      </View>
      <UnitsField value={units} onChange={setUnits} />
      <SectionLabel title={t('onboarding.aboutYou')} />
      <ProfileFields control={form.control} unit={units} />
      {children}
    </Screen>
  );
}
