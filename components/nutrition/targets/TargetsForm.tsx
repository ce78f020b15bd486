import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { saveTargets, type TargetProposal } from '@/hooks/nutrition/diary/use-targets';
import { goBack } from '@/hooks/ui/go-back';
import { useFormat } from '@/hooks/ui/use-format';
import { showToast } from '@/hooks/ui/use-toast';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import type { LocalDate } from '@/src/types/core';
import { MACROS, MAIN_NUTRIENTS, type MainNutrient, type Targets } from '@/src/types/diary';
import { kcalOfMacros, macrosFor } from '@/src/utils/nutrition/macros';
import { unitOf } from '@/src/utils/nutrition/nutrient-sums';
import { targetsSchema } from '@/src/validators/diary';

/** Whole grams alone put the macros a few kcal off. */
const TOLERANCE_KCAL = 50;

export function TargetsForm({
  proposal,
  today,
}: {
  proposal: TargetProposal;
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = (key: MainNutrient): string => format.editable(proposal.targets[key]);
  const form = useForm({
    resolver: zodResolver(targetsSchema),
    values: { kcal: shown('kcal'), protein: shown('protein'), carbs: shown('carbs'), fat: shown('fat') },
    resetOptions: { keepDirtyValues: true },
  });
  const releaseGuard = useUnsavedGuard(form.formState.isDirty);
  const typed = targetsSchema.safeParse(useWatch({ control: form.control })).data;
  const save = async (targets: Targets): Promise<void> => {
    if (!(await saveTargets(today, targets)).ok) return;
    showToast(t('diary.targets.saved'));
    releaseGuard();
    goBack();
  };
  const fit = (kcal: number): void => {
    const fitted = macrosFor(kcal, proposal.bodyweightKg);
    for (const macro of MACROS) form.setValue(macro, format.editable(fitted[macro]), { shouldDirty: true });
  };
  const macroKcal = typed ? kcalOfMacros(typed) : 0;
  const difference = macroKcal - (typed?.kcal ?? 0);
  const isOff = Math.abs(difference) > TOLERANCE_KCAL;
  return (
    <Screen
      title={t('diary.targets.title')}
      footer={<Button title={t('common.save')} onPress={form.handleSubmit(save)} />}
    >
      {proposal.suggested && (
        <Notice text={t(proposal.weightAssumed ? 'diary.targets.assumed' : 'diary.targets.suggested')} />
      )}
      <Card className="gap-3">
        {MAIN_NUTRIENTS.map((key) => (
          <FormField
            key={key}
            control={form.control}
            name={key}
            numeric="whole"
            label={t('diary.inUnit', { name: t(`diary.nutrients.${key}`), unit: unitOf(key) })}
          />
        ))}
        {typed && (
          <Text variant="small" tone={isOff ? 'accent' : 'muted'}>
            {t(isOff ? 'diary.targets.mismatch' : 'diary.targets.macroKcal', {
              kcal: format.number(macroKcal),
              difference: format.signed(difference),
            })}
          </Text>
        )}
        {typed && isOff && (
          <Button
            title={t('diary.targets.fit')}
            variant="tinted"
            size="small"
            onPress={() => fit(typed.kcal)}
          />
        )}
      </Card>
      <Text variant="small" tone="muted" className="px-1">
        {t('diary.targets.appliesFrom')}
      </Text>
    </Screen>
  );
}
