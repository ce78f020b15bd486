import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useLabelForm, type FoodDraft } from '@/hooks/nutrition/use-label-form';
import { goBack } from '@/hooks/ui/go-back';
import { showToast } from '@/hooks/ui/use-toast';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import type { MealSlot } from '@/src/types/diary';
import type { Food } from '@/src/types/nutrition';
import { LogFoodSheet } from '../add/LogFoodSheet';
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
  const [toLog, setToLog] = useState<Food | null>(null);
  const finish = async (): Promise<void> => {
    const food = await save();
    if (!food) return;
    releaseGuard();
    if (slot) return setToLog(food);
    showToast(t('foods.form.saved', { name: food.name }));
    goBack();
  };
  const leave = (): void => {
    setToLog(null);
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
      {slot && toLog && <LogFoodSheet food={toLog} {...slot} origin="manual" onClose={leave} />}
    </Screen>
  );
}
