import type { Translation } from '@/src/types/translation';
import type { workout as english } from '../en/workout';

export const workout: Translation<typeof english> = { notFound: 'Dieses Training gibt es nicht mehr.' };
