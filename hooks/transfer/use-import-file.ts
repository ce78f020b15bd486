import { useState } from 'react';
import { pickFile } from '@/services/device/pick-file';
import { openImportFile } from '@/services/transfer/import/open-file';
import { i18n, translateMessage } from '@/src/i18n/i18n';
import type { ImportSource } from '@/src/types/imports';
import { UserError } from '@/src/utils/messages';

interface FileState {
  source?: ImportSource;
  isReading?: boolean;
  /** Why the last file could not be read. */
  refusal?: string;
}

export interface ImportFile extends FileState {
  choose(): Promise<void>;
  close(): void;
}

export function useImportFile(): ImportFile {
  const [state, setState] = useState<FileState>({});
  const choose = async (): Promise<void> => {
    try {
      const file = await pickFile();
      if (!file) return;
      setState({ isReading: true });
      setState({ source: await openImportFile(file).finally(file.discard) });
    } catch (error) {
      setState({
        refusal:
          error instanceof UserError ? translateMessage(error.detail) : i18n.t('imports.refusal.unreadable'),
      });
    }
  };
  return { ...state, choose, close: () => setState({}) };
}
