import type { Translation } from '@/src/types/translation';
import type { exercises as english } from '../en/exercises';

export const exercises: Translation<typeof english> = {};
