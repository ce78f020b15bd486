import type { Translation } from '@/src/types/translation';
import type { imports as english } from '../en/imports';

export const imports: Translation<typeof english> = {};
