import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarList } from '@/components/ui/BarList';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';
import { MAIN_NUTRIENTS, type FoodEntry } from '@/src/types/diary';
import { MICRO_KEYS } from '@/src/types/nutrition';
import { groupBy, unique } from '@/src/utils/collections';
import { addDays, weekStartOf } from '@/src/utils/local-day';
import { dailyAverageOf, totalOf, type NutrientKey } from '@/src/utils/nutrition/nutrient-sums';

function TableRow({ cells, heading }: { cells: [string, string, string]; heading?: boolean }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2 px-4 py-2.5">
      <Text variant={heading ? 'label' : 'smallStrong'} tone={heading ? 'muted' : 'body'} className="flex-1">
        {cells[0]}
      </Text>
      {cells.slice(1).map((cell, index) => (
        <Text
          key={index}
          variant={heading ? 'label' : 'small'}
          tone={heading || index > 0 ? 'muted' : 'body'}
          tabular
          className="w-[29%] text-right"
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** Every nutrient of a day beside the average of its week's finished days. */
export function NutrientDetails({ date, week }: { date: LocalDate; week: FoodEntry[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useDiaryText();
  const today = useToday();
  const byDay = groupBy(week, (entry) => entry.date);
  const finished = week.filter((entry) => entry.date < today);
  const days = [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(weekStartOf(date), offset));
  const totalOn = (day: LocalDate, key: NutrientKey): string =>
    byDay.has(day) ? text.total(key, totalOf(byDay.get(day)!, key)) : '–';
  const table = (keys: readonly NutrientKey[]): ReactElement => (
    <RowGroup>
      <TableRow
        heading
        cells={[t('diary.detail.nutrient'), t('diary.detail.day'), t('diary.detail.average')]}
      />
      {keys.map((key) => (
        <TableRow
          key={key}
          cells={[
            t(`diary.nutrients.${key}`),
            totalOn(date, key),
            finished.length > 0 ? text.total(key, dailyAverageOf(finished, key)) : '–',
          ]}
        />
      ))}
    </RowGroup>
  );
  const notes = [
    t(finished.length > 0 ? 'diary.detail.averageOf' : 'diary.detail.noAverage', {
      count: unique(finished.map((entry) => entry.date)).length,
      from: format.date(days[0]!, 'dayMonth'),
      to: format.date(days[6]!, 'dayMonth'),
    }),
    days.includes(today) && t('diary.detail.todayLeftOut'),
    t('diary.detail.atLeast'),
  ];
  return (
    <>
      {table(MAIN_NUTRIENTS)}
      <Text variant="caption" tone="muted" className="px-1">
        {notes.filter(Boolean).join(' ')}
      </Text>
      <SectionLabel title={t('diary.detail.week')} />
      <Card>
        <BarList
          bars={days.map((day) => ({
            label: format.date(day),
            value: totalOf(byDay.get(day) ?? [], 'kcal').value ?? 0,
            text: totalOn(day, 'kcal'),
          }))}
        />
      </Card>
      <SectionLabel title={t('diary.detail.more')} />
      {table(MICRO_KEYS)}
    </>
  );
}
