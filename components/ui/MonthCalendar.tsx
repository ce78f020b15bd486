import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index would also load its agenda, timeline and list.
import Calendar from 'react-native-calendars/src/calendar';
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

interface DayFaceProps {
  day: number;
  hue?: Hue;
  hollow?: boolean;
  isSelected: boolean;
  isToday: boolean;
}

const DayFace = memo(function DayFace({ day, hue, hollow, isSelected, isToday }: DayFaceProps): ReactElement {
  const palette = usePalette();
  const dot = hue && (isSelected ? palette.onLight : palette[`${hue}Text`]);
  return (
    <View
      className={`h-[40px] w-[40px] items-center justify-center rounded-full ${isSelected ? 'bg-primary' : isToday ? 'bg-primary/10' : ''}`}
    >
      <Text
        variant={isToday || hue ? 'smallStrong' : 'small'}
        tone={isSelected ? 'onLight' : isToday ? 'primary' : 'body'}
        maxFontSizeMultiplier={1.3}
      >
        {day}
      </Text>
      {dot && (
        <View
          className="absolute bottom-[3px] h-[7px] w-[7px] rounded-full border"
          style={{ borderColor: dot, backgroundColor: hollow ? undefined : dot }}
        />
      )}
    </View>
  );
});

type Days = Pick<MonthCalendarProps, 'marks' | 'selected' | 'onSelect'> & { today: LocalDate };

// The calendar mounts every day anew when its day component changes, so that stays fixed and reads a context.
const DaysContext = createContext<Days | null>(null);

function DayCell({ date: shown }: { date?: DateData }): ReactElement {
  const { marks, selected, onSelect, today } = use(DaysContext)!;
  const { dateString: date, day } = shown!;
  const mark = marks[date];
  const label = [useFormat().date(date, 'full'), mark?.meaning].filter(Boolean).join(', ');
  return (
    <Touchable
      label={label}
      haptic="select"
      onPress={() => onSelect(date)}
      className="w-touch items-center justify-center"
    >
      <DayFace
        day={day}
        hue={mark?.hue}
        hollow={mark?.hollow}
        isSelected={date === selected}
        isToday={date === today}
      />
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
  return (
    <View className="pb-2">
      <MonthHeader month={month} onMonthChange={onMonthChange} />
      <DaysContext value={{ marks, selected, onSelect, today }}>
        <Calendar
          key={month}
          initialDate={month}
          firstDay={1}
          hideExtraDays
          theme={THEME}
          customHeader={NoHeader}
          dayComponent={DayCell}
        />
      </DaysContext>
    </View>
  );
}
