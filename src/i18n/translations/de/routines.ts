import type { Translation } from '@/src/types/translation';
import type { routines as english } from '../en/routines';

export const routines: Translation<typeof english> = {};
