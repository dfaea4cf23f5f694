import { Dimensions } from 'react-native';

/**
 * Stands in for the system font scale, which a browser lacks. Scalable text is sized in rem, and
 * layouts read `fontScale`. `maxFontSizeMultiplier` is not simulated.
 */
export function simulateFontScale(fontScale: number): void {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  Object.assign(Dimensions.get('window'), { fontScale });
}
