import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';

export default function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tabs.settings')}>
      <GeneralSettings />
      <RowGroup>
        <ListRow
          icon={User}
          title={t('settings.profile.title')}
          subtitle={t('settings.profile.summary')}
          onPress={() => router.navigate('/settings/profile')}
        />
      </RowGroup>
    </Screen>
  );
}
