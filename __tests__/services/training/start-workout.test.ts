import { readWorkout } from '@/services/training/read-workouts';
import { cancelRestAlert, scheduleRestAlert } from '@/services/training/rest-alert';
import { writeRoutine } from '@/services/training/routines';
import {
  addPastWorkout,
  deleteIfBlank,
  resumeWorkout,
  startWorkout,
} from '@/services/training/start-workout';
import { readWorkoutSummary } from '@/services/training/workout-summary';
import { insertWorkouts, updateWorkout } from '@/services/training/write-workouts';
import { DAY_MS } from '@/src/utils/local-day';
import { openSuggestions } from '@/src/utils/training/workout-context';
import { breakWrites, recordingNotifications, TEST_NOW, testCore } from '../../support/core';
import { aLift, aRoutine, aSet, aWorkout, BENCH } from '../../support/training';

async function withHistory(...workouts) {
  const core = await testCore();
  await core.db.write(async (tx) => {
    for (const id of ['heavy', 'light', 'new']) await writeRoutine(tx, aRoutine([BENCH], { id }));
    await insertWorkouts(tx, workouts);
  });
  return core;
}

const benched = (routineId, kg, daysAgo, reps = 12) =>
  aWorkout(
    [aLift(BENCH, [aSet(kg, reps), aSet(kg, reps), aSet(kg, reps)], { targetSets: 3, targetReps: '8-12' })],
    { routineId, startedAt: TEST_NOW - daysAgo * DAY_MS },
  );

test.each([
  ['heavy', 100],
  ['new', 70],
])('routine %s is prefilled with %d kg: its own last workout, else any', async (routineId, kg) => {
  const core = await withHistory(benched('heavy', 100, 30), benched('light', 70, 2));
  const { workout, context } = await startWorkout(core, { routineId });
  expect(workout.lifts[0].sets.map(({ weightKg }) => weightKg)).toEqual([kg, kg, kg]);
  expect(await core.db.read((tx) => readWorkout(tx, workout.id))).toEqual(workout);
  // Benching in another routine two days ago means that there was no layoff.
  expect(openSuggestions(workout, context, 'kg')[0].suggestion.top).toEqual({ load: kg + 2.5, reps: 8 });
});

test('a workout can be neither started nor resumed beside a running one', async () => {
  const past = benched('heavy', 100, 1);
  const core = await withHistory(past);
  await resumeWorkout(core, past.id);
  await expect(startWorkout(core, {})).rejects.toThrow('workout.alreadyActive');
  expect(core.sqlite.prepare('select * from lift_results').all()).toEqual([]);
});

test('a failed edit leaves nothing half saved', async () => {
  const core = await withHistory();
  const { workout } = await startWorkout(core, { routineId: 'new' });
  breakWrites(core, 'sets');
  const edited = { ...workout, note: 'Lost', lifts: [aLift(BENCH, [aSet(60, 8)])] };
  await expect(core.db.write((tx) => updateWorkout(tx, workout, edited))).rejects.toThrow();
  expect(await core.db.read((tx) => readWorkout(tx, workout.id))).toEqual(workout);
});

test('a past workout lies on its day, and is dropped only while blank', async () => {
  const core = await withHistory();
  const [blank, noted] = [
    (await addPastWorkout(core, '2024-01-03')).workout,
    (await addPastWorkout(core, '2024-01-10')).workout,
  ];
  expect([blank.date, noted.date, noted.endedAt]).toEqual(['2024-01-03', '2024-01-10', TEST_NOW]);
  await core.db.write((tx) => updateWorkout(tx, noted, { ...noted, note: 'Hotel gym' }));
  await Promise.all([blank, noted].map(({ id }) => deleteIfBlank(core, id)));
  expect(core.sqlite.prepare('select note from sessions').all()).toEqual([{ note: 'Hotel gym' }]);
  await expect(addPastWorkout(core, '2024-01-11')).rejects.toThrow('future');
});

test('the summary compares with last time, looks ahead and notices a changed routine', async () => {
  const today = benched('heavy', 100, 0);
  const core = await withHistory(benched('heavy', 100, 3, 11), today);
  const summary = () => core.db.read((tx) => readWorkoutSummary(tx, today.id));
  expect(await summary()).toMatchObject({
    reviews: [{ verdict: 'better', next: { top: { load: 102.5, reps: 8 } } }],
    revisedRoutine: null,
  });

  await core.db.write((tx) =>
    updateWorkout(tx, today, { ...today, lifts: [...today.lifts, aLift('pull-up', [aSet(null, 6)])] }),
  );
  expect((await summary()).revisedRoutine.items.map(({ exerciseId }) => exerciseId)).toEqual([
    BENCH,
    'pull-up',
  ]);
});

test('the rest alert is replaced and cancelled, and a refusal schedules nothing', async () => {
  const words = { title: 'Rest is over', body: '', channelName: 'Rest' };
  const { notifications, scheduled } = recordingNotifications();
  await scheduleRestAlert(notifications, 1000, words);
  expect(await scheduleRestAlert(notifications, 2000, words)).toBe('on');
  expect([...scheduled.values()].map(({ at }) => at)).toEqual([2000]);
  await cancelRestAlert(notifications);
  expect(scheduled.size).toBe(0);

  const refused = recordingNotifications('denied');
  expect(await scheduleRestAlert(refused.notifications, 1000, words)).toBe('denied');
  expect(refused.scheduled.size).toBe(0);
});
