import { useFonts } from 'expo-font';
import { fontFiles } from './font-files';

/** Text drawn too early would keep the fallback font, so a phone reads the files first. */
export function useCanDrawText(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
