import { deleteWorkout } from '@/services/training/delete-workout';
import { addPhotos, deletePhoto, loadPhotos } from '@/services/training/photos';
import { insertWorkouts } from '@/services/training/write-workouts';
import { breakWrites, testCore } from '../../support/core';
import { memoryFiles, pickerOf } from '../../support/photos';
import { aLift, aSet, aWorkout, BENCH } from '../../support/training';

async function setUp() {
  const { files, stored } = memoryFiles();
  const core = { ...(await testCore()), files };
  const workout = aWorkout([aLift(BENCH, [aSet(100, 5)])]);
  await core.db.write((tx) => insertWorkouts(tx, [workout]));
  return {
    core,
    stored,
    id: workout.id,
    add: (picked: string[] | 'denied') =>
      addPhotos({ ...core, images: pickerOf(picked) }, workout.id, 'library'),
    photos: () => loadPhotos(core, workout.id),
  };
}

test('stores the shrunk pictures under relative paths, in the order chosen', async () => {
  const { add, photos, stored } = await setUp();
  expect(await add(['a', 'b', 'c'])).toBe('added');
  expect((await photos()).map(({ id }) => stored.get(`photos/${id}.jpg`))).toEqual([
    'small a',
    'small b',
    'small c',
  ]);
});

test('a refusal and a cancelled picker add nothing', async () => {
  const { add, photos } = await setUp();
  expect([await add('denied'), await add([])]).toEqual(['denied', 'cancelled']);
  expect(await photos()).toEqual([]);
});

test('refuses a fifth photo, and a choice that would pass four', async () => {
  const { add, stored } = await setUp();
  await add(['a', 'b', 'c']);
  await expect(add(['d', 'e'])).rejects.toThrow('history.photos.limit');
  await add(['d']);
  await expect(add(['e'])).rejects.toThrow('history.photos.limit');
  expect(stored.size).toBe(4);
});

test('two additions at once cannot pass the limit together', async () => {
  const { add, photos, stored } = await setUp();
  const outcomes = await Promise.allSettled([add(['a', 'b', 'c']), add(['d', 'e', 'f'])]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect([(await photos()).length, stored.size]).toEqual([3, 3]);
});

test('an unreadable picture or a failed write leaves no file behind', async () => {
  const { core, add, photos, stored } = await setUp();
  await expect(add(['a', 'notes.txt'])).rejects.toThrow('history.photos.unreadable');
  breakWrites(core, 'session_photos');
  await expect(add(['a'])).rejects.toThrow();
  expect([await photos(), stored.size]).toEqual([[], 0]);
});

test('removing a photo deletes its file alone', async () => {
  const { core, add, photos, stored } = await setUp();
  await add(['a', 'b']);
  await deletePhoto(core, (await photos())[0]!.id);
  expect([...stored.values()]).toEqual(['small b']);
});

test('photo files go with their workout, but only once it is really deleted', async () => {
  const { core, id, add, stored } = await setUp();
  await add(['a']);
  const repair = breakWrites(core, 'sessions');
  await expect(deleteWorkout(core, id)).rejects.toThrow();
  expect(stored.size).toBe(1);
  repair();
  await deleteWorkout(core, id);
  expect(stored.size).toBe(0);
  for (const table of ['sessions', 'sets', 'session_photos', 'lift_results']) {
    expect(core.sqlite.prepare(`select * from ${table}`).all()).toEqual([]);
  }
});
