import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { saveWorkoutAsRoutine } from '@/hooks/training/use-workout-detail';
import { showToast } from '@/hooks/ui/use-toast';
import type { Workout } from '@/src/types/training';
import { nameField } from '@/src/validators/fields';

const resolver = zodResolver(z.object({ name: nameField }));

export function SaveAsRoutineSheet({
  workout,
  onClose,
}: {
  workout: Workout;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: { name: workout.name ?? '' } });
  const save = form.handleSubmit(async ({ name }) => {
    if (!(await saveWorkoutAsRoutine(workout, name)).ok) return;
    onClose();
    showToast(t('history.detail.routineSaved'));
  });
  return (
    <Sheet
      title={t('history.detail.saveAsRoutine')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <FormField control={form.control} name="name" label={t('common.name')} autoFocus />
    </Sheet>
  );
}
