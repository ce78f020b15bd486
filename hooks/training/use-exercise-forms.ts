import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useFormat } from '@/hooks/ui/use-format';
import type { ExerciseFacts, ExercisePreferences } from '@/src/types/exercise-catalog';
import {
  customExerciseSchema,
  exercisePreferencesSchema,
  type CustomExerciseForm,
} from '@/src/validators/exercise';

export function useCustomExerciseForm({
  name = '',
  primaryMuscles = [],
  secondaryMuscles = [],
  equipment = 'barbell',
  tracking = 'weight',
  liftsWholeBody = false,
}: Partial<ExerciseFacts>): UseFormReturn<CustomExerciseForm, unknown, ExerciseFacts> {
  return useForm<CustomExerciseForm, unknown, ExerciseFacts>({
    resolver: zodResolver(customExerciseSchema),
    defaultValues: { name, primaryMuscles, secondaryMuscles, equipment, tracking, liftsWholeBody },
  });
}

export function useExercisePreferencesForm(
  stored: ExercisePreferences,
): UseFormReturn<z.input<typeof exercisePreferencesSchema>, unknown, ExercisePreferences> {
  const { editable } = useFormat();
  return useForm({
    resolver: zodResolver(exercisePreferencesSchema),
    defaultValues: {
      note: stored.note ?? '',
      restSec: editable(stored.restSec),
      unit: stored.unit ?? 'default',
      stepKg: editable(stored.stepKg),
      stepLb: editable(stored.stepLb),
      suggestsProgression: stored.suggestsProgression,
    },
  });
}
