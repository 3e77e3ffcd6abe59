import { Platform } from 'react-native';

/** The kind of device, and not the name its owner gave it. A browser's user agent says enough. */
export function deviceLabel(): string | undefined {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  return Platform.OS === 'android' ? Platform.constants.Model?.trim().slice(0, 40) : undefined;
}
