import * as Haptics from 'expo-haptics';

// A phone without a vibration motor rejects, and the action is no less done for it.
const ignore = () => {};

export function tapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function successHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
