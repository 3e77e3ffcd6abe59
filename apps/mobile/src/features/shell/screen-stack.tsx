import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Screens draw their own titles and back buttons. */
export function ScreenStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
