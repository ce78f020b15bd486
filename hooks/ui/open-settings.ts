import { openSystemSettings } from '@/services/device/system-settings';
import { showError } from './use-toast';

export const openSettings = (): Promise<void> => openSystemSettings().catch(showError);
