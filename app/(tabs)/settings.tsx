import Apple from 'lucide-react-native/icons/apple';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { SettingsLinks } from '@/components/settings/SettingsLinks';
import { TrainingSettings } from '@/components/settings/TrainingSettings';
import { UsageSettings } from '@/components/settings/UsageSettings';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLastBackup } from '@/hooks/transfer/use-backup';
import { useBackupDate } from '@/hooks/transfer/use-backup-date';

export default function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  const lastBackup = useBackupDate(useLastBackup());
  return (
    <Screen tab title={t('common.tabs.settings')}>
      <GeneralSettings />
      <SectionLabel title={t('settings.sections.training')} />
      <TrainingSettings />
      <SectionLabel title={t('settings.sections.nutrition')} />
      <SettingsLinks
        links={[
          { to: '/settings/profile', icon: User, title: t('settings.profile.title') },
          { to: '/food/targets', icon: Target, title: t('diary.targets.title') },
          { to: '/food/mine', icon: Apple, title: t('foods.mine.title') },
          { to: '/supplements', icon: Pill, title: t('intake.supplements') },
          { to: '/body', icon: Scale, title: t('bodyweight.title') },
        ]}
      />
      <SectionLabel title={t('settings.sections.data')} />
      <SettingsLinks
        links={[
          {
            to: '/transfer/backup',
            icon: Archive,
            title: t('backup.title'),
            subtitle: lastBackup && `${t('backup.last')}: ${lastBackup}`,
          },
          { to: '/transfer/import', icon: FileInput, title: t('imports.title') },
          { to: '/transfer/export', icon: FileOutput, title: t('imports.export.title') },
          { to: '/transfer/receive', icon: Link, title: t('sharing.receive.title') },
          { to: '/settings/health', icon: HeartPulse, title: t('health.title') },
          { to: '/settings/catalogs', icon: Download, title: t('catalogs.title') },
        ]}
      />
      <SectionLabel title={t('settings.sections.privacy')} />
      <UsageSettings />
      <SettingsLinks
        links={[
          { to: '/settings/ai', icon: Sparkles, title: t('capture.settings.title') },
          { to: '/settings/privacy', icon: ShieldCheck, title: t('privacy.title') },
          { to: '/settings/about', icon: Info, title: t('privacy.about.title') },
        ]}
      />
    </Screen>
  );
}
