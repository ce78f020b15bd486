import Sqlite from 'better-sqlite3';
import { connectTo } from '@/scripts/support/node-core';
import { insertWorkouts } from '@/services/training/write-workouts';
import { migrate, MIGRATIONS } from '@/src/db/migrate';
import { settings } from '@/src/db/schema/settings';
import { testCore } from '../../support/core';
import { aLift, aWorkout } from '../../support/training';

test('a failed transaction takes nothing of its neighbours with it', async () => {
  const { db, sqlite } = await testCore();
  await Promise.allSettled(
    Array.from({ length: 100 }, (_, index) =>
      db.write(async (tx) => {
        await tx.insert(settings).values({ key: `test${index}`, value: String(index) });
        if (index % 2) throw new Error('failed');
      }),
    ),
  );
  const kept = sqlite.prepare(
    "select value % 2 as odd, count(*) as rows from settings where key like 'test%' group by 1",
  );
  expect(kept.all()).toEqual([{ odd: 0, rows: 50 }]);
});

test('the database itself refuses a second active workout and an unknown exercise', async () => {
  const { db } = await testCore();
  const insert = (workout) =>
    db.write((tx) => insertWorkouts(tx, [workout])).catch((error) => error.cause.code);
  await insert(aWorkout([], { status: 'active' }));
  expect(await insert(aWorkout([], { status: 'active' }))).toBe('SQLITE_CONSTRAINT_UNIQUE');
  expect(await insert(aWorkout([aLift('unknown', [])]))).toBe('SQLITE_CONSTRAINT_FOREIGNKEY');
});

describe('migrations', () => {
  const installed = async () => {
    const sqlite = new Sqlite(':memory:');
    await migrate(connectTo(sqlite));
    sqlite.exec("insert into settings values ('units', '\"lb\"')");
    return sqlite;
  };

  test('a failure undoes the steps before it', async () => {
    const sqlite = await installed();
    const upgrade = migrate(connectTo(sqlite), [...MIGRATIONS, 'delete from settings', 'not sql']);
    await expect(upgrade).rejects.toThrow('startup.migrationFailed');
    expect(sqlite.prepare('select key from settings').all()).toEqual([{ key: 'units' }]);
    expect(sqlite.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
  });

  test('data from a newer version is refused', async () => {
    await expect(migrate(connectTo(await installed()), [])).rejects.toThrow('startup.newerData');
  });
});
