import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import featherFont from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/theme/typography';

const FONT_SOURCES = {
  [fontFamilies.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  // Loaded with the text fonts, so that icons are present in the first frame.
  Feather: featherFont,
};

/** Returns true when loading has ended. After an error, the app uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
