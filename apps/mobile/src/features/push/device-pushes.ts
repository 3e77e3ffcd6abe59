import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import { currentSession, publicApi, sessionApi } from '@/data/session';
import {
  askForPushes,
  preparePushes,
  pushAddress,
  pushPermission,
  type PushPermission,
} from '@/platform/notifications/push';

/** `unregistered`: they are allowed, but the server does not yet know where to send them. */
type PushStatus = PushPermission | 'unregistered' | 'unknown';

const useStore = create<{ status: PushStatus }>(() => ({ status: 'unknown' }));

/** The session and the address that the server was last told about, since the app started. */
let told: { token: string; address: string } | undefined;

const webPushKey = async () => (await publicApi('GET /config')).vapidPublicKey;
const prepare = () => preparePushes(t`Reminders and community`);

async function register(token: string): Promise<PushStatus> {
  try {
    await prepare();
    const body = await pushAddress(webPushKey);
    if (!body) return 'unsupported';
    const address = JSON.stringify(body);
    if (told?.token !== token || told.address !== address) {
      await sessionApi(token)('PUT /api/device-token', { body });
      told = { token, address };
    }
    return 'granted';
  } catch {
    // Settings says so, and the next connection or return to the app tries again.
    return told?.token === token ? 'granted' : 'unregistered';
  }
}

/** Reads the system's permission and, where it is given, tells the server this device's address. */
export async function refreshPushes(): Promise<void> {
  const token = currentSession()?.token;
  if (!token) return;
  const permission = await pushPermission();
  // Registering can take long, and a notice that asks for the permission should go at once.
  if (permission !== 'granted' || useStore.getState().status !== 'unregistered') {
    useStore.setState({ status: permission });
  }
  if (permission === 'granted') useStore.setState({ status: await register(token) });
}

/** Shows the system's prompt, and resolves when that is answered. */
export async function allowPushes(): Promise<void> {
  await prepare();
  await askForPushes();
  void refreshPushes();
}

export function usePushStatus(): PushStatus {
  return useStore((state) => state.status);
}
