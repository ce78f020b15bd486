import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { copyEntries, deleteEntries } from '@/hooks/nutrition/diary/use-diary';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { useStableHandler } from '@/hooks/ui/use-stable-handler';
import type { LocalDate } from '@/src/types/core';
import type { DiaryMeal, FoodEntry, MainNutrient, MealSlot } from '@/src/types/diary';
import { addDays } from '@/src/utils/local-day';
import { totalOf } from '@/src/utils/nutrition/nutrient-sums';
import { CopySheet } from './CopySheet';
import { EntrySheet } from './EntrySheet';
import { MealActions, type MealAction } from './MealActions';

const EntryRow = memo(function EntryRow({
  entry,
  onOpen,
}: {
  entry: FoodEntry;
  onOpen: (entry: FoodEntry) => void;
}): ReactElement {
  const text = useDiaryText();
  const amount = text.amount(entry);
  const kcal = text.kcal(entry.kcal);
  return (
    <Touchable
      label={[entry.name, amount, kcal].filter(Boolean).join(', ')}
      onPress={() => onOpen(entry)}
      className="flex-row items-center gap-3 border-t border-border px-4 py-2"
    >
      <View className="flex-1">
        <Text variant="smallStrong" numberOfLines={2}>
          {entry.name}
        </Text>
        {amount !== '' && (
          <Text variant="caption" tone="muted">
            {amount}
          </Text>
        )}
      </View>
      <Text variant="small" tone="muted" tabular>
        {kcal}
      </Text>
    </Touchable>
  );
});

function RepeatRow({
  date,
  meal,
  isToday,
  dayBefore,
}: MealSlot & { isToday: boolean; dayBefore: NonNullable<DiaryMeal['dayBefore']> }): ReactElement {
  const { t } = useTranslation();
  const title = t(isToday ? 'diary.day.sameAsYesterday' : 'diary.day.sameAsDayBefore');
  const kcal = useDiaryText().kcal(dayBefore.kcal);
  return (
    <Touchable
      label={`${title}: ${t(`diary.meals.${meal}`)}, ${kcal}`}
      haptic="press"
      onPress={() => copyEntries({ date: addDays(date, -1), meal }, { date, meal })}
      className="flex-row items-center gap-3 border-t border-border px-4 py-2"
    >
      <Icon glyph={Repeat} tone="primary" size={18} />
      <View className="flex-1">
        <Text variant="smallStrong" tone="primary">{`${title} · ${kcal}`}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {dayBefore.names.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}

export const MealCard = memo(function MealCard({
  date,
  isToday,
  part: { meal, entries, dayBefore },
}: {
  date: LocalDate;
  isToday: boolean;
  part: DiaryMeal;
}): ReactElement {
  const { t } = useTranslation();
  const text = useDiaryText();
  const [editing, setEditing] = useState<FoodEntry | null>(null);
  const [copying, setCopying] = useState(false);
  const name = t(`diary.meals.${meal}`);
  const act = useStableHandler((action: MealAction): unknown => {
    if (action === 'copy') return setCopying(true);
    if (action === 'clear') return deleteEntries(entries, name);
    return router.navigate({
      pathname: action === 'add' ? '/food/add' : '/recipes/edit',
      params: { date, meal },
    });
  });
  const sum = (key: MainNutrient): string => text.total(key, totalOf(entries, key));
  return (
    <Card flush testID={`meal-${meal}`}>
      <View className="flex-row items-center py-1 pl-4 pr-1.5">
        <View className="flex-1 py-1">
          <Text role="heading" variant="strong">
            {name}
          </Text>
          {entries.length > 0 && (
            <Text
              variant="caption"
              tone="muted"
              tabular
            >{`${sum('kcal')} · ${t('diary.short.protein')} ${sum('protein')}`}</Text>
          )}
        </View>
        <MealActions name={name} hasEntries={entries.length > 0} onAction={act} />
      </View>
      {/* Keyed by position, so that another day reuses the rows. */}
      {entries.map((entry, index) => (
        <EntryRow key={index} entry={entry} onOpen={setEditing} />
      ))}
      {dayBefore && <RepeatRow date={date} meal={meal} isToday={isToday} dayBefore={dayBefore} />}
      {editing && <EntrySheet entry={editing} onClose={() => setEditing(null)} />}
      {copying && <CopySheet date={date} meal={meal} onClose={() => setCopying(false)} />}
    </Card>
  );
});
