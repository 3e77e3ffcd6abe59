import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePictureUri } from '@/data/remote/pictures';
import type { ServerImageProps } from './server-image';

/** In a browser expo-image has only the HTTP cache, which goes by URL and cannot be wiped. */
export function ServerImage(props: ServerImageProps): ReactElement | null {
  const { id, variant, url, fit, onSettled } = props;
  const { uri, unavailable } = usePictureUri(id, variant, url);
  const settle = useEffectEvent((loaded: boolean) => onSettled?.(loaded));
  useLayoutEffect(() => {
    if (uri !== undefined || unavailable) settle(!unavailable);
  }, [uri, unavailable]);
  if (uri === undefined) return null;
  return <Image aria-hidden source={{ uri }} resizeMode={fit} style={StyleSheet.absoluteFill} />;
}
