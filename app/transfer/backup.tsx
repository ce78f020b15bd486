import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupForm } from '@/components/transfer/backup/BackupForm';
import { DeleteAllRow } from '@/components/transfer/backup/DeleteAllRow';
import { RestoreButton } from '@/components/transfer/backup/RestoreButton';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')}>
      <Text variant="small" tone="muted" className="px-1">
        {t('backup.intro')}
      </Text>
      <BackupForm />
      <SectionLabel title={t('backup.restoreSection')} />
      <Card className="gap-3">
        <Text variant="small" tone="muted">
          {t('backup.restoreHint')}
        </Text>
        <RestoreButton />
      </Card>
      <SectionLabel title={t('backup.deleteAll.section')} />
      <Card flush>
        <DeleteAllRow />
      </Card>
    </Screen>
  );
}
