import type { Translation } from '@/src/types/translation';
import type { privacy as english } from '../en/privacy';

export const privacy: Translation<typeof english> = {};
