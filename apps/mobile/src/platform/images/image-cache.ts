import { Image } from 'expo-image';

/** Forgets every `ServerImage`. Gives false if it could not, as on Android with no window open. */
export async function clearImageCache(): Promise<boolean> {
  const cleared = await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  return cleared.every(Boolean);
}
