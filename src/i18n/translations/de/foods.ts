import type { Translation } from '@/src/types/translation';
import type { foods as english } from '../en/foods';

export const foods: Translation<typeof english> = {};
