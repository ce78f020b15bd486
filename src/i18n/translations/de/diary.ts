import type { Translation } from '@/src/types/translation';
import type { diary as english } from '../en/diary';

export const diary: Translation<typeof english> = {};
