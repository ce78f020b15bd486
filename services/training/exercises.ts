import { getTableColumns } from 'drizzle-orm';
import { isOneOf } from '@/src/db/bulk';
import type { Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import type { Exercise } from '@/src/types/training';
import { byId } from '@/src/utils/collections';

const { aliases, instructions, externalId, ...columns } = getTableColumns(exercises);

/** The columns of an `Exercise`, without the long texts that few screens need. */
export const exerciseColumns = columns;

export async function readExercises(tx: Tx, ids: readonly string[]): Promise<Record<string, Exercise>> {
  return byId(await tx.select(exerciseColumns).from(exercises).where(isOneOf(exercises.id, ids)));
}
