import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import type { Outcome } from '@/hooks/data/action';
import { showUndo } from '@/hooks/ui/use-toast';
import { i18n } from '@/src/i18n/i18n';

/** A day holds one value, so a save can displace another. */
export function offerUndoIfReplaced(
  removed: { id: string }[],
  editedId: string | undefined,
  undo: () => unknown,
): void {
  if (removed.some(({ id }) => id !== editedId)) showUndo(i18n.t('body.replaced'), undo);
}

interface ReadingSheetProps<Change> {
  title: string;
  dirty: boolean;
  onSave: () => Promise<void>;
  onDelete?: () => Promise<Outcome<Change>>;
  onUndo: (change: Change) => unknown;
  onClose: () => void;
  children: ReactNode;
}

export function ReadingSheet<Change>({
  onSave,
  onDelete,
  onUndo,
  children,
  ...sheet
}: ReadingSheetProps<Change>): ReactElement {
  const { t } = useTranslation();
  const remove = async (): Promise<void> => {
    const outcome = await onDelete?.();
    if (!outcome?.ok) return;
    sheet.onClose();
    showUndo(t('body.deleted'), () => onUndo(outcome.value));
  };
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button title={t('common.save')} onPress={onSave} />
          {onDelete && <Button title={t('common.delete')} variant="ghost" onPress={remove} />}
        </>
      }
    >
      <Card className="gap-3">{children}</Card>
    </Sheet>
  );
}
