import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlatesFields } from '@/components/settings/PlatesFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { changeSettings, useSettings } from '@/hooks/settings/use-settings';
import { useFormat } from '@/hooks/ui/use-format';
import { useSaveAndLeave } from '@/hooks/ui/use-unsaved-guard';
import type { BarAndPlates } from '@/src/types/training';
import { platesSchema } from '@/src/validators/workout';

export default function PlatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { editable } = useFormat();
  const unit = useLocalSearchParams().unit === 'lb' ? 'lb' : 'kg';
  const setting = unit === 'kg' ? 'platesKg' : 'platesLb';
  const { bar, plates } = useSettings()[setting];
  const form = useForm({
    resolver: zodResolver(platesSchema),
    defaultValues: {
      bar: editable(bar),
      plates: plates.map(({ weight, pairs }) => ({ weight: editable(weight), pairs: editable(pairs) })),
    },
  });
  const save = useSaveAndLeave(form.formState.isDirty, (edited: BarAndPlates) =>
    changeSettings({ [setting]: edited }),
  );
  return (
    <Screen
      title={t('workout.plates.title', { unit })}
      footer={<Button title={t('common.save')} onPress={form.handleSubmit(save)} />}
    >
      <PlatesFields control={form.control} unit={unit} />
    </Screen>
  );
}
