import { useLocalSearchParams } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipeEditor } from '@/components/nutrition/recipes/RecipeEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRecipeStart } from '@/hooks/nutrition/diary/use-recipes';
import { diaryRouteSchema } from '@/src/validators/diary';

/** `id` edits a recipe; `date` and `meal` start one from a logged meal. */
export default function RecipeScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id?: string }>();
  const { date, meal } = diaryRouteSchema.parse(params);
  const query = useRecipeStart(params.id, date && meal ? { date, meal } : undefined);
  if (query.data) return <RecipeEditor start={query.data} />;
  return (
    <Screen title={t('diary.recipes.recipe')}>
      <QueryView query={query}>
        {() => <EmptyState icon={CookingPot} title={t('diary.recipes.gone')} />}
      </QueryView>
    </Screen>
  );
}
