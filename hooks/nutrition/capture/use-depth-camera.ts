import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { loadDepthCamera } from '@/services/device/depth-camera';
import type { PlateCameraProps } from '@/src/types/capture';

/** Neither is set while the phone is being asked, since only one view can own the camera. */
interface DepthCamera {
  Camera?: ComponentType<PlateCameraProps>;
  absent?: boolean;
}

export function useDepthCamera(wanted: boolean): DepthCamera {
  const { data } = useQuery({ queryKey: ['depth-camera'], queryFn: loadDepthCamera, enabled: wanted });
  return !wanted || data === null ? { absent: true } : { Camera: data };
}
