import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export interface SharedImage {
  /** Of a JPEG on this device. */
  uri: string;
  /** What a browser calls the file. A phone hands on the file as it is. */
  fileName: string;
  text: string;
}

/** `offered` covers cancelling too: Android does not tell the two apart. */
export type ShareOutcome = 'offered' | 'saved';

export function hasShareSheet(): boolean {
  return true;
}

export async function shareImage({ uri, text }: SharedImage): Promise<ShareOutcome> {
  // Android's sheet takes a file or a text, and the image has the words in it.
  if (Platform.OS === 'android') await shareAsync(uri, { mimeType: 'image/jpeg' });
  else await Share.share({ url: uri, ...(text !== '' && { message: text }) });
  return 'offered';
}
