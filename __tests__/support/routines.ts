import type { RoutineDraft } from '@/src/types/routines';
import type { RoutineItem } from '@/src/types/training';
import { BENCH } from './training';

export const aRoutineItem = (exerciseId: string, changes: Partial<RoutineItem> = {}): RoutineItem => ({
  exerciseId,
  targetSets: 3,
  targetReps: '8-12',
  restSec: null,
  supersetGroup: null,
  note: null,
  ...changes,
});

export const aRoutineDraft = (name: string, items = [aRoutineItem(BENCH)]): RoutineDraft => ({
  name,
  note: null,
  items,
});
