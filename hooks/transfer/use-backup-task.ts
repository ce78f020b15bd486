import { useEffect, useRef, useState } from 'react';
import type { BackupProgress, ReportProgress } from '@/src/types/backup';
import type { Message } from '@/src/types/core';
import { UserError } from '@/src/utils/messages';

export interface BackupTask {
  /** Null while nothing runs. */
  progress: BackupProgress | null;
  failure: Message | null;
  /** Never rejects. `failureKey` explains an error that brings no message of its own. */
  run(failureKey: string, work: (report: ReportProgress) => Promise<void>): Promise<void>;
  cancel(): void;
}

const PROGRESS_STEPS = 50;

/** One long piece of work at a time, which leaving the screen cancels. */
export function useBackupTask(): BackupTask {
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [failure, setFailure] = useState<Message | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const run: BackupTask['run'] = async (failureKey, work) => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const cancelled = new Error('Cancelled');
    let shown = '';
    setFailure(null);
    try {
      await work((next) => {
        if (signal.aborted) throw cancelled;
        const mark = `${next.step} ${Math.floor(next.share * PROGRESS_STEPS)}`;
        if (mark !== shown) setProgress(next);
        shown = mark;
      });
    } catch (error) {
      if (error === cancelled) return;
      if (!(error instanceof UserError)) console.warn(error);
      setFailure(error instanceof UserError ? error.detail : { key: failureKey });
    } finally {
      running.current = null;
      setProgress(null);
    }
  };
  return { progress, failure, run, cancel: () => running.current?.abort() };
}
