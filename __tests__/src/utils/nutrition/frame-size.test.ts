import { frameSizeOf } from '@/src/utils/nutrition/frame-size';

const LENS = { focalX: 1500, focalY: 1500, width: 2000, height: 1500 };
const [width, height, rowLength] = [96, 72, 112];

const sizeAt = (metresAt: (x: number, y: number) => number, lens = LENS) => {
  const metres = new Float32Array(rowLength * height).map((_, at) =>
    metresAt(at % rowLength, Math.floor(at / rowLength)),
  );
  return frameSizeOf({ metres, width, height, rowLength }, lens);
};

test('the size is distance × pixels ÷ focal length, from the central third alone', () => {
  const central = (x: number, y: number) => x >= 32 && x < 64 && y >= 24 && y < 48;
  expect(sizeAt((x, y) => (central(x, y) ? 0.3 : 3))).toEqual({ longCm: 40, shortCm: 30, distanceCm: 30 });
});

test('a few stray or missing samples change nothing', () => {
  expect(sizeAt((x) => (x < 36 ? NaN : x < 40 ? 9 : 0.6))?.distanceCm).toBe(60);
});

test('there is no size when too near, too far, mostly unmeasured or uncalibrated', () => {
  expect(sizeAt(() => 0.14)).toBeNull();
  expect(sizeAt(() => 1.21)).toBeNull();
  expect(sizeAt((x) => (x < 52 ? 0 : 0.5))).toBeNull();
  expect(sizeAt(() => 0.5, { ...LENS, focalX: 0 })).toBeNull();
});
