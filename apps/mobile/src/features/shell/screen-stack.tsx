import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { stackView } from '@/platform/navigator-views';

/** Screens draw their own titles and back buttons. */
export function ScreenStack(): ReactElement {
  return <Stack layout={stackView} screenOptions={{ headerShown: false }} />;
}
