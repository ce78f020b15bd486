import { useTranslation } from 'react-i18next';
import { useTrainingText } from '@/hooks/training/use-training-text';
import { useFormat } from '@/hooks/ui/use-format';
import { showError, showToast } from '@/hooks/ui/use-toast';
import { outbox } from '@/services/device/outbox';
import { getRuntime } from '@/services/runtime';
import { exportCsv, exportWorkouts } from '@/services/transfer/export/export-files';
import type { WorkoutScope } from '@/services/transfer/export/read-bundle';
import type { LocalDate } from '@/src/types/core';
import type { CsvExport, WorkoutBundle, WorkoutFormat } from '@/src/types/exports';
import type { TextFile } from '@/src/types/outbox';
import { UserError } from '@/src/utils/messages';
import { workoutJson } from '@/src/utils/transfer/export/workout-json';
import { isWithinJsonSize, JSON_LIMITS } from '@/src/utils/transfer/read-json';
import { workoutText } from './workout-text';

async function attempt(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (cause) {
    showError(
      cause instanceof UserError ? cause : new UserError('imports.export.failed', undefined, { cause }),
    );
  }
}

export const sendCsv = (kind: CsvExport, from: LocalDate): Promise<void> =>
  attempt(async () => outbox.sendFile(await exportCsv(getRuntime(), kind, from)));

export interface WorkoutExport {
  send(extension: WorkoutFormat): Promise<void>;
  copyText(): Promise<void>;
}

export function useWorkoutExport(scope: WorkoutScope): WorkoutExport {
  const { t } = useTranslation();
  const [text, format] = [useTrainingText(), useFormat()];
  const asText = (bundle: WorkoutBundle): string =>
    `${bundle.workouts.map((workout) => workoutText(workout, bundle, text, format)).join('\n\n----\n\n')}\n`;
  const fileOf = (extension: WorkoutFormat): Promise<TextFile> =>
    exportWorkouts(getRuntime(), scope, extension, extension === 'json' ? workoutJson : asText);
  return {
    send: (extension) =>
      attempt(async () => {
        const file = await fileOf(extension);
        await outbox.sendFile(file);
        if (extension === 'json' && !isWithinJsonSize(file.text))
          showToast(t('imports.export.tooLargeToImport', JSON_LIMITS), 'info');
      }),
    copyText: () =>
      attempt(async () => {
        await outbox.copy((await fileOf('txt')).text);
        showToast(t('imports.export.copied'));
      }),
  };
}
