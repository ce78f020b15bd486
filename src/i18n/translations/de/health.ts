import type { Translation } from '@/src/types/translation';
import type { health as english } from '../en/health';

export const health: Translation<typeof english> = {};
