import { eq, sql } from 'drizzle-orm';
import { insertAll } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { planRoutines, plans } from '@/src/db/schema/routines';
import { sessions } from '@/src/db/schema/workouts';
import type { Instant, LocalDate } from '@/src/types/core';
import type { Plan, PlanDraft, Programme, RoutineDraft } from '@/src/types/routines';
import { groupBy } from '@/src/utils/collections';
import type { Core } from '../core';
import { readExercises } from './exercises';
import { readRoutines, writeRoutine } from './routines';

/** Oldest first. */
export async function readPlans(tx: Tx): Promise<Plan[]> {
  const rows = await tx
    .select()
    .from(plans)
    .leftJoin(planRoutines, eq(planRoutines.planId, plans.id))
    .orderBy(plans.createdAt, sql`${plans}.rowid`, planRoutines.position);
  return [...groupBy(rows, (row) => row.plans.id).values()].map((group) => ({
    ...group[0]!.plans,
    routineIds: group.flatMap((row) => row.plan_routines?.routineId ?? []),
  }));
}

/** Inserts or replaces. An active plan takes over from the one that was active. */
export async function writePlan(tx: Tx, { id, name, active, createdAt, routineIds }: Plan): Promise<void> {
  if (active) await tx.update(plans).set({ active: false });
  await tx
    .insert(plans)
    .values({ id, name, active, createdAt })
    .onConflictDoUpdate({ target: plans.id, set: { name, active } });
  await tx.delete(planRoutines).where(eq(planRoutines.planId, id));
  await insertAll(
    tx,
    planRoutines,
    routineIds.map((routineId, position) => ({ planId: id, routineId, position })),
  );
}

export function savePlan({ db, clock, newId }: Core, draft: PlanDraft, id = newId()): Promise<void> {
  return db.write((tx) => writePlan(tx, { ...draft, id, createdAt: clock.now() }));
}

/** Its routines stay. */
export async function deletePlan({ db }: Core, id: string): Promise<void> {
  await db.write((tx) => tx.delete(plans).where(eq(plans.id, id)));
}

/** Creates the routines and a plan of them, which becomes the active one unless another is. */
export function addPlanWithRoutines(
  { db, clock, newId }: Core,
  name: string,
  drafts: readonly RoutineDraft[],
): Promise<void> {
  return db.write(async (tx) => {
    const createdAt = clock.now();
    const added = drafts.map((draft) => ({ ...draft, id: newId(), createdAt }));
    for (const routine of added) await writeRoutine(tx, routine);
    const active = !(await readPlans(tx)).some((plan) => plan.active);
    await writePlan(tx, { id: newId(), name, active, createdAt, routineIds: added.map(({ id }) => id) });
  });
}

async function readLastDone(tx: Tx, routineIds: readonly string[]): Promise<Programme['lastDone']> {
  // The plus keeps SQLite on the routine's index, where the status index would walk every workout.
  const rows = await tx.values<[string, Instant, LocalDate]>(sql`
    select routine_id, started_at, date from json_each(${JSON.stringify(routineIds)}) as wanted
    cross join ${sessions} as latest on latest.rowid = (
      select rowid from ${sessions} where routine_id = wanted.value and +status = 'finished'
      order by started_at desc limit 1)`);
  return Object.fromEntries(rows.map(([id, startedAt, date]) => [id, { startedAt, date }]));
}

export async function readProgramme(tx: Tx): Promise<Programme> {
  const routines = await readRoutines(tx);
  return {
    routines,
    plans: await readPlans(tx),
    exercises: await readExercises(
      tx,
      routines.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId)),
    ),
    lastDone: await readLastDone(
      tx,
      routines.map(({ id }) => id),
    ),
  };
}
