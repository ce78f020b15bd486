import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { takeBackEntries, useDiaryDay } from '@/hooks/nutrition/diary/use-diary';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { goBack } from '@/hooks/ui/go-back';
import { useFormat } from '@/hooks/ui/use-format';
import { currentTime } from '@/hooks/ui/use-now';
import type { FoodEntry, MealSlot } from '@/src/types/diary';
import { totalOf } from '@/src/utils/nutrition/nutrient-sums';

const DoneButton = memo(function DoneButton(): ReactElement {
  return <Button title={useTranslation().t('common.done')} onPress={goBack} />;
});

/** The running totals, and undo for what this visit added. A toast would cover the search field. */
export function MealTally({ date, meal }: MealSlot): ReactElement {
  const { t } = useTranslation();
  const text = useDiaryText();
  const format = useFormat();
  const [openedAt] = useState(currentTime);
  const { data: day } = useDiaryDay(date);
  const entries = day?.meals.flatMap((part) => part.entries) ?? [];
  const [last] = entries
    .filter(({ createdAt }) => createdAt >= openedAt)
    .sort((a, b) => b.createdAt - a.createdAt);
  const kcalOf = (some: FoodEntry[]): string => text.total('kcal', totalOf(some, 'kcal'));
  return (
    <>
      {last && (
        <View className="-mb-1 -mt-2 flex-row items-center pl-1">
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
                {t(day.targets ? 'diary.add.dayOfTarget' : 'diary.add.dayTotal', {
                  total: kcalOf(entries),
                  target: format.number(day.targets?.kcal ?? 0),
                })}
              </Text>
            </>
          )}
        </View>
        <DoneButton />
      </View>
    </>
  );
}
