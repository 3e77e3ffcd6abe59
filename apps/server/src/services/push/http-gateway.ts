import { MINUTE, SECOND } from '../../durations.ts';
import { errorReason } from '../../error-facts.ts';
import type { PushOutcome } from './pusher.ts';

/** How a gateway is reached. Tests send the requests to a stand-in. */
export interface Transport {
  fetch: typeof fetch;
  timeout: number;
}

/** Follows no redirect, which could lead to any host. */
export function post(
  { fetch, timeout }: Transport,
  url: string,
  request: Pick<RequestInit, 'headers' | 'body'>,
): Promise<Response> {
  const signal = AbortSignal.timeout(timeout);
  return fetch(url, { ...request, method: 'POST', redirect: 'manual', signal });
}

/** What a status means wherever the gateway has no meaning of its own for it. */
export function outcomeOf({ ok, status, headers }: Response, detail = ''): PushOutcome {
  if (ok) return { status: 'sent' };
  const reason = `${status} ${detail}`.trim();
  if (status !== 408 && status !== 429 && status < 500) return { status: 'refused', reason };
  const asked = Number(headers.get('Retry-After')) * SECOND;
  return { status: 'failed', reason, wait: asked || (status === 429 ? MINUTE : 0) };
}

export function unreachable(error: unknown): PushOutcome {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  return { status: 'failed', reason: errorReason(cause) };
}
