import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { palettes, type Palette } from './constants/colors';
import { fontFamilies, fontSizes } from './constants/typography';

const cssName = (token: string): string => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const channels = (hex: string): string =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${cssName(token)}`, channels(hex)]));

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  // Themes switch through the variables below; "media" makes NativeWind throw in a browser.
  darkMode: 'class',
  // Each weight is its own font family, and a numeric weight on top would embolden it twice.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light).map((token) => [
          cssName(token),
          `rgb(var(--${cssName(token)}) / <alpha-value>)`,
        ]),
      ),
    },
    fontFamily: fontFamilies,
    fontSize: fontSizes,
    extend: { spacing: { touch: '44px' } },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
