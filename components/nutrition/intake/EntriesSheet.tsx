import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { useFormat } from '@/hooks/ui/use-format';
import type { LocalDate, NumberRange } from '@/src/types/core';
import type { DrinkDay, IntakeEntry, IntakeUnit } from '@/src/types/intake';
import { amountSchema } from '@/src/validators/intake';
import { EntryEditor } from './EntryEditor';

interface EntriesSheetProps {
  name: string;
  date: LocalDate;
  summary: ReactNode;
  quickAdd?: ReactNode;
  entries: IntakeEntry[];
  foods?: DrinkDay['foods'];
  unit: IntakeUnit;
  range: NumberRange;
  /** What the amount field starts at. */
  usual?: number;
  onLog: (amount: number) => Promise<boolean>;
  onClose: () => void;
  children?: ReactNode;
}

/** One day of one drink or supplement: add any amount, and change or delete an entry. */
export function EntriesSheet(props: EntriesSheetProps): ReactElement {
  const { name, entries, foods = [], unit } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const text = useIntakeText();
  const [edited, setEdited] = useState<IntakeEntry | null>(null);
  const form = useForm({
    resolver: zodResolver(amountSchema(props.range)),
    defaultValues: { amount: format.editable(props.usual ?? null) },
  });
  const add = form.handleSubmit(async ({ amount }) => {
    if (await props.onLog(amount)) form.reset();
  });
  // In the footer, the buttons stay under the thumb while the list above them grows.
  const footer = (
    <>
      {props.quickAdd}
      <View className="flex-row items-start gap-2">
        <FormField
          control={form.control}
          name="amount"
          label={t('intake.amountIn', { unit: text.labelUnit(unit) })}
          numeric={props.range.step === 1 ? 'whole' : 'decimal'}
          className="flex-1"
        />
        <Button title={t('common.add')} size="small" onPress={add} className="pt-[22px]" />
      </View>
    </>
  );
  return (
    <Sheet
      footer={footer}
      title={`${name} · ${format.date(props.date)}`}
      dirty={form.formState.isDirty}
      onClose={props.onClose}
    >
      {props.summary}

      {entries.length + foods.length === 0 ? (
        <Text variant="small" tone="muted" className="py-2 text-center">
          {t('intake.noEntries')}
        </Text>
      ) : (
        <RowGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              title={text.amount(entry.amount, entry.unit)}
              value={entry.minute === null ? undefined : format.time(entry.minute)}
              onPress={() => setEdited(entry)}
            />
          ))}
          {foods.map((food) => (
            <ListRow
              key={food.id}
              title={text.amount(Math.round(food.amount), unit)}
              subtitle={t('intake.fromMeal', { name: food.name })}
            />
          ))}
        </RowGroup>
      )}
      {props.children}
      {edited && <EntryEditor name={name} entry={edited} onClose={() => setEdited(null)} />}
    </Sheet>
  );
}
