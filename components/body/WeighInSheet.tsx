import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useWeighInForm } from '@/hooks/body/use-weigh-in-form';
import { deleteWeighIn, restoreWeighIns, useWeightStatus } from '@/hooks/body/use-weigh-ins';
import { showUndo } from '@/hooks/ui/use-toast';
import type { WeighIn, WeightStatus } from '@/src/types/body';
import type { LocalDate } from '@/src/types/core';
import { PastDateField } from './PastDateField';
import { WeightSlider, WeightStepper } from './WeightFields';

interface WeighInSheetProps {
  date: LocalDate;
  edited?: WeighIn;
  onClose: () => void;
}

function Form({ onClose, ...options }: WeighInSheetProps & { status: WeightStatus }): ReactElement {
  const { t } = useTranslation();
  const draft = useWeighInForm({ ...options, onSaved: onClose });
  const { edited } = options;
  const remove = async (id: string): Promise<void> => {
    const outcome = await deleteWeighIn(id);
    if (!outcome.ok) return;
    onClose();
    showUndo(t('bodyweight.deleted'), () => restoreWeighIns(outcome.value));
  };
  return (
    <Sheet
      title={t(edited ? 'bodyweight.edit' : 'bodyweight.add')}
      dirty={draft.dirty}
      onClose={onClose}
      footer={
        <>
          <Button title={t('common.save')} onPress={draft.save} />
          {edited && <Button title={t('common.delete')} variant="ghost" onPress={() => remove(edited.id)} />}
        </>
      }
    >
      <Card className="gap-2">
        <WeightStepper draft={draft} />
        <WeightSlider draft={draft} />
        <PastDateField control={draft.control} name="date" label={t('common.date')} />
      </Card>
    </Sheet>
  );
}

export function WeighInSheet(props: WeighInSheetProps): ReactElement | null {
  const query = useWeightStatus(props.date);
  if (query.isPending) return null;
  return <QueryView query={query}>{(status) => <Form status={status} {...props} />}</QueryView>;
}
