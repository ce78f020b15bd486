import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LogOfferSheet } from '@/components/nutrition/add/LogFoodSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/Menu';
import { takeBackEntries } from '@/hooks/nutrition/diary/use-diary';
import { useDiaryText } from '@/hooks/nutrition/diary/use-diary-text';
import { deleteRecipe } from '@/hooks/nutrition/diary/use-recipes';
import { openShare } from '@/hooks/transfer/open-share';
import { useFormat } from '@/hooks/ui/use-format';
import { showUndo } from '@/hooks/ui/use-toast';
import type { FoodEntry, MealSlot, Offer, Recipe } from '@/src/types/diary';
import { SERVING, basisOf, helpingOf } from '@/src/utils/nutrition/helpings';

function RecipeCard({ recipe, onLog }: { recipe: Recipe; onLog: (offer: Offer) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offer: Offer = { edible: { kind: 'recipe', recipe }, quantity: { count: 1, unit: SERVING } };
  const facts = [
    t('diary.recipes.kcalPerServing', {
      kcal: useDiaryText().kcal(helpingOf(basisOf(offer.edible), offer.quantity).kcal),
    }),
    t('diary.amount.servings', { count: recipe.servings, amount: format.number(recipe.servings) }),
    recipe.cookedWeightG && t('diary.recipes.cooked', { grams: format.number(recipe.cookedWeightG) }),
  ];
  const edit = (): void => router.navigate({ pathname: '/recipes/edit', params: { id: recipe.id } });
  return (
    <Card flush className="mb-3 flex-row items-center pr-1.5">
      <View className="flex-1">
        <ListRow
          title={recipe.name}
          subtitle={facts.filter(Boolean).join(' · ')}
          chevron={false}
          onPress={edit}
        />
      </View>
      <MenuButton
        title={recipe.name}
        items={[
          { title: t('common.edit'), icon: Pencil, onPress: edit },
          { title: t('sharing.share'), icon: Share, onPress: () => openShare('recipe', recipe.id) },
          { title: t('common.delete'), icon: Trash, destructive: true, onPress: () => deleteRecipe(recipe) },
        ]}
      />
      <IconButton
        round
        icon={Plus}
        label={t('diary.recipes.log', { name: recipe.name })}
        onPress={() => onLog(offer)}
      />
    </Card>
  );
}

const PADDING = { padding: 14 };

export function RecipeList({ recipes, date, meal }: MealSlot & { recipes: Recipe[] }): ReactElement {
  const { t } = useTranslation();
  const text = useDiaryText();
  const [logging, setLogging] = useState<Offer | null>(null);
  const confirm = (entry: FoodEntry): void =>
    showUndo(t('diary.add.added', { name: entry.name, amount: text.amount(entry) }), () =>
      takeBackEntries([entry]),
    );
  return (
    <>
      <FlashList
        data={recipes}
        keyExtractor={({ id }) => id}
        contentContainerStyle={PADDING}
        renderItem={({ item }) => <RecipeCard recipe={item} onLog={setLogging} />}
        ListEmptyComponent={
          <EmptyState
            icon={CookingPot}
            title={t('diary.recipes.emptyTitle')}
            message={t('diary.recipes.empty')}
          />
        }
      />
      {logging && (
        <LogOfferSheet
          offer={logging}
          date={date}
          meal={meal}
          origin="manual"
          onClose={() => setLogging(null)}
          onLogged={confirm}
        />
      )}
    </>
  );
}
