import type { ComponentType } from 'react';
import { TurboModuleRegistry } from 'react-native';
import type { PlateCameraProps } from '@/src/types/capture';

/** Null on a phone without LiDAR, and in a build without VisionCamera's base, where its import throws. */
export async function loadDepthCamera(): Promise<ComponentType<PlateCameraProps> | null> {
  if (!TurboModuleRegistry.get('NitroModules')) return null;
  return import('./lidar-camera').then(({ findLidarCamera }) => findLidarCamera()).catch(() => null);
}
