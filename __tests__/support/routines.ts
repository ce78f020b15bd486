import type { RoutineDraft } from '@/src/types/routines';
import type { RoutineItem } from '@/src/types/training';
import { aRoutine, BENCH } from './training';

export const aRoutineItem = (exerciseId: string, changes: Partial<RoutineItem> = {}): RoutineItem => ({
  ...aRoutine([exerciseId]).items[0]!,
  ...changes,
});

export const aRoutineDraft = (name: string, items = [aRoutineItem(BENCH)]): RoutineDraft => ({
  name,
  note: null,
  items,
});
