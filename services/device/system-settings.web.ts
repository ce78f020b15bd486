import { UserError } from '@/src/utils/messages';

/** A page cannot open the browser's settings, so it says where they are. */
export const openSystemSettings = (): Promise<void> =>
  Promise.reject(new UserError('common.browserSettings'));
