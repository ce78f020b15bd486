import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useIntakeText } from '@/hooks/nutrition/intake/use-intake-text';
import { useSupplementForm } from '@/hooks/nutrition/intake/use-supplement-form';
import { saveSupplement } from '@/hooks/nutrition/intake/use-supplements';
import { goBack } from '@/hooks/ui/go-back';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import { INTAKE_UNITS, type BuiltInSupplement, type SupplementPlan } from '@/src/types/intake';
import { ScheduleFields } from './ScheduleFields';

interface SupplementEditorProps {
  stored?: SupplementPlan;
  builtIn?: BuiltInSupplement;
}

const TARGET_CHOICES = ['none', 'goal', 'limit'] as const;

export function SupplementEditor({ stored, builtIn }: SupplementEditorProps): ReactElement {
  const { t } = useTranslation();
  const text = useIntakeText();
  const { control, formState, handleSubmit } = useSupplementForm(stored, builtIn);
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: targetKind } = useController({ control, name: 'targetKind' });
  const releaseGuard = useUnsavedGuard(formState.isDirty);
  const save = handleSubmit(async (details) => {
    if (!(await saveSupplement(details, stored?.supplementId ?? builtIn)).ok) return;
    releaseGuard();
    goBack();
  });
  // Caffeine has one total, in mg, and one limit, which drinks share.
  const isCaffeine = builtIn === 'caffeine';
  return (
    <Screen
      title={builtIn ? t(`intake.${builtIn}`) : (stored?.name ?? t('intake.form.new'))}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <Card className="gap-3">
        {!builtIn && <FormField control={control} name="name" label={t('common.name')} />}
        <FormField
          control={control}
          name="dose"
          label={t('intake.form.dose', { unit: text.labelUnit(unit.value) })}
          hint={isCaffeine ? t('intake.form.caffeineHint') : undefined}
          numeric="decimal"
        />
        {!isCaffeine && (
          <Segments
            label={t('intake.form.unit')}
            options={INTAKE_UNITS.map((value) => ({ value, label: text.unit(value) }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        )}
      </Card>
      <ScheduleFields control={control} />
      {!isCaffeine && (
        <Card className="gap-3">
          <Field label={t('intake.form.target')}>
            <Segments
              label={t('intake.form.target')}
              options={TARGET_CHOICES.map((value) => ({ value, label: t(`intake.form.${value}`) }))}
              value={targetKind.value}
              onChange={targetKind.onChange}
            />
          </Field>
          {targetKind.value !== 'none' && (
            <FormField
              control={control}
              name="target"
              label={t(`intake.${targetKind.value}In`, { unit: text.labelUnit(unit.value) })}
              numeric="decimal"
            />
          )}
        </Card>
      )}
      {stored && <Notice text={t('intake.form.changesHint')} />}
    </Screen>
  );
}
