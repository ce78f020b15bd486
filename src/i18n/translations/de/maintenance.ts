import type { Translation } from '@/src/types/translation';
import type { maintenance as english } from '../en/maintenance';

export const maintenance: Translation<typeof english> = {};
