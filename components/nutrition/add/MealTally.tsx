import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { takeBackEntries } from '@/hooks/nutrition/diary/use-diary';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { goBack } from '@/hooks/ui/go-back';
import { useFormat } from '@/hooks/ui/use-format';
import type { DiaryDay, FoodEntry } from '@/src/types/diary';
import type { Meal } from '@/src/types/nutrition';
import { totalOf } from '@/src/utils/nutrition/nutrient-sums';

interface MealTallyProps {
  day: DiaryDay | undefined;
  meal: Meal;
  /** The entry last added on this screen. */
  lastId: string | null;
}

/** The running totals and the undo. They are here because a toast would cover the search field. */
export function MealTally({ day, meal, lastId }: MealTallyProps): ReactElement {
  const { t } = useTranslation();
  const text = useDiaryText();
  const format = useFormat();
  const entries = day?.meals.flatMap((part) => part.entries) ?? [];
  const last = entries.find(({ id }) => id === lastId);
  const kcalOf = (some: FoodEntry[]): string => text.total('kcal', totalOf(some, 'kcal'));
  const target = day?.targets ? ` / ${format.number(day.targets.kcal)}` : '';
  return (
    <>
      {last && (
        <View className="-my-2 flex-row items-center pl-1">
          <Text
            role="status"
            aria-live="polite"
            variant="smallStrong"
            tone="success"
            numberOfLines={2}
            className="flex-1"
          >
            {t('diary.add.added', { name: last.name, amount: text.amount(last) || text.kcal(last.kcal) })}
          </Text>
          <TextButton title={t('common.undo')} onPress={() => takeBackEntries([last])} />
        </View>
      )}
      <View className="flex-row items-center gap-3 pl-1">
        <View className="flex-1" testID="meal-tally">
          {day && (
            <>
              <Text variant="title" tabular>
                {kcalOf(entries.filter((entry) => entry.meal === meal))}
              </Text>
              <Text variant="caption" tone="muted" tabular>
                {t('diary.add.dayTotal', { total: kcalOf(entries) + target })}
              </Text>
            </>
          )}
        </View>
        <Button title={t('common.done')} onPress={goBack} />
      </View>
    </>
  );
}
