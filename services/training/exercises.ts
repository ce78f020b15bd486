import { isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import type { Exercise } from '@/src/types/training';
import { byId } from '@/src/utils/collections';

export async function readExercises(tx: Tx, ids: readonly string[]): Promise<Record<string, Exercise>> {
  return byId(await tx.select().from(exercises).where(isOneOf(exercises.id, ids)));
}
