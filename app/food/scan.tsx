import type { ReactElement } from 'react';
import { MealCapture } from '@/components/nutrition/capture/MealCapture';
import { useDiaryRoute } from '@/hooks/nutrition/diary/use-diary-route';

export default function ScanScreen(): ReactElement {
  const { date, meal } = useDiaryRoute();
  return <MealCapture slot={{ date, meal }} />;
}
