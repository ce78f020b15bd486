import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportChoices } from '@/components/transfer/export/ExportChoices';
import { Screen } from '@/components/ui/Screen';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.export.title')}>
      <ExportChoices />
    </Screen>
  );
}
