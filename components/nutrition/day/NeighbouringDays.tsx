import { useDeferredValue } from 'react';
import { useDiaryDay } from '@/hooks/nutrition/diary/use-diary';
import type { LocalDate } from '@/src/types/core';
import { addDays } from '@/src/utils/local-day';

/** Draws nothing. It keeps the days on either side loaded, so that a step to one need not wait for the database. */
export function NeighbouringDays({ date }: { date: LocalDate }): null {
  const shown = useDeferredValue(date);
  useDiaryDay(addDays(shown, -1));
  useDiaryDay(addDays(shown, 1));
  return null;
}
