import type { HealthStore } from '@/src/types/health';

/** Only phones have one. */
export const health: HealthStore | null = null;
