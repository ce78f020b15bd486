import { router } from 'expo-router';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPastWorkout } from '@/components/training/history/AddPastWorkout';
import type { HistoryPlace } from '@/components/training/history/HistoryCalendar';
import { HistoryList } from '@/components/training/history/HistoryList';
import { YearSheet } from '@/components/training/history/YearSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import { addMonths } from '@/src/utils/local-day';

const monthOf = (date: LocalDate): HistoryPlace => ({ month: addMonths(date, 0), day: null });

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [place, setPlace] = useState(monthOf(useToday()));
  const [choosingYear, setChoosingYear] = useState(false);
  return (
    <Screen
      title={t('history.title')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon={ChartBar}
            tone="onHeader"
            label={t('history.muscles.title')}
            onPress={() => router.navigate('/history/muscles')}
          />
          <IconButton
            icon={CalendarSearch}
            tone="onHeader"
            label={t('history.goToYear')}
            onPress={() => setChoosingYear(true)}
          />
        </>
      }
      footer={<AddPastWorkout day={place.day} />}
    >
      <HistoryList place={place} onMove={setPlace} />
      {choosingYear && (
        <YearSheet onChoose={(date) => setPlace(monthOf(date))} onClose={() => setChoosingYear(false)} />
      )}
    </Screen>
  );
}
