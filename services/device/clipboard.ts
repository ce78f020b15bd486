import { setStringAsync } from 'expo-clipboard';
import { UserError } from '@/src/utils/messages';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new UserError('imports.copyFailed');
}
