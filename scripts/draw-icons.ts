import { chromium } from '@playwright/test';
import { palettes } from '@/constants/colors';
import { chromiumOptions } from './support/browser';

const { page: cream, primary, accent } = palettes.light;

/** Half a barbell whose plates rise like a bar chart. */
const MARK = `
  <rect x="14" y="47" width="72" height="6" rx="3" fill="${cream}"/>
  <rect x="23" y="39" width="13" height="22" rx="4" fill="${cream}"/>
  <rect x="40" y="31" width="13" height="38" rx="4" fill="${cream}"/>
  <rect x="57" y="22" width="16" height="56" rx="5" fill="${accent}"/>`;

const IMAGES = [
  { file: 'icon', size: 1024, ground: primary, margin: 0 },
  { file: 'favicon', size: 64, ground: primary, margin: 0 },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'mark', size: 1024, ground: 'transparent', margin: 22 },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { file, size, ground, margin } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
    await page.setContent(
      `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${box}">${MARK}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${file}.png`, omitBackground: ground === 'transparent' });
  }
  await browser.close();
}

void main();
