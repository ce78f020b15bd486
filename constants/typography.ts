export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  black: 'Inter_800ExtraBold',
};

/** Size and line height. */
export const fontSizes: Record<string, [string, string]> = {
  xs: ['12px', '17px'],
  sm: ['14px', '20px'],
  base: ['16px', '23px'],
  lg: ['18px', '24px'],
  xl: ['20px', '26px'],
  '2xl': ['24px', '29px'],
  '4xl': ['36px', '42px'],
  '7xl': ['72px', '80px'],
};
