import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '@/components/settings/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { saveProfile, useProfileForm } from '@/hooks/settings/use-profile-form';
import { useSettings } from '@/hooks/settings/use-settings';
import { useSaveAndLeave } from '@/hooks/ui/use-unsaved-guard';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const form = useProfileForm(units);
  const save = useSaveAndLeave(form.formState.isDirty, saveProfile);
  return (
    <Screen
      title={t('settings.profile.title')}
      footer={<Button title={t('common.save')} onPress={form.handleSubmit(save)} />}
    >
      <ProfileFields control={form.control} unit={units} />
    </Screen>
  );
}
