import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { askToUndoImport, countsText } from '@/hooks/transfer/use-imports';
import { goBack } from '@/hooks/ui/go-back';
import type { ImportResult } from '@/src/types/imports';

export function ImportSummary({
  result,
  onClose,
}: {
  result: ImportResult;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const skipped = countsText(result.skipped);
  const undo = async (): Promise<void> => {
    if (await askToUndoImport(result)) onClose();
  };
  return (
    <Screen title={t('imports.title')} footer={<Button title={t('common.done')} onPress={goBack} />}>
      <EmptyState icon={CircleCheck} title={t('imports.result.title')} message={result.fileName} />
      <RowGroup>
        <ListRow title={t('imports.result.added')} subtitle={countsText(result.added)} />
        {skipped !== '' && <ListRow title={t('imports.result.skipped')} subtitle={skipped} />}
      </RowGroup>
      <Button title={t('imports.result.another')} variant="secondary" onPress={onClose} />
      <Button title={t('imports.undo.action')} variant="ghost" onPress={undo} />
    </Screen>
  );
}
