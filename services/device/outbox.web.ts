import type { Outbox } from '@/src/types/outbox';
import { FILE_TYPES, fileNameOf } from '@/src/utils/transfer/text-file';
import { copyText } from './clipboard';

const DOWNLOAD_START_MS = 60_000;

export const outbox: Outbox = {
  async sendFile(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([file.text], { type: FILE_TYPES[file.extension].mimeType }));
    link.download = fileNameOf(file);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
  copy: copyText,
  // A download leaves no copy behind.
  clear: () => undefined,
};
