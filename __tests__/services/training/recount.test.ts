import fc from 'fast-check';
import { deleteWeighIn, saveWeighIn } from '@/services/body/weigh-ins';
import { deleteWorkout } from '@/services/training/delete-workout';
import { readExerciseProgress } from '@/services/training/exercise-progress';
import { readWorkout } from '@/services/training/read-workouts';
import { readOverviews } from '@/services/training/workout-history';
import { insertWorkouts, updateWorkout } from '@/services/training/write-workouts';
import { exercises } from '@/src/db/schema/exercises';
import { SET_TYPES, type Exercise, type Lift, type Workout } from '@/src/types/training';
import { addDays, instantOf } from '@/src/utils/local-day';
import { testCore, type TestCore } from '../../support/core';
import { memoryFiles } from '../../support/photos';
import { aLift, anExercise, aSet, aWorkout } from '../../support/training';

const EXERCISES = [
  anExercise({ id: 'press' }),
  anExercise({ id: 'chin', tracking: 'bodyweight', liftsWholeBody: true }),
];

const day = fc.integer({ min: 0, max: 6 }).map((days) => addDays('2024-01-01', days));
const mostly = fc.integer({ min: 0, max: 4 }).map((roll) => roll > 0);
const setValues = fc.record({
  type: fc.constantFrom(...SET_TYPES),
  weightKg: fc.constantFrom(null, 0, 10, 60, 82.5, 100, 1500),
  reps: fc.constantFrom(null, 0, 1, 5, 8, 20),
  done: mostly,
});
const lifts = fc.array(
  fc.record({ exerciseId: fc.constantFrom('press', 'chin'), sets: fc.array(setValues, { maxLength: 4 }) }),
  { maxLength: 3 },
);

const KINDS = [
  'insert',
  'insert',
  'insert',
  'editSet',
  'replaceLift',
  'backdate',
  'toggle',
  'delete',
  'weigh',
  'reweigh',
  'unweigh',
];
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(),
  date: day,
  lifts,
  set: setValues,
  weightKg: fc.integer({ min: 70, max: 90 }),
});
type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

const all = <Row>({ sqlite }: TestCore, sql: string) => sqlite.prepare(sql).all() as Row[];

async function apply(core: TestCore, { kind, pick, date, set, weightKg, ...step }: Step) {
  const chosen = (table: string) => {
    const rows = all<{ id: string }>(core, `select id from ${table} order by rowid`);
    return rows[pick % rows.length]?.id;
  };
  const added: Lift[] = step.lifts.map(({ exerciseId, sets }) =>
    aLift(
      exerciseId,
      sets.map((values) => aSet(null, null, values)),
    ),
  );
  const startedAt = instantOf(date, pick % 1200);
  const [workoutId, weighInId] = [chosen('sessions'), chosen('weigh_ins')];

  if (kind === 'insert') return core.db.write((tx) => insertWorkouts(tx, [aWorkout(added, { startedAt })]));
  if (kind === 'weigh') return saveWeighIn(core, { date, weightKg });
  if (kind === 'reweigh') return saveWeighIn(core, { id: weighInId, date, weightKg });
  if (kind === 'unweigh') return weighInId && deleteWeighIn(core, weighInId);
  if (!workoutId) return;
  if (kind === 'delete') return deleteWorkout({ ...core, ...memoryFiles() }, workoutId);

  const noneActive = all(core, `select id from sessions where status = 'active'`).length === 0;
  await core.db.write(async (tx) => {
    const before = await readWorkout(tx, workoutId);
    const edits: Record<string, Partial<Workout>> = {
      editSet: {
        lifts: before.lifts.map((lift) => ({
          ...lift,
          sets: lift.sets.map((old, index) => (index === 0 ? { ...old, ...set } : old)),
        })),
      },
      replaceLift: { lifts: [...added, ...before.lifts.slice(1)] },
      backdate: { date, startedAt },
      toggle: { status: noneActive ? 'active' : 'finished' },
    };
    await updateWorkout(tx, before, { ...before, ...edits[kind] });
  });
}

/** The formulas written again in SQL, straight from the sets. */
const COUNTED = `
  select sessions.id as workout, exercise_id as exercise, coalesce(weight_kg, 0) as kg, coalesce(reps, 0) as reps,
    (select weight_kg from weigh_ins where date <= sessions.date order by date desc, recorded_at desc) as body
  from sets join session_exercises on session_exercises.id = session_exercise_id
  join sessions on sessions.id = session_id
  where status = 'finished' and done and type != 'warmup' and coalesce(weight_kg, 0) <= 1000`;

function recountedRecords(core: TestCore, { id, liftsWholeBody }: Exercise) {
  const [bests] = all<Record<string, number | null>>(
    core,
    `select nullif(max((kg + ${liftsWholeBody ? 'body' : 0}) * (1 + reps / 30.0)), 0) as oneRepMaxKg,
       nullif(max(kg), 0) as topWeightKg, max(iif(${liftsWholeBody} and body is null, reps, null)) as mostReps
     from (${COUNTED}) where exercise = '${id}' and reps > 0`,
  );
  return Object.entries(bests!).flatMap(([kind, value]) =>
    value === null ? [] : { kind, value: expect.closeTo(value) },
  );
}

async function expectRecount(core: TestCore) {
  const overviews = await core.db.read((tx) => readOverviews(tx, { limit: 100 }));
  for (const { id, volumeKg, workSets } of overviews) {
    expect([{ volumeKg, workSets }]).toEqual(
      all(
        core,
        `select total(kg * reps) as volumeKg, count(*) as workSets from (${COUNTED}) where workout = '${id}'`,
      ),
    );
  }
  for (const exercise of EXERCISES) {
    const { records, repBests } = await core.db.read((tx) => readExerciseProgress(tx, exercise));
    expect(records).toMatchObject(recountedRecords(core, exercise));
    expect(repBests.map(({ set }) => ({ reps: set.reps, kg: set.weightKg ?? 0 }))).toEqual(
      all(
        core,
        `select reps, max(kg) as kg from (${COUNTED}) where exercise = '${exercise.id}' and reps > 0 group by reps`,
      ),
    );
  }
}

test('volume and records after any series of edits equal a fresh recount', async () => {
  const core = await testCore();
  await core.db.write((tx) => tx.insert(exercises).values(EXERCISES));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      core.sqlite.exec('delete from sessions; delete from weigh_ins');
      for (const each of steps) {
        await apply(core, each);
        await expectRecount(core);
      }
    }),
    { seed: 3, numRuns: 40 },
  );
});
