import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { deleteVital, saveVital, undoVitalChange } from '@/hooks/body/use-readings';
import { useToday } from '@/hooks/ui/use-now';
import type { Reading, VitalKind } from '@/src/types/readings';
import { vitalSchema, type VitalForm } from '@/src/validators/readings';
import { PastDateField } from './PastDateField';
import { offerUndoIfReplaced, ReadingSheet } from './ReadingSheet';

function formOf(kind: VitalKind, { date, value }: Reading): VitalForm {
  const whole = Math.round(value);
  return kind === 'sleepMin'
    ? { date, amount: String(Math.floor(whole / 60)), minutes: String(whole % 60) }
    : { date, amount: String(whole), minutes: '' };
}

interface VitalSheetProps {
  kind: VitalKind;
  edited?: Reading;
  onClose: () => void;
}

export function VitalSheet({ kind, edited, onClose }: VitalSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(vitalSchema(kind, today)),
    defaultValues: edited ? formOf(kind, edited) : { date: today, amount: '', minutes: '' },
  });
  const id = edited?.source === 'manual' ? edited.id : undefined;
  const save = handleSubmit(async (entry) => {
    const outcome = await saveVital({ ...entry, kind, id });
    if (!outcome.ok) return;
    onClose();
    offerUndoIfReplaced(outcome.value.removed, id, () => undoVitalChange(outcome.value));
  });
  const sleep = kind === 'sleepMin';
  return (
    <ReadingSheet
      title={t(`body.vitals.${edited ? 'kind' : 'add'}.${kind}`)}
      dirty={formState.isDirty}
      onSave={save}
      onDelete={edited && (() => deleteVital(edited.id))}
      onUndo={undoVitalChange}
      onClose={onClose}
    >
      {edited?.source === 'health' && <Notice text={t('body.vitals.overrides')} />}
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="amount"
          numeric="whole"
          label={t(sleep ? 'body.vitals.hours' : `body.vitals.kind.${kind}`)}
          className="flex-1"
        />
        {sleep && (
          <FormField
            control={control}
            name="minutes"
            numeric="whole"
            label={t('body.vitals.minutes')}
            className="flex-1"
          />
        )}
      </View>
      <PastDateField control={control} name="date" label={t(sleep ? 'body.vitals.wokeOn' : 'common.date')} />
    </ReadingSheet>
  );
}
