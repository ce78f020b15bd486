import { router } from 'expo-router';
import type { ShareKind } from '@/src/types/share';

export const openShare = (kind: ShareKind, id: string): void =>
  router.navigate({ pathname: '/transfer/share', params: { kind, id } });

export const openReceive = (): void => router.navigate('/transfer/receive');
