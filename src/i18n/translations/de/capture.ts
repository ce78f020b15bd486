import type { Translation } from '@/src/types/translation';
import type { capture as english } from '../en/capture';

export const capture: Translation<typeof english> = {};
