import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Segments';
import { MEALS, type Meal } from '@/src/types/nutrition';

export function MealSegments({
  value,
  onChange,
}: {
  value: Meal;
  onChange: (meal: Meal) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = MEALS.map((meal) => ({ value: meal, label: t(`diary.meals.${meal}`) }));
  return <Segments label={t('diary.meal')} options={options} value={value} onChange={onChange} />;
}
