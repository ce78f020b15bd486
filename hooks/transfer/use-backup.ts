import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateTopics } from '@/hooks/data/query-client';
import { getRuntime } from '@/services/runtime';
import { backupFileName, createBackup } from '@/services/transfer/backup/create';
import { readLastBackup } from '@/services/transfer/backup/device-settings';
import type { Instant } from '@/src/types/core';
import { useBackupTask, type BackupTask } from './use-backup-task';

/** When the last backup was made: null for never, undefined while it loads. */
export const useLastBackup = (): Instant | null | undefined =>
  useQuery({
    queryKey: ['lastBackup'],
    queryFn: () => getRuntime().db.read(readLastBackup),
    meta: { reads: ['transfer'] },
  }).data;

interface SavedBackup {
  name: string;
  missingPhotos: number;
}

interface Backup {
  task: BackupTask;
  saved: SavedBackup | null;
  start(passphrase: string | null): Promise<void>;
}

export function useBackup(): Backup {
  const task = useBackupTask();
  const [saved, setSaved] = useState<SavedBackup | null>(null);
  const start: Backup['start'] = (passphrase) =>
    task.run('backup.errors.notSaved', async (report) => {
      const runtime = getRuntime();
      const name = backupFileName(runtime.clock.now());
      setSaved(null);
      const file = await runtime.createOutgoingFile(name);
      if (!file) return;
      const { missingPhotos } = await createBackup(runtime, file, { passphrase, report });
      await invalidateTopics(['transfer']);
      setSaved({ name, missingPhotos });
    });
  return { task, saved, start };
}
