import { Directory, FileMode } from 'expo-file-system';
import type { OutgoingFile } from '@/src/types/backup';

function nullIfCancelled(error: { code?: string }): null {
  if (error.code?.includes('CANCELLED')) return null;
  throw error;
}

/**
 * Writes straight into a folder that the user picks, or gives null when they cancel. A share sheet would need
 * the space twice, and does not tell whether the file was kept.
 */
export async function createOutgoingFile(name: string): Promise<OutgoingFile | null> {
  const folder = await Directory.pickDirectoryAsync().catch(nullIfCancelled);
  if (!folder) return null;
  const file = folder.createFile(name, 'application/octet-stream');
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: (bytes) => handle.writeBytes(bytes),
    finish: () => handle.close(),
    abandon() {
      handle.close();
      file.delete();
    },
  };
}
