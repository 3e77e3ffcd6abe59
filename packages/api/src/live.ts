import {
  LIVE_BEAT_MS,
  LIVE_PATH,
  liveCloseCodes,
  type LiveGreeting,
  type LiveMessage,
} from './live-protocol.ts';

export * from './live-protocol.ts';

export type LiveEvent =
  | Exclude<LiveMessage, { type: 'beat' }>
  /** It tries again by itself, and says `ready` when it is back. */
  | { type: 'lost' }
  /** It has stopped. A request to the API tells why the session is over. */
  | { type: 'signedOut' };

export interface LiveOptions {
  /** The server's origin, with `http` or `https`. */
  readonly baseUrl: string;
  readonly token: string;
  readonly onEvent: (event: LiveEvent) => void;
  readonly random?: () => number;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const SILENCE_MS = 2 * LIVE_BEAT_MS + 5000;

function eventIn(data: unknown): LiveEvent | null {
  try {
    const message: unknown = JSON.parse(String(data));
    if (!(message instanceof Object && 'type' in message)) return null;
    const { type } = message;
    const journeyId = 'journeyId' in message && message.journeyId;
    if (type === 'moved' && typeof journeyId === 'string') return { type, journeyId };
    return type === 'ready' || type === 'journeys' ? { type } : null;
  } catch {
    return null;
  }
}

/** Listens for news of the user's journeys until the function that it gives is called. */
export function openLive({
  baseUrl,
  token,
  onEvent,
  random = Math.random,
}: LiveOptions): () => void {
  let current: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(wait: number, act: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(act, wait);
  }

  function hangUp(): void {
    clearTimeout(timer);
    const socket = current;
    current = undefined;
    socket?.close();
  }

  function tryAgain(): void {
    hangUp();
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
    failures += 1;
    // Spread out, so that a server that restarts does not meet all its devices at once.
    after((wait * (1 + random())) / 2, connect);
    onEvent({ type: 'lost' });
  }

  function connect(): void {
    const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + LIVE_PATH);
    current = socket;
    after(SILENCE_MS, tryAgain);
    socket.addEventListener('open', () => {
      socket.send(JSON.stringify({ token } satisfies LiveGreeting));
    });
    socket.addEventListener('message', ({ data }) => {
      if (socket !== current) return;
      after(SILENCE_MS, tryAgain);
      const event = eventIn(data);
      if (event?.type === 'ready') failures = 0;
      if (event) onEvent(event);
    });
    socket.addEventListener('close', ({ code }) => {
      if (socket !== current) return;
      if (code !== liveCloseCodes.signedOut) return tryAgain();
      hangUp();
      onEvent({ type: 'signedOut' });
    });
  }

  connect();
  return hangUp;
}
