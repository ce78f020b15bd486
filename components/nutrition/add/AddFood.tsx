import { router } from 'expo-router';
import Apple from 'lucide-react-native/icons/apple';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Tag from 'lucide-react-native/icons/tag';
import { memo, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { logFoods, logQuickAdd } from '@/hooks/nutrition/diary/use-diary';
import { useFormat } from '@/hooks/ui/use-format';
import { useToday } from '@/hooks/ui/use-now';
import { hideToast } from '@/hooks/ui/use-toast';
import type { MealSlot, Offer } from '@/src/types/diary';
import { LogOfferSheet } from './LogFoodSheet';
import { LoggedMarks } from './LoggedMark';
import { MealTally } from './MealTally';
import { OfferFinder } from './OfferFinder';
import { QuickAddSheet } from './QuickAddSheet';

const OtherWays = memo(function OtherWays({ date, meal, query }: MealSlot & { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={Tag}
        title={query ? t('diary.add.createNamed', { name: query }) : t('diary.add.newFood')}
        onPress={() => router.navigate({ pathname: '/food/edit', params: { date, meal, name: query } })}
      />
      {!query && (
        <ListRow
          icon={CookingPot}
          title={t('diary.recipes.new')}
          onPress={() => router.navigate('/recipes/edit')}
        />
      )}
      {!query && (
        <ListRow icon={Apple} title={t('diary.day.myFoods')} onPress={() => router.navigate('/food/mine')} />
      )}
    </RowGroup>
  );
});

/** One tap logs a food, and the screen stays open for the next. `tools` go beside the search field. */
export function AddFood({
  date,
  meal,
  query,
  tools,
}: MealSlot & { query: string; tools: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [opened, setOpened] = useState<Offer | 'quick' | null>(null);
  const take = useCallback(
    (offer: Offer) => logFoods({ date, meal, origin: 'manual', items: [offer] }),
    [date, meal],
  );
  // The last screen's toast would lie over the search field.
  useEffect(hideToast, []);
  const close = (): void => setOpened(null);
  const mealName = t(`diary.meals.${meal}`);
  return (
    <Screen
      title={date === today ? mealName : `${mealName}, ${format.date(date, 'dayMonth')}`}
      scroll={false}
      actions={
        <TextButton tone="onHeader" title={t('diary.quick.title')} onPress={() => setOpened('quick')} />
      }
      footer={<MealTally date={date} meal={meal} />}
    >
      <LoggedMarks date={date} meal={meal}>
        <OfferFinder
          key={query}
          meal={meal}
          firstQuery={query}

          tools={tools}
          extras={(typed) => <OtherWays date={date} meal={meal} query={typed} />}
          onOpen={setOpened}
          onTake={take}
        />
      </LoggedMarks>
      {opened === 'quick' ? (
        <QuickAddSheet onSave={(values) => logQuickAdd({ date, meal }, values)} onClose={close} />
      ) : (
        opened && <LogOfferSheet offer={opened} date={date} meal={meal} origin="manual" onClose={close} />
      )}
    </Screen>
  );
}
