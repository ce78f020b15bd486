import type { Translation } from '@/src/types/translation';
import type { bodyweight as english } from '../en/bodyweight';

export const bodyweight: Translation<typeof english> = {};
