import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_500Medium_Italic } from '@expo-google-fonts/newsreader/500Medium_Italic';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONTS = {
  Newsreader_500Medium: { uri: Newsreader_500Medium, display: FontDisplay.SWAP },
  Newsreader_500Medium_Italic: { uri: Newsreader_500Medium_Italic, display: FontDisplay.SWAP },
};

/**
 * Loads the fonts and says whether text may be drawn. A browser swaps them in when they arrive.
 * A phone would keep the fallback, so it reads them from its own disk behind the splash screen.
 */
export function useCanDrawText(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return Platform.OS === 'web' || loaded || error !== null;
}
