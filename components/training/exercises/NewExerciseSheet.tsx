import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCustomExerciseForm } from '@/hooks/training/use-exercise-forms';
import { createExercise } from '@/hooks/training/use-exercises';
import type { ExerciseFacts } from '@/src/types/exercise-catalog';
import { CustomExerciseFields } from './CustomExerciseFields';

interface NewExerciseSheetProps {
  initial: Partial<ExerciseFacts>;
  onCreated: (id: string, name: string) => unknown;
  onClose: () => void;
}

export function NewExerciseSheet({ initial, onCreated, onClose }: NewExerciseSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useCustomExerciseForm(initial);
  const save = form.handleSubmit(async (facts) => {
    const saved = await createExercise(facts);
    if (saved.ok) await onCreated(saved.value, facts.name);
  });
  return (
    <Sheet
      title={t('exercises.newCustom')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <CustomExerciseFields control={form.control} />
    </Sheet>
  );
}
