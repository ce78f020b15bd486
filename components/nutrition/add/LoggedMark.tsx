import Check from 'lucide-react-native/icons/check';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useDiaryDay } from '@/hooks/nutrition/diary/use-diary';
import type { FoodEntry, MealSlot } from '@/src/types/diary';

// A context, so that logging a food redraws the marks and not the list that holds them.
const MealEntries = createContext<readonly FoodEntry[] | undefined>(undefined);

export function LoggedMarks({ date, meal, children }: MealSlot & { children: ReactNode }): ReactElement {
  const entries = useDiaryDay(date).data?.meals.find((part) => part.meal === meal)?.entries;
  return <MealEntries value={entries}>{children}</MealEntries>;
}

function Mark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('diary.add.inMeal')} className="justify-center pl-2">
      <Icon glyph={Check} tone="success" bold />
    </View>
  );
}

/** A tick for a food or recipe that is in the meal of the `LoggedMarks` around it. */
export function LoggedMark({ id }: { id: string }): ReactElement | null {
  return use(MealEntries)?.some(({ foodId, recipeId }) => (foodId ?? recipeId) === id) ? <Mark /> : null;
}
