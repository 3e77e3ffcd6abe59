import { generateRequestDetails } from 'web-push';
import { outcomeOf, post, unreachable, type Transport } from './http-gateway.ts';
import { isPushEndpoint } from './push-hosts.ts';
import { KEPT_SECONDS, type Pusher, type PushMessage, type PushOutcome } from './pusher.ts';

export interface VapidKeys {
  publicKey: string;
  privateKey: string;
}

/** Push services want a way to reach the sender, and refuse a local address as one. */
function subjectOf(publicUrl: string): string {
  return publicUrl.startsWith('https:') ? publicUrl : 'mailto:nobody@example.com';
}

export function createWebPusher(vapid: VapidKeys, publicUrl: string, transport: Transport): Pusher {
  const vapidDetails = { ...vapid, subject: subjectOf(publicUrl) };

  async function deliver({ to, ...shown }: PushMessage): Promise<PushOutcome> {
    const { token: endpoint, keys } = to;
    if (!keys || !isPushEndpoint(endpoint)) {
      return { status: 'refused', reason: 'Not a subscription at a known push service' };
    }
    const { headers, body } = generateRequestDetails({ endpoint, keys }, JSON.stringify(shown), {
      vapidDetails,
      TTL: KEPT_SECONDS,
      topic: shown.data.notificationId.replaceAll('-', ''),
    });
    const reply = await post(transport, endpoint, { headers, body: new Uint8Array(body) });
    await reply.body?.cancel();
    return [404, 410].includes(reply.status) ? { status: 'unregistered' } : outcomeOf(reply);
  }

  return { send: (message) => deliver(message).catch(unreachable), async close() {} };
}
