import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { useFormat } from '@/hooks/ui/use-format';
import { showToast } from '@/hooks/ui/use-toast';
import { i18n } from '@/src/i18n/i18n';
import type { Food } from '@/src/types/nutrition';
import type { FoodLabel } from '@/src/types/products';
import {
  blankLabel,
  energyDoubt,
  macroEnergy,
  nutrientsPer100,
  type FoodIdentity,
} from '@/src/utils/nutrition/food-label';
import { formOfLabel, labelSchema, type LabelForm } from '@/src/validators/food-label';
import { saveFood } from './use-own-foods';

export type LabelControl = Control<LabelForm, unknown, FoodLabel>;

export interface FoodDraft {
  label: FoodLabel;
  /** Null for a new custom food. */
  identity: FoodIdentity | null;
}

function energyWarning(label: FoodLabel): string | null {
  const per100 = nutrientsPer100(label);
  const doubt = per100 && energyDoubt(per100);
  const [stated, computed] = [label.nutrients.kcal ?? 0, macroEnergy(label.nutrients)].map(Math.round);
  return doubt && i18n.t(`foods.form.${doubt}`, { stated, computed });
}

/** Follows the typing, as far as it can be read. */
export function useEnergyWarning(control: LabelControl): string | null {
  const typed = labelSchema(blankLabel({})).safeParse({ ...useWatch({ control }), name: '-', barcode: '' });
  return typed.success ? energyWarning(typed.data) : null;
}

async function confirmDoubts(label: FoodLabel): Promise<boolean> {
  const lacksEnergy = label.nutrients.kcal === null;
  const message = lacksEnergy ? i18n.t('foods.form.noEnergy') : energyWarning(label);
  if (message === null) return true;
  return askToConfirm({
    title: i18n.t(lacksEnergy ? 'foods.form.noEnergyTitle' : 'foods.form.doubtTitle'),
    message,
    confirmLabel: i18n.t('foods.form.saveAnyway'),
    cancelLabel: i18n.t('common.unsaved.keep'),
  });
}

interface LabelEditor {
  control: LabelControl;
  dirty: boolean;
  /** Null when nothing was saved. */
  save(): Promise<Food | null>;
}

export function useLabelForm(draft: FoodDraft): LabelEditor {
  const { editable } = useFormat();
  // Saving a new food a second time must change it, not add another.
  const [identity, setIdentity] = useState(draft.identity);
  const form = useForm({
    resolver: zodResolver(labelSchema(draft.label)),
    defaultValues: formOfLabel(draft.label, editable),
  });
  const save = async (): Promise<Food | null> => {
    let saved: Food | null = null;
    await form.handleSubmit(
      async (label) => {
        const outcome = (await confirmDoubts(label)) && (await saveFood(label, identity));
        if (!outcome || !outcome.ok) return;
        saved = outcome.value;
        setIdentity(saved);
        form.reset(form.getValues());
      },
      () => showToast(i18n.t('foods.form.checkFields'), 'error'),
    )();
    return saved;
  };
  return { control: form.control, dirty: form.formState.isDirty, save };
}
