import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useSettings } from '@/hooks/settings/use-settings';
import { deleteAllData } from '@/hooks/transfer/delete-all-data';
import { useLastBackup } from '@/hooks/transfer/use-backup';
import { useBackupDate } from '@/hooks/transfer/use-backup-date';
import { askToConfirm } from '@/hooks/ui/use-dialog';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const { installId, statsOptIn } = useSettings();
  const lastBackup = useBackupDate(useLastBackup());
  const confirmAndDelete = async (): Promise<void> => {
    const paragraphs = [t('backup.deleteAll.message'), `${t('backup.last')}: ${lastBackup}`];
    if (installId || statsOptIn) paragraphs.push(t('backup.deleteAll.statistics'));
    const confirmed = await askToConfirm({
      title: t('backup.deleteAll.question'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('backup.deleteAll.confirm'),
      destructive: true,
    });
    if (confirmed) await deleteAllData(() => router.dismissTo('/'));
  };
  return (
    <ListRow
      title={t('backup.deleteAll.title')}
      icon={Trash}
      tone="danger"
      chevron={false}
      onPress={confirmAndDelete}
    />
  );
}
