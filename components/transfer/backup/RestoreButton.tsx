import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRestore } from '@/hooks/transfer/use-restore';
import { RestoreSheet } from './RestoreSheet';

/** Needs no navigator, so onboarding can show it. */
export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <>
      <Button title={t('backup.restore')} variant="secondary" onPress={restore.chooseFile} />
      {restore.open && <RestoreSheet {...restore} />}
    </>
  );
}
