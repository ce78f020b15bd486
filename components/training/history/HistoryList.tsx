import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError, Skeleton } from '@/components/ui/QueryView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useWorkoutPages } from '@/hooks/training/use-history';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import type { DateSpan, WorkoutOverview } from '@/src/types/history';
import { groupBy } from '@/src/utils/collections';
import { addDays, addMonths } from '@/src/utils/local-day';
import { HistoryCalendar, type HistoryPlace, type HistoryPlaceProps } from './HistoryCalendar';
import { WorkoutCard } from './WorkoutCard';

/** A workout, or the first day of the month whose workouts follow. */
type Row = WorkoutOverview | LocalDate;

const CONTENT = { padding: 14 };
const FREE_SCROLLING = { disabled: true };

const spanOf = ({ month, day }: HistoryPlace): DateSpan =>
  day ? { from: day, before: addDays(day, 1) } : { before: addMonths(month, 1) };

const underMonths = (workouts: readonly WorkoutOverview[]): Row[] =>
  [...groupBy(workouts, ({ date }) => addMonths(date, 0))].flatMap(([month, own]) => [month, ...own]);

function MonthLabel({ month }: { month: LocalDate }): ReactElement {
  return <SectionLabel title={useFormat().date(month, 'monthYear')} />;
}

const keyOf = (row: Row): string => (typeof row === 'string' ? row : row.id);
const typeOf = (row: Row): string => typeof row;
const renderRow: ListRenderItem<Row> = ({ item }) => (
  <View className="pt-3">
    {typeof item === 'string' ? <MonthLabel month={item} /> : <WorkoutCard workout={item} />}
  </View>
);

function NoWorkouts({ place: { month, day } }: { place: HistoryPlace }): ReactElement {
  const { t } = useTranslation();
  const isLatest = useToday() < addMonths(month, 1);
  if (day) return <EmptyState icon={CalendarDays} title={t('history.emptyDay')} />;
  if (!isLatest) return <EmptyState icon={CalendarDays} title={t('history.emptyBefore')} />;
  return <EmptyState icon={CalendarDays} title={t('history.emptyTitle')} message={t('history.empty')} />;
}

/** The calendar, then the chosen day's workouts, or else all from its month backwards. */
export function HistoryList({ place, onMove }: HistoryPlaceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { month, day } = place;
  const { items, error, retry, loadMore } = useWorkoutPages(spanOf(place));
  const rows = useMemo(() => (day ? (items ?? []) : underMonths(items ?? [])), [items, day]);
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [place]);
  return (
    <FlashList<Row>
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FREE_SCROLLING}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={
        <>
          <HistoryCalendar place={place} onMove={onMove} />
          {day && (
            <SectionLabel
              title={format.date(day, 'full')}
              link={{ title: t('history.showAll'), onPress: () => onMove({ month, day: null }) }}
            />
          )}
        </>
      }
      ListFooterComponent={
        <View className="pt-3">
          {error ? (
            <LoadError error={error} onRetry={retry} />
          ) : !items ? (
            <Skeleton />
          ) : (
            items.length === 0 && <NoWorkouts place={place} />
          )}
        </View>
      }
    />
  );
}
