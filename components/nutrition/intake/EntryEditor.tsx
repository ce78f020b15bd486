import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TimeField } from '@/components/ui/DateTimeFields';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { changeEntry, removeEntries } from '@/hooks/nutrition/intake/use-intake-day';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { useFormat } from '@/hooks/ui/use-format';
import { DRINK_KINDS, type IntakeEntry } from '@/src/types/intake';
import { amountRange } from '@/src/utils/nutrition/intake-amounts';
import { amountSchema } from '@/src/validators/intake';

interface EntryEditorProps {
  name: string;
  entry: IntakeEntry;
  onClose: () => void;
}

/** Where the picker starts when the time is unknown. */
const NOON = 12 * 60;

export function EntryEditor({ name, entry, onClose }: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const text = useIntakeText();
  const [minute, setMinute] = useState(entry.minute);
  const drinkKind = DRINK_KINDS.find((kind) => kind === entry.kind && entry.supplementId === null);
  const form = useForm({
    resolver: zodResolver(amountSchema(amountRange(entry.unit, drinkKind))),
    defaultValues: { amount: useFormat().editable(entry.amount) },
  });
  const { isDirty } = form.formState;
  const save = form.handleSubmit(async ({ amount }) => {
    if ((await changeEntry(entry.id, { amount, minute })).ok) onClose();
  });
  const remove = async (): Promise<void> => {
    if (await removeEntries([entry], name)) onClose();
  };
  const footer = (
    <View className="flex-row gap-2">
      <Button title={t('common.delete')} variant="secondary" onPress={remove} className="flex-1" />
      <Button title={t('common.save')} onPress={save} className="flex-1" />
    </View>
  );
  return (
    <Sheet
      title={t('intake.editEntry', { name })}
      dirty={isDirty || minute !== entry.minute}
      onClose={onClose}
      footer={footer}
    >
      <View className="flex-row gap-3">
        <FormField
          control={form.control}
          name="amount"
          label={t('intake.amountIn', { unit: text.labelUnit(entry.unit) })}
          numeric={drinkKind ? 'whole' : 'decimal'}
          className="flex-1"
        />
        <TimeField label={t('common.time')} value={minute ?? NOON} onChange={setMinute} className="flex-1" />
      </View>
    </Sheet>
  );
}
