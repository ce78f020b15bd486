import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckInPrompt } from '@/components/body/CheckInPrompt';
import { DayCompleteness } from '@/components/body/DayCompleteness';
import { WeighInCard } from '@/components/body/WeighInCard';
import { DayMenu } from '@/components/nutrition/day/DayMenu';
import { DaySwitcher } from '@/components/nutrition/day/DaySwitcher';
import { DayTotals } from '@/components/nutrition/day/DayTotals';
import { MealCard } from '@/components/nutrition/day/MealCard';
import { NeighbouringDays } from '@/components/nutrition/day/NeighbouringDays';
import { IntakeCards } from '@/components/nutrition/intake/IntakeCards';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useDiaryDay } from '@/hooks/nutrition/diary/use-diary';
import { useToday } from '@/hooks/ui/use-now';
import type { LocalDate } from '@/src/types/core';

export default function NutritionTab(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Null stands for today, so that the tab follows midnight.
  const [chosen, setChosen] = useState<LocalDate | null>(null);
  const date = chosen ?? today;
  const query = useDiaryDay(date);
  return (
    <Screen tab title={t('common.tabs.nutrition')} actions={<DayMenu date={date} />}>
      <DaySwitcher date={date} today={today} onChange={(next) => setChosen(next === today ? null : next)} />
      <QueryView query={query}>{(day) => <DayTotals day={day} today={today} />}</QueryView>
      <CheckInPrompt />
      <WeighInCard date={date} />
      <IntakeCards date={date} />
      {query.isSuccess && (
        <View className="gap-3" pointerEvents={query.isPlaceholderData ? 'none' : 'auto'}>
          {query.data.meals.map((part) => (
            <MealCard
              key={part.meal}
              date={query.data.date}
              isToday={query.data.date === today}
              part={part}
            />
          ))}
        </View>
      )}
      <DayCompleteness date={date} />
      <NeighbouringDays date={date} />
    </Screen>
  );
}
