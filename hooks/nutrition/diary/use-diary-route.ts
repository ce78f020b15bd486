import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { currentTime } from '@/hooks/ui/use-now';
import type { MealSlot } from '@/src/types/diary';
import { localDateOf, minuteOfDay } from '@/src/utils/local-day';
import { mealAt } from '@/src/utils/nutrition/usual-foods';
import { diaryRouteSchema } from '@/src/validators/diary';

/** The day, meal and search text that a route names. What it leaves out follows the time at which it opened. */
export function useDiaryRoute(): MealSlot & { query: string } {
  const [openedAt] = useState(currentTime);
  const {
    date = localDateOf(openedAt),
    meal = mealAt(minuteOfDay(openedAt)),
    query,
  } = diaryRouteSchema.parse(useLocalSearchParams());
  return { date, meal, query };
}
