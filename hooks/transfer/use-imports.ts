import type { UseQueryResult } from '@tanstack/react-query';
import { defineAction } from '@/hooks/data/action';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { askToConfirm } from '@/hooks/ui/use-dialog';
import { showToast } from '@/hooks/ui/use-toast';
import { commitImport } from '@/services/transfer/import/commit-import';
import { readPastImports, undoImport } from '@/services/transfer/import/past-imports';
import { readStoredLog } from '@/services/transfer/import/stored-log';
import { i18n } from '@/src/i18n/i18n';
import type { ImportCounts, ImportRecord, StoredLog } from '@/src/types/imports';

const TOPICS = ['workouts', 'exercises', 'weighIns', 'measurements', 'photos', 'transfer'] as const;

export const useStoredLog = (): UseQueryResult<StoredLog> =>
  useLocalQuery({ key: ['imports', 'log'], reads: TOPICS, load: ({ db }) => db.read(readStoredLog) });

export const usePastImports = (): UseQueryResult<ImportRecord[]> =>
  useLocalQuery({
    key: ['imports', 'past'],
    reads: ['transfer'],
    load: ({ db }) => db.read(readPastImports),
  });

export const confirmImport = defineAction(TOPICS, commitImport);

const removeImport = defineAction(TOPICS, undoImport);

/** "2 workouts, 3 sets". Counts of zero are left out. */
export const countsText = (counts: ImportCounts): string =>
  (Object.entries(counts) as [keyof ImportCounts, number][])
    .flatMap(([kind, count]) => (count > 0 ? i18n.t(`imports.counts.${kind}`, { count }) : []))
    .join(', ');

/** Resolves to whether the import was undone. */
export async function askToUndoImport({ id, added }: ImportRecord): Promise<boolean> {
  const confirmed = await askToConfirm({
    title: i18n.t('imports.undo.title'),
    message: i18n.t('imports.undo.message', { added: countsText(added) }),
    confirmLabel: i18n.t('imports.undo.confirm'),
    destructive: true,
  });
  if (!confirmed || !(await removeImport(id)).ok) return false;
  showToast(i18n.t('imports.undo.done'));
  return true;
}
