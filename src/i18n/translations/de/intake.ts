import type { Translation } from '@/src/types/translation';
import type { intake as english } from '../en/intake';

export const intake: Translation<typeof english> = {};
