import { useColorScheme } from 'react-native';

import { colorsByScheme, type ThemeColors } from './colors';

/** Returns color values for props that accept no class name: SVG, icons and animated styles. */
export function useThemeColors(): ThemeColors {
  return colorsByScheme[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
