import type { FrameSize } from '@/src/types/capture';

const NEAREST_M = 0.15;
const FARTHEST_M = 1.2;
/** Every fourth pixel each way is plenty for a median, and this runs on every frame. */
const STEP = 4;

export interface DepthMap {
  metres: Float32Array;
  width: number;
  height: number;
  /** Values per row, padding included. */
  rowLength: number;
}

/** Focal lengths in pixels of an image of this size. */
export interface Lens {
  focalX: number;
  focalY: number;
  width: number;
  height: number;
}

/** The real size of the picture at the median distance of its central third. Null when that is not to be trusted. */
export function frameSizeOf({ metres, width, height, rowLength }: DepthMap, lens: Lens): FrameSize | null {
  'worklet';
  const valid: number[] = [];
  let samples = 0;
  for (let y = Math.floor(height / 3); y < (2 * height) / 3; y += STEP) {
    for (let x = Math.floor(width / 3); x < (2 * width) / 3; x += STEP, samples++) {
      const value = metres[y * rowLength + x]!;
      if (value > 0 && Number.isFinite(value)) valid.push(value);
    }
  }
  if (valid.length === 0 || valid.length < samples / 2) return null;
  const distance = valid.sort((a, b) => a - b)[Math.floor(valid.length / 2)]!;
  if (distance < NEAREST_M || distance > FARTHEST_M || !(lens.focalX > 0 && lens.focalY > 0)) return null;
  const across = Math.round((100 * distance * lens.width) / lens.focalX);
  const down = Math.round((100 * distance * lens.height) / lens.focalY);
  return {
    longCm: Math.max(across, down),
    shortCm: Math.min(across, down),
    distanceCm: Math.round(100 * distance),
  };
}
