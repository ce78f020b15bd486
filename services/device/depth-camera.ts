import type { ComponentType } from 'react';
import type { PlateCameraProps } from '@/src/types/capture';

/** Only iOS reports the lens data that a scale needs. */
export const loadDepthCamera = async (): Promise<ComponentType<PlateCameraProps> | null> => null;
