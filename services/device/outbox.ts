import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Outbox } from '@/src/types/outbox';
import { FILE_TYPES, fileNameOf } from '@/src/utils/transfer/text-file';
import { copyText } from './clipboard';

const folder = (): Directory => new Directory(Paths.cache, 'outbox');

function clear(): void {
  if (folder().exists) folder().delete();
}

export const outbox: Outbox = {
  async sendFile(content) {
    // The receiving app may still be reading when the sheet closes, so a file stays until the next is sent.
    clear();
    const file = new File(folder(), fileNameOf(content));
    file.create({ intermediates: true });
    file.write(content.text);
    await shareAsync(file.uri, FILE_TYPES[content.extension]);
  },
  copy: copyText,
  clear,
};
