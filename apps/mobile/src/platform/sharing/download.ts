import { Linking } from 'react-native';

/** The system's browser saves a file of any size where its owner can find it. */
export async function download(url: string): Promise<void> {
  await Linking.openURL(url);
}
