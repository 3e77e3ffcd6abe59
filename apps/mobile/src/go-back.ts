import { router } from 'expo-router';
import type { Href } from 'expo-router';

/** Goes back, or to `parent` when the screen was opened by a link and nothing lies behind it. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
