import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateField, TimeField } from '@/components/ui/DateTimeFields';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import type { Dated, Moment } from '@/src/types/imports';
import { timeIn } from '@/src/utils/transfer/import/dates';

interface StartSheetProps {
  item: Dated;
  /** A day close to the right one, to start from. */
  nearby: LocalDate | undefined;
  onSave: (start: Moment) => void;
  onClose: () => void;
}

export function StartSheet({
  item: { start, startText },
  nearby,
  onSave,
  onClose,
}: StartSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(start?.date ?? nearby ?? today);
  const [minute, setMinute] = useState(Math.floor((start?.second ?? timeIn(startText)) / 60));
  return (
    <Sheet
      title={t('imports.preview.correct')}
      onClose={onClose}
      footer={
        <Button
          title={t('common.save')}
          onPress={() => onSave({ date, second: minute * 60, utcOffsetMin: null })}
        />
      }
    >
      {startText !== '' && (
        <Text variant="small" tone="muted" numberOfLines={3}>
          {t('imports.preview.correctHint', { text: startText })}
        </Text>
      )}
      <DateField label={t('common.date')} value={date} latest={today} onChange={setDate} />
      <TimeField label={t('common.time')} value={minute} onChange={setMinute} />
    </Sheet>
  );
}
