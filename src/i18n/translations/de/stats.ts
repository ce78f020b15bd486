import type { Translation } from '@/src/types/translation';
import type { stats as english } from '../en/stats';

export const stats: Translation<typeof english> = {};
