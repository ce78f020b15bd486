import type { ComponentType } from 'react';
import type { PlateCameraProps } from '@/src/types/capture';

/** Null on a phone without LiDAR, and in a build without VisionCamera, whose import throws. */
export const loadDepthCamera = (): Promise<ComponentType<PlateCameraProps> | null> =>
  import('./lidar-camera').then(({ findLidarCamera }) => findLidarCamera()).catch(() => null);
