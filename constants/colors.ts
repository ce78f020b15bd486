/** The one colour source: Tailwind classes (`bg-card`, `text-primary-text`) are generated from it. */
const fills = {
  primary: '#E07A5F',
  secondary: '#3D5A80',
  success: '#81B29A',
  accent: '#F2CC8F',
  danger: '#E42837',
  /** Labels on primary, success and accent fills. */
  onLight: '#1D1917',
  /** Labels on secondary and danger fills. */
  onDark: '#FFFFFF',
  scrim: '#000000',
};

const light = {
  ...fills,
  page: '#F4F1DE',
  card: '#FFFFFF',
  border: '#E0E0E0',
  fieldBorder: '#8A8A8A',
  header: '#E07A5F',
  onHeader: '#1D1917',
  chartLine: '#DC684A',
  body: '#3D405B',
  muted: '#636368',
  primaryText: '#B44123',
  secondaryText: '#3D5A80',
  successText: '#46725D',
  accentText: '#946111',
  dangerText: '#C41925',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;

const dark: Palette = {
  ...fills,
  page: '#1D1917',
  card: '#2A2422',
  border: '#3C3232',
  fieldBorder: '#7F6A6A',
  header: '#1D1917',
  onHeader: '#F4F1DE',
  chartLine: '#E07A5F',
  body: '#F4F1DE',
  muted: '#9CA3AF',
  primaryText: '#E07C61',
  secondaryText: '#7493BD',
  successText: '#81B29A',
  accentText: '#F2CC8F',
  dangerText: '#EC6872',
};

export const palettes = { light, dark };

/** The five hues, each with a fill (`primary`) and a readable text shade (`primaryText`). */
export type Hue = 'primary' | 'secondary' | 'success' | 'accent' | 'danger';

/** What text and icons may be coloured with. */
export const toneTokens = {
  body: 'body',
  muted: 'muted',
  primary: 'primaryText',
  secondary: 'secondaryText',
  success: 'successText',
  accent: 'accentText',
  danger: 'dangerText',
  onLight: 'onLight',
  onDark: 'onDark',
  onHeader: 'onHeader',
} as const satisfies Record<string, ColorToken>;

export type Tone = keyof typeof toneTokens;
