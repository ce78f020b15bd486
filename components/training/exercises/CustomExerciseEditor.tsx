import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useCustomExerciseForm } from '@/hooks/training/use-exercise-forms';
import { saveCustomExercise, type EditedExercise } from '@/hooks/training/use-exercises';
import { goBack } from '@/hooks/ui/go-back';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import { CustomExerciseFields } from './CustomExerciseFields';

/** Without an exercise, it creates one. */
export function CustomExerciseEditor({ exercise }: { exercise: EditedExercise | null }): ReactElement {
  const { t } = useTranslation();
  const form = useCustomExerciseForm(exercise ?? {});
  const releaseGuard = useUnsavedGuard(form.formState.isDirty);
  const save = form.handleSubmit(async (facts) => {
    if (!(await saveCustomExercise(facts, exercise?.id)).ok) return;
    releaseGuard();
    goBack();
  });
  return (
    <Screen
      title={t(exercise ? 'exercises.form.editTitle' : 'exercises.newCustom')}
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <CustomExerciseFields control={form.control} trackingLocked={exercise?.logged} />
    </Screen>
  );
}
