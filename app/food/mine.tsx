import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnFoodList } from '@/components/nutrition/products/OwnFoodList';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOwnFoods } from '@/hooks/nutrition/use-own-foods';

export default function OwnFoodsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnFoods();
  return (
    <Screen
      title={t('foods.mine.title')}
      scroll={!query.data?.length}
      footer={
        <Button title={t('foods.form.newTitle')} icon={Plus} onPress={() => router.navigate('/food/edit')} />
      }
    >
      <QueryView query={query}>{(foods) => <OwnFoodList foods={foods} />}</QueryView>
    </Screen>
  );
}
