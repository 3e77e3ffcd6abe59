import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say something, after whatever it is saying now. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
