import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { Hue } from '@/constants/colors';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import { usePalette } from '@/hooks/ui/use-palette';
import type { LocalDate } from '@/src/types/core';
import { addDays, addMonths, weekStartOf } from '@/src/utils/local-day';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayMark {
  hue: Hue;
  /** What the dot means, for screen readers. */
  meaning: string;
  /** A ring instead of a dot, so that two kinds differ by more than colour. */
  hollow?: boolean;
}

interface MonthCalendarProps {
  /** The first day of the month on show. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
  marks: Record<LocalDate, DayMark>;
  selected?: LocalDate | null;
  onSelect: (date: LocalDate) => void;
}

function MonthHeader({
  month,
  onMonthChange,
}: Pick<MonthCalendarProps, 'month' | 'onMonthChange'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const week = [0, 1, 2, 3, 4, 5, 6].map((day) => addDays(weekStartOf(month), day));
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          tone="primary"
          label={t('common.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text role="heading" variant="strong" className="flex-1 text-center">
          {format.date(month, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          tone="primary"
          label={t('common.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      <View className="flex-row" aria-hidden>
        {week.map((day) => (
          <Text
            key={day}
            variant="captionStrong"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {format.date(day, 'weekday')}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps extends Pick<MonthCalendarProps, 'onSelect'> {
  date: LocalDate;
  mark?: DayMark;
  isSelected: boolean;
  isToday: boolean;
}

function DayCell({ date, mark, isSelected, isToday, onSelect }: DayCellProps): ReactElement {
  const palette = usePalette();
  const label = [useFormat().date(date, 'full'), mark?.meaning].filter(Boolean).join(', ');
  const dot = mark && (isSelected ? palette.onLight : palette[`${mark.hue}Text`]);
  return (
    <Touchable
      label={label}
      haptic="select"
      onPress={() => onSelect(date)}
      className="w-touch items-center justify-center"
    >
      <View
        className={`h-[40px] w-[40px] items-center justify-center rounded-full ${isSelected ? 'bg-primary' : isToday ? 'bg-primary/10' : ''}`}
      >
        <Text
          variant={isToday || mark ? 'smallStrong' : 'small'}
          tone={isSelected ? 'onLight' : isToday ? 'primary' : 'body'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
        {dot && (
          <View
            className="absolute bottom-[3px] h-[7px] w-[7px] rounded-full border"
            style={{ borderColor: dot, backgroundColor: mark.hollow ? undefined : dot }}
          />
        )}
      </View>
    </Touchable>
  );
}

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = (): null => null;

/** Weeks start on Monday. Seven 44-wide days need a `flush` card on a small phone. */
export function MonthCalendar({
  month,
  onMonthChange,
  marks,
  selected,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const today = useToday();
  const renderDay = ({ date }: { date?: DateData }): ReactElement | null =>
    date ? (
      <DayCell
        date={date.dateString}
        mark={marks[date.dateString]}
        isSelected={date.dateString === selected}
        isToday={date.dateString === today}
        onSelect={onSelect}
      />
    ) : null;
  return (
    <View className="pb-2">
      <MonthHeader month={month} onMonthChange={onMonthChange} />
      <Calendar
        key={month}
        initialDate={month}
        firstDay={1}
        hideExtraDays
        theme={THEME}
        customHeader={NoHeader}
        dayComponent={renderDay}
      />
    </View>
  );
}
