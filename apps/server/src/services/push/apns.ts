import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import { MINUTE, SECOND } from '../../durations.ts';
import { KEPT_SECONDS, type Pusher, type PushOutcome } from './pusher.ts';
import type { ApnsCredentials } from './settings.ts';

const WAIT_AFTER_SERVER_FAULT = 15 * MINUTE;

type Connection = Pick<ProviderOptions, 'address' | 'port' | 'ca' | 'requestTimeout'>;

function outcomeOf({ status, response, error }: ResponseFailure): PushOutcome {
  const reason = response?.reason ?? error?.message ?? 'No reason given';
  if (status === 410) {
    return { status: 'unregistered', since: Number(response?.timestamp) || undefined };
  }
  if (Number(status) >= 500) return { status: 'failed', reason, wait: WAIT_AFTER_SERVER_FAULT };
  if (status === 429) return { status: 'failed', reason, wait: MINUTE };
  // BadDeviceToken is also the reply to a wrong bundle id or environment, so it deletes nothing.
  // Without a response the connection failed, or our JWT expired and the library has renewed it.
  return { status: response && status !== 408 ? 'refused' : 'failed', reason };
}

export function createApnsPusher(
  { bundleId, sandbox, ...token }: ApnsCredentials,
  connection: Connection,
  clock: () => number,
): Pusher {
  // The library would retry at once, which is no use against a gateway that asks for patience.
  const connect = (): apn.Provider =>
    new apn.Provider({ token, production: !sandbox, connectionRetryLimit: 0, ...connection });
  let current = connect();

  return {
    async send({ to, title, body, data }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: data.notificationId,
        expiry: Math.floor(clock() / SECOND) + KEPT_SECONDS,
        alert: { title, body },
        sound: 'default',
        // expo-notifications gives the app only what stands under `body`.
        payload: { body: data },
      });
      const provider = current;
      const [failure] = (await provider.send(notification, to.token)).failed;
      // The library would keep using a connection that has gone silent.
      if (failure?.error?.message.endsWith('timeout') && provider === current) {
        current = connect();
        void provider.shutdown();
      }
      return failure ? outcomeOf(failure) : { status: 'sent' };
    },
    close: () => current.shutdown(),
  };
}
