import { File, Paths } from 'expo-file-system';
import { useCallback, useImperativeHandle, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  isScannedCode,
  useDepthOutput,
  useObjectOutput,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
  type Depth,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import { createSynchronizable } from 'react-native-worklets';
import type { FrameSize, PlateCameraProps } from '@/src/types/capture';
import { frameSizeOf } from '@/src/utils/nutrition/frame-size';

/** iOS reports UPC-A as EAN-13. */
const RETAIL_CODES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

function measure(depth: Depth): FrameSize | null {
  'worklet';
  const calibration = depth.cameraCalibrationData;
  if (!calibration || depth.depthDataAccuracy !== 'absolute') return null;
  const matrix = calibration.cameraIntrinsicMatrix;
  const lens = { ...calibration.intrinsicMatrixReferenceDimensions, focalX: matrix[0]!, focalY: matrix[4]! };
  const map = depth.convert('depth-32-bit');
  try {
    const metres = new Float32Array(map.getDepthData());
    const rowLength = map.bytesPerRow / Float32Array.BYTES_PER_ELEMENT;
    return frameSizeOf({ metres, width: map.width, height: map.height, rowLength }, lens);
  } finally {
    map.dispose();
  }
}

function LidarCamera({
  device,
  ref,
  torch,
  onCode,
  onFailure,
}: PlateCameraProps & { device: CameraDevice }): ReactElement {
  const [latestFrame] = useState(() => createSynchronizable<FrameSize | null>(null));
  const onDepth = useCallback(
    (depth: Depth) => {
      'worklet';
      try {
        latestFrame.setBlocking(measure(depth));
      } finally {
        depth.dispose();
      }
    },
    [latestFrame],
  );
  // Both outputs are 4:3, so they cover the same scene.
  const depths = useDepthOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    onDepth,
    onDepthFrameDropped: () => {},
  });
  const photos = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg' });
  const codes = useObjectOutput({
    types: RETAIL_CODES,
    onObjectsScanned: (objects) => {
      const code = objects.find(isScannedCode)?.value;
      if (code) onCode?.(code);
    },
  });
  useImperativeHandle(ref, () => ({
    async shoot() {
      const frame = latestFrame.getBlocking();
      const photo = new File(`file://${(await photos.capturePhotoToFile({}, {})).filePath}`);
      // A file in the cache is deleted once it has been shrunk.
      await photo.move(Paths.cache);
      return { uri: photo.uri, frame };
    },
  }));
  return (
    <Camera
      isActive
      device={device}
      outputs={[photos, depths, codes]}
      torchMode={torch ? 'on' : 'off'}
      style={StyleSheet.absoluteFill}
      onError={onFailure}
    />
  );
}

export async function findLidarCamera(): Promise<ComponentType<PlateCameraProps> | null> {
  const { cameraDevices } = await VisionCamera.createDeviceFactory();
  const device = cameraDevices.find(({ type, position }) => type === 'lidar-depth' && position === 'back');
  if (!device) return null;
  return function DepthCamera(props) {
    return <LidarCamera device={device} {...props} />;
  };
}
