import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, type UseFormReturn } from 'react-hook-form';
import type { RoutineDraft } from '@/src/types/routines';
import type { Exercise, RoutineItem } from '@/src/types/training';
import { insertAt } from '@/src/utils/collections';
import { countsReps } from '@/src/utils/training/exercise-rules';
import { DEFAULT_TARGET_REPS } from '@/src/utils/training/rep-range';
import { tidySupersets } from '@/src/utils/training/supersets';
import { routineSchema, type RoutineForm, type RoutineItemForm } from '@/src/validators/routine';

export type ItemsEdit = (items: RoutineItemForm[]) => RoutineItemForm[];

interface RoutineEditing {
  form: UseFormReturn<RoutineForm, unknown, RoutineDraft>;
  rows: (RoutineItemForm & { id: string })[];
  /** Rearranges the exercises, keeping what was typed and leaving no broken superset. */
  editItems(edit: ItemsEdit): void;
}

export const newItem = (exercise: Exercise): RoutineItemForm => ({
  exerciseId: exercise.id,
  targetSets: exercise.tracking === 'distance' ? '1' : '3',
  targetReps: countsReps(exercise) ? DEFAULT_TARGET_REPS : '',
  restSec: '',
  supersetGroup: null,
  note: '',
});

/** Puts a removed item back, and with it the superset that its removal dissolved. */
export const restoring =
  (before: readonly RoutineItemForm[], index: number): ItemsEdit =>
  (items) =>
    insertAt(items, index, before[index]!).map((item, at) =>
      before[at]?.exerciseId === item.exerciseId
        ? { ...item, supersetGroup: before[at].supersetGroup }
        : item,
    );

const typed = (item: RoutineItem): RoutineItemForm => ({
  ...item,
  targetSets: String(item.targetSets),
  restSec: String(item.restSec ?? ''),
  note: item.note ?? '',
});

export function useRoutineForm(routine?: RoutineDraft): RoutineEditing {
  const form = useForm<RoutineForm, unknown, RoutineDraft>({
    resolver: zodResolver(routineSchema),
    defaultValues: {
      name: routine?.name ?? '',
      note: routine?.note ?? '',
      items: routine?.items.map(typed) ?? [],
    },
  });
  const { fields, replace } = useFieldArray({ control: form.control, name: 'items' });
  const { isSubmitted } = form.formState;
  return {
    form,
    rows: fields,
    editItems(edit) {
      replace(tidySupersets(edit(form.getValues('items'))));
      // Errors are held by position, so they must follow their rows.
      if (isSubmitted) void form.trigger('items');
    },
  };
}
