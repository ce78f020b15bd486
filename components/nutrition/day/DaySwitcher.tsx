import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MonthCalendar, type DayMark } from '@/components/ui/MonthCalendar';
import { LoadError } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMonthTotals } from '@/hooks/nutrition/diary/use-diary';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { useFormat } from '@/hooks/ui/use-format';
import { useStableHandler } from '@/hooks/ui/use-stable-handler';
import type { LocalDate } from '@/src/types/core';
import { addDays, addMonths, daysBetween } from '@/src/utils/local-day';

interface DaySwitcherProps {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

function CalendarSheet({
  date,
  today,
  onChange,
  onClose,
}: DaySwitcherProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const text = useDiaryText();
  const [month, setMonth] = useState(addMonths(date, 0));
  const totals = useMonthTotals(month);
  const marks = Object.fromEntries(
    (totals.data ?? []).map((day): [string, DayMark] => [
      day.date,
      { hue: 'primary', meaning: text.kcal(day.kcal) },
    ]),
  );
  const choose = (chosen: LocalDate): void => {
    onChange(chosen);
    onClose();
  };
  return (
    <Sheet
      title={t('diary.day.calendar')}
      onClose={onClose}
      footer={<Button title={t('diary.day.goToToday')} variant="secondary" onPress={() => choose(today)} />}
    >
      {totals.isError && <LoadError error={totals.error} onRetry={totals.refetch} />}
      <Card flush>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          marks={marks}
          selected={date}
          onSelect={choose}
        />
      </Card>
    </Sheet>
  );
}

const Arrow = memo(function Arrow({
  days,
  onStep,
}: {
  days: 1 | -1;
  onStep: (days: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={days < 0 ? ChevronLeft : ChevronRight}
      tone="primary"
      label={t(days < 0 ? 'diary.day.previous' : 'diary.day.next')}
      onPress={() => onStep(days)}
    />
  );
});

export function DaySwitcher({ date, today, onChange }: DaySwitcherProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const step = useStableHandler((days: number) => onChange(addDays(date, days)));
  const near = [t('common.yesterday'), t('common.today'), t('diary.tomorrow')][daysBetween(today, date) + 1];
  const shown = format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDayMonth' : 'full');
  const day = near ? `${near}, ${shown}` : shown;
  return (
    <View className="-my-2 flex-row items-center">
      <Arrow days={-1} onStep={step} />
      <Touchable
        label={t('diary.day.choose', { day })}
        onPress={() => setChoosing(true)}
        className="flex-1 flex-row items-center justify-center gap-2"
      >
        <Icon glyph={CalendarDays} tone="muted" size={18} />
        <Text variant="strong" className="shrink text-center">
          {day}
        </Text>
      </Touchable>
      <Arrow days={1} onStep={step} />
      {choosing && (
        <CalendarSheet date={date} today={today} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}
