import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateTimeFields';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { addPastWorkout } from '@/hooks/training/use-start-workout';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import { addDays } from '@/src/utils/local-day';

/** Adds to the day chosen in the calendar; without one, or for one still to come, it asks for the day. */
export function AddPastWorkout({ day }: { day: LocalDate | null }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [draft, setDraft] = useState<LocalDate | null>(null);
  const add = (date: LocalDate): Promise<unknown> => {
    setDraft(null);
    return addPastWorkout(date);
  };
  return (
    <>
      <Button
        title={t('history.addPast')}
        icon={Plus}
        variant="tinted"
        size="small"
        onPress={() => (day && day <= today ? add(day) : setDraft(addDays(today, -1)))}
      />
      {draft && (
        <Sheet
          title={t('history.addPast')}
          onClose={() => setDraft(null)}
          footer={<Button title={t('common.add')} onPress={() => add(draft)} />}
        >
          <Text variant="small" tone="muted">
            {t('history.addPastHint')}
          </Text>
          <DateField label={t('common.date')} value={draft} latest={today} onChange={setDraft} />
        </Sheet>
      )}
    </>
  );
}
