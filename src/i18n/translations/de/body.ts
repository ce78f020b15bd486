import type { Translation } from '@/src/types/translation';
import type { body as english } from '../en/body';

export const body: Translation<typeof english> = {};
