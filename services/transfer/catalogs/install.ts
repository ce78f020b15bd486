import { and, count, eq, isNotNull } from 'drizzle-orm';
import type { Database, Tx } from '@/src/db/client';
import { exercises } from '@/src/db/schema/exercises';
import { foods } from '@/src/db/schema/foods';
import type { CatalogFile, CatalogId, CatalogProgress } from '@/src/types/catalogs';
import type { StagedDatabase } from '@/src/types/streams';
import { UserError } from '@/src/utils/messages';
import { blsCatalog } from './bls';
import type { Catalog } from './catalog';
import { exerciseCatalog } from './open-exercise-db';
import { receive } from './receive';

const CATALOGS: Record<CatalogId, Catalog<unknown>> = { bls: blsCatalog, exercises: exerciseCatalog };

export interface CatalogHost {
  db: Database;
  stageDatabase(name: string): StagedDatabase;
}

export interface InstallWatcher {
  signal: AbortSignal;
  onProgress(progress: CatalogProgress): void;
}

async function readEntries(staged: StagedDatabase, catalog: Catalog<unknown>): Promise<unknown[]> {
  const file = await staged.open();
  try {
    // Real tables only: a view of the same name could run without end.
    const tables = (await file.query("select name from sqlite_master where type = 'table'", [])).flat();
    if (!catalog.tables.every((table) => tables.includes(table))) throw new Error('A table is missing');
    const [verdict] = (await file.query('pragma quick_check(1)', [])).flat();
    if (verdict !== 'ok') throw new UserError('catalogs.errors.damaged');
    const entries = await catalog.read(file);
    if (entries.length === 0) throw new Error('The catalog is empty');
    return entries;
  } finally {
    await file.close();
  }
}

/** Nothing is written before the whole file has been checked, and then all of it in one transaction. */
export async function installCatalog(
  { db, stageDatabase }: CatalogHost,
  id: CatalogId,
  file: CatalogFile,
  { signal, onProgress }: InstallWatcher,
): Promise<void> {
  const report = (progress: CatalogProgress): void => {
    if (signal.aborted) throw new UserError('catalogs.cancelled');
    onProgress(progress);
  };
  const staged = stageDatabase(id);
  try {
    await receive(file, staged.append, (bytes) => report({ step: 'receiving', bytes, size: file.size }));
    report({ step: 'checking' });
    const entries = await readEntries(staged, CATALOGS[id]).catch((cause: unknown) => {
      throw cause instanceof UserError
        ? cause
        : new UserError('catalogs.errors.wrongFile', undefined, { cause });
    });
    if (entries.length < (file.entryCount ?? 0)) throw new UserError('catalogs.errors.damaged');
    await db.write((tx) => CATALOGS[id].store(tx, entries, (share) => report({ step: 'installing', share })));
  } finally {
    staged.discard();
  }
}

/** How many foods and exercises each catalog has brought. */
export async function countInstalled(tx: Tx): Promise<Record<CatalogId, number>> {
  const [bls] = await tx
    .select({ rows: count() })
    .from(foods)
    .where(and(eq(foods.source, 'bls'), eq(foods.archived, false)));
  const [merged] = await tx.select({ rows: count() }).from(exercises).where(isNotNull(exercises.externalId));
  return { bls: bls!.rows, exercises: merged!.rows };
}
