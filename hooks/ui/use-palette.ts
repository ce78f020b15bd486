import { useColorScheme } from 'react-native';
import { palettes, type Palette } from '@/constants/colors';

/** Colours for what a class cannot style: icons, charts and native controls. */
export function usePalette(): Palette {
  return palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
