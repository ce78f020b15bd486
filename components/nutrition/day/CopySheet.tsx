import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MealSegments } from '@/components/nutrition/add/MealSegments';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateTimeFields';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { copyEntries } from '@/hooks/nutrition/diary/use-diary';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import type { Meal } from '@/src/types/nutrition';
import { addDays } from '@/src/utils/local-day';

/** Copies a meal, or without one the whole day. It proposes today, or tomorrow for today's food. */
export function CopySheet({
  date,
  meal,
  onClose,
}: {
  date: LocalDate;
  meal?: Meal;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [toDate, setToDate] = useState(date === today ? addDays(today, 1) : today);
  const [toMeal, setToMeal] = useState(meal);
  const copy = async (): Promise<void> => {
    if (await copyEntries({ date, meal }, { date: toDate, meal: toMeal })) onClose();
  };
  return (
    <Sheet
      title={t(meal ? 'diary.copy.meal' : 'diary.copy.day')}
      onClose={onClose}
      footer={<Button title={t('diary.copy.confirm')} onPress={copy} />}
    >
      <DateField label={t('diary.copy.toDate')} value={toDate} onChange={setToDate} />
      {toMeal && <MealSegments value={toMeal} onChange={setToMeal} />}
      <Text variant="small" tone="muted">
        {t('diary.copy.hint')}
      </Text>
    </Sheet>
  );
}
