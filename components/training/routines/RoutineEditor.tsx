import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share-2';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useExerciseLibrary } from '@/hooks/training/use-exercises';
import { saveRoutine } from '@/hooks/training/use-programme';
import { newItem, useRoutineForm } from '@/hooks/training/use-routine-form';
import { openShare } from '@/hooks/transfer/open-share';
import { goBack } from '@/hooks/ui/go-back';
import { hideToast } from '@/hooks/ui/use-toast';
import { useUnsavedGuard } from '@/hooks/ui/use-unsaved-guard';
import type { Routine } from '@/src/types/training';
import { byId } from '@/src/utils/collections';
import { supersetLabels } from '@/src/utils/training/supersets';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { RoutineItemCard } from './RoutineItemCard';

/** Without a routine, it creates one. */
export function RoutineEditor({ routine }: { routine?: Routine }): ReactElement {
  const { t } = useTranslation();
  const library = useExerciseLibrary();
  const exercises = useMemo(() => byId(library.data?.exercises ?? []), [library.data]);
  const { form, rows, editItems } = useRoutineForm(routine);
  const { control, formState } = form;
  const releaseGuard = useUnsavedGuard(formState.isDirty);
  const [picking, setPicking] = useState(false);
  const supersets = supersetLabels(rows);
  // An offer to undo a removal ends with the form.
  useEffect(() => hideToast, []);

  const add = (ids: string[]): void => {
    setPicking(false);
    editItems((items) => [...items, ...ids.map((id) => newItem(exercises[id]!))]);
  };
  const save = form.handleSubmit(async (draft) => {
    if (!(await saveRoutine(draft, routine?.id)).ok) return;
    releaseGuard();
    goBack();
  });
  const share = (id: string): Promise<void> =>
    form.handleSubmit(async (draft) => {
      if (formState.isDirty && !(await saveRoutine(draft, id)).ok) return;
      form.reset(form.getValues());
      openShare('routine', id);
    })();

  return (
    <Screen
      title={t(routine ? 'routines.editor.title' : 'routines.new')}
      actions={
        routine && (
          <IconButton
            icon={Share}
            tone="onHeader"
            label={t(formState.isDirty ? 'sharing.saveAndShare' : 'sharing.share')}
            onPress={() => share(routine.id)}
          />
        )
      }
      footer={<Button title={t('common.save')} onPress={save} />}
    >
      <FormField control={control} name="name" label={t('common.name')} />
      <SectionLabel title={t('exercises.title')} />
      <QueryView query={library}>
        {() =>
          rows.map(({ id, exerciseId }, index) => (
            <RoutineItemCard
              key={id}
              control={control}
              exercise={exercises[exerciseId]!}
              rows={rows}
              index={index}
              superset={supersets[index] ?? null}
              editItems={editItems}
            />
          ))
        }
      </QueryView>
      {rows.length === 0 &&
        (formState.isSubmitted ? (
          <FieldError text={t('routines.editor.needsExercise')} />
        ) : (
          <Text variant="small" tone="muted" className="pl-1">
            {t('routines.editor.empty')}
          </Text>
        ))}
      <Button
        title={t('workout.addExercises')}
        icon={Plus}
        variant="tinted"
        onPress={() => setPicking(true)}
      />
      <FormField control={control} name="note" label={t('routines.editor.note')} multiline className="pt-2" />
      {picking && <ExercisePicker onPick={add} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
