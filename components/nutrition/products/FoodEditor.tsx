import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useLabelForm, type FoodDraft } from '@/hooks/nutrition/use-label-form';
import { goBack } from '@/hooks/ui/go-back';
import { showToast } from '@/hooks/ui/use-toast';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import type { MealSlot } from '@/src/types/diary';
import { LabelFields } from './LabelFields';
import { ProductCredit } from './ProductCredit';

interface FoodEditorProps {
  draft: FoodDraft;
  /** Where to log the food once it is saved. */
  slot: MealSlot | null;
}

export function FoodEditor({ draft, slot }: FoodEditorProps): ReactElement {
  const { t } = useTranslation();
  const { control, dirty, save } = useLabelForm(draft);
  const releaseGuard = useUnsavedGuard(dirty);
  const finish = async (): Promise<void> => {
    const food = await save();
    if (!food) return;
    releaseGuard();
    if (slot) return router.dismissTo({ pathname: '/food/add', params: { ...slot, query: food.name } });
    showToast(t('foods.form.saved', { name: food.name }));
    goBack();
  };
  return (
    <Screen
      title={t(draft.identity ? 'foods.form.editTitle' : 'foods.form.newTitle')}
      footer={<Button title={t(slot ? 'foods.form.saveAndContinue' : 'common.save')} onPress={finish} />}
    >
      {draft.identity && <Notice text={t('foods.form.pastEntries')} />}
      <LabelFields control={control} />
      {draft.identity?.source === 'off' && <ProductCredit />}
    </Screen>
  );
}
