import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipeList } from '@/components/nutrition/recipes/RecipeList';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useDiaryRoute } from '@/hooks/nutrition/diary/use-diary-route';
import { useRecipes } from '@/hooks/nutrition/diary/use-recipes';
import { openReceive } from '@/hooks/transfer/open-share';

export default function RecipesScreen(): ReactElement {
  const { t } = useTranslation();
  const { date, meal } = useDiaryRoute();
  return (
    <Screen
      title={t('diary.recipes.title')}
      scroll={false}
      footer={
        <>
          <Button
            title={t('diary.recipes.new')}
            icon={Plus}
            onPress={() => router.navigate('/recipes/edit')}
          />
          <TextButton title={t('sharing.receive.recipe')} icon={Link} onPress={openReceive} />
        </>
      }
    >
      <QueryView query={useRecipes()}>
        {(recipes) => <RecipeList recipes={recipes} date={date} meal={meal} />}
      </QueryView>
    </Screen>
  );
}
