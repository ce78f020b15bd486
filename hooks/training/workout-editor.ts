import { Keyboard } from 'react-native';
import { currentTime } from '@/hooks/ui/use-now';
import { giveFeedback } from '@/hooks/ui/use-press';
import { hideToast, showUndo } from '@/hooks/ui/use-toast';
import { getRuntime } from '@/services/runtime';
import { prefilledLifts } from '@/services/training/start-workout';
import { readBackgrounds } from '@/services/training/workout-context';
import type { Lift, Prescription, Routine, Workout, WorkoutSet } from '@/src/types/training';
import { missingMeasure, type Measure } from '@/src/utils/training/measures';
import { changeSets } from '@/src/utils/training/set-edits';
import {
  changeLift,
  liftIndex,
  replacementPlan,
  swapLift,
  tickSet,
} from '@/src/utils/training/workout-edits';
import { selectSet } from './use-dock-selection';
import { editWorkout, type WorkoutEdit } from './workout-store';

export interface TickRules {
  measures: readonly Measure[];
  restSec: number;
}

/** The edits of one workout. Each resolves to the stored workout, or to null once a failure has been shown. */
export interface WorkoutEditor {
  change(edit: WorkoutEdit): Promise<Workout | null>;
  changeLift(liftId: string, edit: (lift: Lift, newId: () => string) => Lift): Promise<Workout | null>;
  /** For a change to the lifts, which a toast then offers to undo. */
  changeWithUndo(notice: string, edit: WorkoutEdit): Promise<void>;
  /** `entered` is what the dock still holds. A set that lacks a number goes to the dock instead. */
  tick(liftId: string, setId: string, rules: TickRules, entered?: Partial<WorkoutSet>): Promise<void>;
  addExercises(exerciseIds: string[]): Promise<Workout | null>;
  fillFrom(routine: Routine): Promise<Workout | null>;
  swap(liftId: string, exerciseId: string, notice: string): Promise<void>;
}

const NO_PLAN = { targetSets: null, targetReps: null, restSec: null, supersetGroup: null };

async function liftsFor(
  workout: Workout,
  after: readonly Lift[],
  items: readonly Prescription[],
): Promise<Lift[]> {
  const { db, newId } = getRuntime();
  const backgrounds = await db.read((tx) =>
    readBackgrounds(
      tx,
      items.map(({ exerciseId }) => exerciseId),
      workout,
    ),
  );
  return prefilledLifts(after, items, backgrounds, newId);
}

const withAdded = async (workout: Workout, items: readonly Prescription[]): Promise<Workout> => ({
  ...workout,
  lifts: [...workout.lifts, ...(await liftsFor(workout, workout.lifts, items))],
});

export function workoutEditor(id: string): WorkoutEditor {
  let undoOffered = false;

  // Undo puts back the lifts as they were, so it is withdrawn as soon as anything else changes.
  function change(edit: WorkoutEdit): Promise<Workout | null> {
    if (undoOffered) hideToast();
    undoOffered = false;
    return editWorkout(id, edit);
  }

  async function changeWithUndo(notice: string, edit: WorkoutEdit): Promise<void> {
    Keyboard.dismiss();
    let earlier: Lift[] = [];
    const after = await change((workout) => {
      earlier = workout.lifts;
      return edit(workout);
    });
    if (!after) return;
    undoOffered = true;
    const untouched = ({ lifts }: Workout): boolean => JSON.stringify(lifts) === JSON.stringify(after.lifts);
    showUndo(notice, () =>
      change((workout) => (untouched(workout) ? { ...workout, lifts: earlier } : workout)),
    );
  }

  async function tick(
    liftId: string,
    setId: string,
    { measures, restSec }: TickRules,
    entered = {},
  ): Promise<void> {
    let incomplete = false;
    const stored = await change((current) => {
      const workout = changeLift(current, liftId, (lift) => changeSets(lift, [setId], entered));
      const set = workout.lifts[liftIndex(workout, liftId)]?.sets.find((candidate) => candidate.id === setId);
      if (!set || set.done) return current;
      incomplete = missingMeasure(set, measures) !== undefined;
      return incomplete ? current : tickSet(workout, liftId, setId, currentTime(), restSec);
    });
    if (!stored) return;
    selectSet(incomplete ? setId : null, incomplete);
    giveFeedback(incomplete ? 'warning' : 'success');
    if (!incomplete) Keyboard.dismiss();
  }

  return {
    change,
    changeWithUndo,
    tick,
    changeLift: (liftId, edit) =>
      change((workout) => changeLift(workout, liftId, (lift) => edit(lift, getRuntime().newId))),
    addExercises: (exerciseIds) =>
      change((workout) =>
        withAdded(
          workout,
          exerciseIds.map((exerciseId) => ({ exerciseId, ...NO_PLAN })),
        ),
      ),
    fillFrom: (routine) =>
      change((workout) =>
        withAdded({ ...workout, routineId: routine.id, name: workout.name ?? routine.name }, routine.items),
      ),
    swap: (liftId, exerciseId, notice) =>
      changeWithUndo(notice, async (workout) => {
        const index = liftIndex(workout, liftId);
        const old = workout.lifts[index]!;
        const [replacement] = await liftsFor(workout, workout.lifts.slice(0, index), [
          replacementPlan(old, exerciseId),
        ]);
        return swapLift(workout, old, replacement!);
      }),
  };
}
