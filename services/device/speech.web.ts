import type { Speech } from '@/src/types/capture';

/** A browser may send the audio to its maker, so there is only typing. */
export const speech: Speech = { listen: async () => 'unavailable' };
