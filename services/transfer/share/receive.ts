import { and, eq } from 'drizzle-orm';
import type { Tx } from '@/src/db/client';
import { recipes } from '@/src/db/schema/diary';
import { plans, routines } from '@/src/db/schema/routines';
import type { Arrival } from '@/src/types/share';
import type { SharedContent } from '@/src/validators/share';
import type { Core } from '../../core';
import { writeRecipe } from '../../nutrition/recipes';
import { matchRecipe } from './receive-recipe';
import { matchTraining, storeTraining } from './receive-training';

export interface SharePreview extends Arrival {
  /** The user has one of this kind with the same name. */
  nameTaken: boolean;
}

async function isNameTaken(tx: Tx, { kind, name }: SharedContent): Promise<boolean> {
  const table = { routine: routines, plan: plans, recipe: recipes }[kind];
  const inUse = kind === 'recipe' ? eq(recipes.archived, false) : undefined;
  const rows = await tx
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.name, name), inUse))
    .limit(1);
  return rows.length > 0;
}

/** What `addShare` would add. */
export function previewShare({ db, newId }: Core, content: SharedContent): Promise<SharePreview> {
  return db.read(async (tx) => ({
    ...(content.kind === 'recipe'
      ? await matchRecipe(tx, content, newId)
      : await matchTraining(tx, content, newId)),
    nameTaken: await isNameTaken(tx, content),
  }));
}

/** Adds it under new ids, and changes nothing that is already there. */
export function addShare(core: Core, content: SharedContent): Promise<void> {
  const { db, newId } = core;
  return db.write(async (tx) => {
    if (content.kind !== 'recipe') return storeTraining(tx, await matchTraining(tx, content, newId), core);
    const { parcel } = await matchRecipe(tx, content, newId);
    return writeRecipe(tx, { ...parcel, id: newId() });
  });
}
