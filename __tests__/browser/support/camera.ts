import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromiumOptions } from '@/scripts/support/browser';
import { test } from './remote';

const [WIDTH, HEIGHT, BAR_PX] = [640, 480, 4];
const LEFT_DIGITS = [0x0d, 0x19, 0x13, 0x3d, 0x23, 0x31, 0x2f, 0x3b, 0x37, 0x0b];

/** The bars of an EAN-8, where 1 is black. */
function barsOf(ean8: string) {
  const digits = [...ean8].map((digit, at) =>
    (LEFT_DIGITS[Number(digit)]! ^ (at < 4 ? 0 : 0x7f)).toString(2).padStart(7, '0'),
  );
  return `101${digits.slice(0, 4).join('')}01010${digits.slice(4).join('')}101`;
}

/** One still frame in the Y4M format. */
function videoOf(bars: string) {
  const margin = (WIDTH - bars.length * BAR_PX) / 2;
  const luma = Buffer.alloc(WIDTH * HEIGHT).map((_, at) =>
    bars[Math.floor(((at % WIDTH) - margin) / BAR_PX)] === '1' ? 16 : 235,
  );
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Chromium's fake camera, allowed, showing this barcode or a blank wall. */
export const testWithCamera = (ean8?: string) =>
  test.extend({
    permissions: ['camera'],
    launchOptions: [
      async ({}, provide) => {
        const folder = mkdtempSync(join(tmpdir(), 'camera-'));
        const video = join(folder, 'still.y4m');
        writeFileSync(video, videoOf(ean8 ? barsOf(ean8) : ''));
        const { args = [], ...options } = chromiumOptions();
        const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`];
        await provide({ ...options, args: [...args, ...camera] });
        rmSync(folder, { recursive: true });
      },
      { scope: 'worker' },
    ],
  });
