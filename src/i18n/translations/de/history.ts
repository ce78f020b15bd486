import type { Translation } from '@/src/types/translation';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {};
