import type { Translation } from '@/src/types/translation';
import type { sharing as english } from '../en/sharing';

export const sharing: Translation<typeof english> = {};
