import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountFields } from '@/components/nutrition/add/AmountFields';
import { MealSegments } from '@/components/nutrition/add/MealSegments';
import { QuickAddSheet } from '@/components/nutrition/add/QuickAddSheet';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateTimeFields';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useAmount } from '@/hooks/nutrition/diary/use-amount';
import { changeEntry, deleteEntries } from '@/hooks/nutrition/diary/use-diary';
import { usePress } from '@/hooks/ui/use-press';
import type { FoodEntry, Helping, Quantity } from '@/src/types/diary';
import { basisOfEntry, quantityOf } from '@/src/utils/nutrition/helpings';

interface EntrySheetProps {
  entry: FoodEntry;
  onClose: () => void;
}

interface WeighedEntryProps extends EntrySheetProps {
  quantity: Quantity;
  dirty: boolean;
  children: ReactNode;
  onSave: (changes: Partial<Helping>) => Promise<boolean>;
}

function WeighedEntry({
  entry,
  quantity,
  dirty,
  children,
  onSave,
  onClose,
}: WeighedEntryProps): ReactElement {
  const { t } = useTranslation();
  const amount = useAmount(basisOfEntry(entry), quantity);
  const changed = dirty || amount.dirty;
  // Enter and the button share one guard against saving twice.
  const { press: save } = usePress(async () => {
    if (amount.helping && (!changed || (await onSave(amount.dirty ? amount.helping : {})))) onClose();
  });
  return (
    <Sheet
      title={entry.name}
      dirty={changed}
      onClose={onClose}
      footer={<Button title={t('common.save')} disabled={!amount.helping} onPress={save} />}
    >
      <AmountFields amount={amount} onSubmit={save} />
      {children}
    </Sheet>
  );
}

/** Changes an entry's amount, meal or day, or deletes it. */
export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(entry.date);
  const [meal, setMeal] = useState(entry.meal);
  const quantity = quantityOf(entry);
  const remove = async (): Promise<void> => {
    if (await deleteEntries([entry], entry.name)) onClose();
  };
  const shared = {
    entry,
    onClose,
    dirty: date !== entry.date || meal !== entry.meal,
    onSave: (changes: Partial<FoodEntry>) => changeEntry({ ...entry, ...changes, date, meal }),
    children: (
      <>
        <MealSegments value={meal} onChange={setMeal} />
        <View className="flex-row items-end gap-3">
          <DateField label={t('common.date')} value={date} onChange={setDate} className="flex-1" />
          <TextButton title={t('common.delete')} tone="danger" icon={Trash} onPress={remove} />
        </View>
      </>
    ),
  };
  return quantity ? <WeighedEntry quantity={quantity} {...shared} /> : <QuickAddSheet {...shared} />;
}
