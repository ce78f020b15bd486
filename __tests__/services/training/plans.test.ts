import { STARTER_ROUTINES } from '@/constants/starter-plans';
import { readExercises } from '@/services/training/exercises';
import { addPlanWithRoutines, deletePlan, readProgramme, savePlan } from '@/services/training/plans';
import { readWorkout } from '@/services/training/read-workouts';
import { deleteRoutine, saveRoutine } from '@/services/training/routines';
import { insertWorkouts } from '@/services/training/write-workouts';
import type { Workout } from '@/src/types/training';
import { HOUR_MS } from '@/src/utils/local-day';
import { lineupOf } from '@/src/utils/training/plan-order';
import { breakWrites, TEST_NOW, testCore, type TestCore } from '../../support/core';
import { aRoutineDraft, aRoutineItem } from '../../support/routines';
import { aLift, aSet, aWorkout, BENCH } from '../../support/training';

let core: TestCore;
beforeEach(async () => {
  core = await testCore();
  for (const name of ['arms', 'legs', 'pull', 'push']) await saveRoutine(core, aRoutineDraft(name), name);
  await savePlan(core, { name: 'PPL', active: true, routineIds: ['push', 'pull', 'legs'] }, 'ppl');
});

const programme = () => core.db.read(readProgramme);

async function lineup() {
  const { next, others } = lineupOf(await programme());
  return [next?.routine.id, ...others.map(({ id }) => id)];
}

async function train(routineId: string, hoursAgo: number, changes: Partial<Workout> = {}) {
  const workout = aWorkout([aLift(BENCH, [aSet(80, 8)])], {
    routineId,
    startedAt: TEST_NOW - hoursAgo * HOUR_MS,
    ...changes,
  });
  await core.db.write((tx) => insertWorkouts(tx, [workout]));
  return workout.id;
}

test('the next routine follows the latest one done, and the plan starts over at its end', async () => {
  expect(await lineup()).toEqual(['push', 'pull', 'legs', 'arms']);
  await train('push', 72);
  expect(await lineup()).toEqual(['pull', 'legs', 'push', 'arms']);
  await train('legs', 48);
  expect(await lineup()).toEqual(['push', 'pull', 'legs', 'arms']);
});

test('running, backdated and unplanned workouts do not move the plan', async () => {
  await train('push', 48);
  await train('legs', 100);
  await train('arms', 24);
  await train('pull', 0, { status: 'active', endedAt: null });
  expect((await lineup())[0]).toBe('pull');
});

test('one plan is active at a time, and a starter does not take over', async () => {
  await savePlan(core, { name: 'Arms', active: true, routineIds: ['arms'] });
  await addPlanWithRoutines(core, 'Starter', [aRoutineDraft('A'), aRoutineDraft('B')]);
  expect(
    (await programme()).plans.map(({ name, active, routineIds }) => [name, active, routineIds.length]),
  ).toEqual([
    ['PPL', false, 3],
    ['Arms', true, 1],
    ['Starter', false, 2],
  ]);
});

test('deleting a plan keeps its routines', async () => {
  await deletePlan(core, 'ppl');
  expect(await lineup()).toEqual([undefined, 'arms', 'legs', 'pull', 'push']);
});

test('deleting a routine keeps its workouts and closes the gap in the plan', async () => {
  await train('push', 48);
  const workoutId = await train('pull', 24);
  await deleteRoutine(core, 'pull');
  expect(await lineup()).toEqual(['legs', 'push', 'arms']);
  expect(await core.db.read((tx) => readWorkout(tx, workoutId))).toMatchObject({
    routineId: null,
    lifts: [{ exerciseId: BENCH }],
  });
});

test('an edited routine keeps its place and history, and a failed edit changes nothing', async () => {
  await train('push', 24);
  const items = [
    aRoutineItem('pull-up', { supersetGroup: 1, restSec: 0 }),
    aRoutineItem(BENCH, { supersetGroup: 1 }),
  ];
  core.clock.time += HOUR_MS;
  await saveRoutine(core, aRoutineDraft('Chest', items), 'push');
  const saved = await programme();
  expect(saved.routines[3]).toMatchObject({ name: 'Chest', createdAt: TEST_NOW, items });
  expect((await lineup())[0]).toBe('pull');

  breakWrites(core, 'routine_items');
  await expect(saveRoutine(core, aRoutineDraft('Lost'), 'push')).rejects.toThrow();
  expect(await programme()).toEqual(saved);
});

test('the starter routines name catalog exercises only', async () => {
  const ids = Object.values(STARTER_ROUTINES).flatMap((items) => items.map(([id]) => id));
  const known = await core.db.read((tx) => readExercises(tx, ids));
  expect(ids.filter((id) => !known[id])).toEqual([]);
});
