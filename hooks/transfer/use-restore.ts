import { useEffect, useState } from 'react';
import { showToast } from '@/hooks/ui/use-toast';
import { getRuntime } from '@/services/runtime';
import { needsPassphrase, restoreBackup } from '@/services/transfer/backup/restore';
import { i18n } from '@/src/i18n/i18n';
import type { BackupPreview, ReportProgress } from '@/src/types/backup';
import type { PickedFile } from '@/src/types/streams';
import { startAfresh } from './start-afresh';
import { useBackupTask, type BackupTask } from './use-backup-task';

interface Question {
  preview: BackupPreview;
  answer(confirmed: boolean): void;
}

export interface Restore {
  task: BackupTask;
  /** From choosing a file until the restore ends or is closed. */
  open: boolean;
  locked: boolean;
  question: Question | null;
  chooseFile(): Promise<void>;
  unlock(passphrase: string): Promise<void>;
  close(): void;
}

const FAILED = 'backup.errors.notRestored';

export function useRestore(): Restore {
  const task = useBackupTask();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [open, setOpen] = useState(false);
  const [locked, setLocked] = useState(false);
  const [question, setQuestion] = useState<Question | null>(null);
  useEffect(() => () => file?.discard(), [file]);
  useEffect(() => () => question?.answer(false), [question]);

  const dismiss = (): void => {
    setOpen(false);
    setFile(null);
  };

  const restore = async (
    picked: PickedFile,
    passphrase: string | null,
    report: ReportProgress,
  ): Promise<void> => {
    const confirm = (preview: BackupPreview): Promise<boolean> => {
      // Throws if the sheet was closed while the file was being checked.
      report({ step: 'photos', share: 0 });
      return new Promise<boolean>((answer) => setQuestion({ preview, answer })).finally(() =>
        setQuestion(null),
      );
    };
    report({ step: passphrase ? 'key' : 'database', share: 0 });
    const restored = await restoreBackup(getRuntime(), picked, { passphrase, report, confirm });
    if (restored) await startAfresh();
    dismiss();
    if (restored) showToast(i18n.t('backup.restored'));
  };

  const chooseFile = (): Promise<void> =>
    task.run(FAILED, async (report) => {
      setLocked(false);
      const picked = await getRuntime()
        .pickFile()
        .catch((error: unknown) => {
          setOpen(true);
          throw error;
        });
      if (!picked) return dismiss();
      setFile(picked);
      setOpen(true);
      if (await needsPassphrase(picked)) setLocked(true);
      else await restore(picked, null, report);
    });

  return {
    task,
    open,
    locked,
    question,
    chooseFile,
    unlock: (passphrase) => task.run(FAILED, (report) => restore(file!, passphrase, report)),
    close() {
      // The switch cannot be stopped, so the sheet stays until its result is known.
      if (task.progress?.step === 'switching') return;
      task.cancel();
      question?.answer(false);
      dismiss();
    },
  };
}
