import { invitationTokenIn } from '@tidy/domain';
import { deviceStore } from '@/platform/storage/device-store';
import { storedJson } from './storage/stored-json';

const KEPT_MS = 60 * 60 * 1000;

// On the device, not in the address: the link in the sign-in mail opens another tab.
const target = storedJson<{ path: string; at: number }>(deviceStore, 'link-target');

export function rememberTarget(path: string, now: number): void {
  // Merely opening the app again, to enter the code, does not replace a link's target.
  if (path !== '/') target.write({ path, at: now });
}

/** Where someone was going when sign-in came between, or else Home. */
export function rememberedTarget(now: number): string {
  const stored = target.read();
  return stored && now - stored.at < KEPT_MS ? stored.path : '/';
}

export function cameToJoin(now: number): boolean {
  return invitationTokenIn(rememberedTarget(now)) !== undefined;
}

export function forgetTarget(): void {
  target.write(null);
}
