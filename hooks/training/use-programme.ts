import type { UseQueryResult } from '@tanstack/react-query';
import { NAME_MAX_LENGTH } from '@/constants/limits';
import { STARTER_PLANS, STARTER_ROUTINES, type StarterPlan } from '@/constants/starter-plans';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { showToast } from '@/hooks/ui/use-toast';
import * as plans from '@/services/training/plans';
import * as routines from '@/services/training/routines';
import { i18n } from '@/src/i18n/i18n';
import type { Programme } from '@/src/types/routines';
import type { Routine } from '@/src/types/training';

export const useProgramme = (): UseQueryResult<Programme> =>
  useLocalQuery({
    key: ['programme'],
    reads: ['routines', 'exercises', 'workouts'],
    load: ({ db }) => db.read(plans.readProgramme),
  });

export const saveRoutine = defineAction(['routines'], routines.saveRoutine);
export const savePlan = defineAction(['routines'], plans.savePlan);
export const deletePlan = defineAction(['routines'], plans.deletePlan);
const deleteRoutine = defineAction(['routines', 'workouts', 'activeWorkout'], routines.deleteRoutine);

export const addStarterPlan = defineAction(['routines'], (core, plan: StarterPlan) =>
  plans.addPlanWithRoutines(
    core,
    i18n.t(`routines.starters.plans.${plan}`),
    STARTER_PLANS[plan].map((routine) => ({
      name: i18n.t(`routines.starters.routines.${routine}`),
      note: null,
      items: STARTER_ROUTINES[routine].map(([exerciseId, targetSets, targetReps]) => ({
        exerciseId,
        targetSets,
        targetReps,
        restSec: null,
        supersetGroup: null,
        note: null,
      })),
    })),
  ),
);

export async function duplicateRoutine(routine: Routine): Promise<void> {
  const name = i18n.t('routines.copyName', { name: routine.name }).slice(0, NAME_MAX_LENGTH);
  if ((await saveRoutine({ ...routine, name })).ok) showToast(i18n.t('routines.added', { name }));
}

export async function askToDeleteRoutine({ id, name }: Routine): Promise<void> {
  const confirmed = await askToConfirm({
    title: i18n.t('routines.deleteTitle', { name }),
    message: i18n.t('routines.deleteMessage'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  if (confirmed) await deleteRoutine(id);
}
