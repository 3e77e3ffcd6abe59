import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { surroundings } from './surroundings';

/** The keys in expo-image's cache. Android cannot clear it while the app has no window. */
export const imageCache = { keys: new Set<string>(), clearable: true };

/** Like expo-image, it makes one try for each source. It has a test id once its picture shows. */
export function Image({ source: { uri, cacheKey = uri }, onLoad, onError }) {
  const [shown, setShown] = useState(false);
  const load = useEffectEvent(() => {
    if (surroundings.online) imageCache.keys.add(cacheKey);
    const found = imageCache.keys.has(cacheKey);
    setShown(found);
    (found ? onLoad : onError)();
  });
  useEffect(() => {
    const timer = setTimeout(() => load());
    return () => clearTimeout(timer);
  }, [uri, cacheKey]);
  return <View testID={shown ? 'shown-image' : undefined} />;
}

Image.clearMemoryCache = async () => imageCache.clearable;
Image.clearDiskCache = async () => {
  if (imageCache.clearable) imageCache.keys.clear();
  return imageCache.clearable;
};
