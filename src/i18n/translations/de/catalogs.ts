import type { Translation } from '@/src/types/translation';
import type { catalogs as english } from '../en/catalogs';

export const catalogs: Translation<typeof english> = {};
