import { palettes } from '@/constants/colors';

const HUES = ['primary', 'secondary', 'success', 'accent', 'danger'];

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const tinted = (ground, hue) =>
  channels(ground).map((value, index) => Math.round(value * 0.9 + channels(hue)[index] * 0.1));

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ground) {
  const [darker, lighter] = [luminance(channels(text)), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('%s theme', (_name, palette) => {
  test.each(HUES)('%s, body and muted text are readable on page, card and that tint', (hue) => {
    const grounds = [palette.page, palette.card].flatMap((ground) => [
      channels(ground),
      tinted(ground, palette[hue]),
    ]);
    for (const text of [palette[`${hue}Text`], palette.body, palette.muted]) {
      for (const ground of grounds) expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each([
    ['onLight', 'primary'],
    ['onLight', 'success'],
    ['onLight', 'accent'],
    ['onDark', 'danger'],
    ['onDark', 'secondary'],
    ['onHeader', 'header'],
  ])('%s is readable on %s', (label, fill) => {
    expect(contrast(palette[label], channels(palette[fill]))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['fieldBorder', 'chartLine'])('%s stands out from a card', (token) => {
    expect(contrast(palette[token], channels(palette.card))).toBeGreaterThanOrEqual(3);
  });
});
