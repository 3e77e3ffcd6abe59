import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_500Medium_Italic } from '@expo-google-fonts/newsreader/500Medium_Italic';

/** By the family names that the theme uses. */
export const fontFiles = { Newsreader_500Medium, Newsreader_500Medium_Italic };
