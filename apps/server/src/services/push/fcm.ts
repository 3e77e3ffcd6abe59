import { type } from 'arktype';
import { JWT } from 'google-auth-library';
import { outcomeOf, post, unreachable, type Transport } from './http-gateway.ts';
import { KEPT_SECONDS, type Pusher, type PushMessage, type PushOutcome } from './pusher.ts';
import type { FcmCredentials } from './settings.ts';

/** The app creates this channel before it asks for permission. */
const CHANNEL = 'default';

const readError = type('string.json.parse').to({
  error: { 'status?': 'string', 'details?': type({ 'errorCode?': 'string' }).array() },
});

function errorCodeIn(text: string): string | undefined {
  const reply = readError(text);
  if (reply instanceof type.errors) return undefined;
  return reply.error.details?.find(({ errorCode }) => errorCode)?.errorCode ?? reply.error.status;
}

function messageOf({ to, title, body, data: { refId, ...data } }: PushMessage): object {
  return {
    token: to.token,
    notification: { title, body },
    // FCM takes only strings here.
    data: refId === null ? data : { ...data, refId },
    android: {
      ttl: `${KEPT_SECONDS}s`,
      notification: { channel_id: CHANNEL, tag: data.notificationId },
    },
  };
}

export function createFcmPusher(
  { projectId, email, key }: FcmCredentials,
  transport: Transport,
): Pusher {
  const url = `https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`;
  const account = new JWT({
    email,
    key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { fetchImplementation: transport.fetch, timeout: transport.timeout },
  });

  async function deliver(message: PushMessage): Promise<PushOutcome> {
    const { token } = await account.getAccessToken();
    const reply = await post(transport, url, {
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ message: messageOf(message) }),
    });
    const code = errorCodeIn(await reply.text());
    // A 404 by itself may as well mean a wrong project.
    return code === 'UNREGISTERED' ? { status: 'unregistered' } : outcomeOf(reply, code);
  }

  return { send: (message) => deliver(message).catch(unreachable), async close() {} };
}
