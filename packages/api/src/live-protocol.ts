export const LIVE_PATH = '/api/live';

/** The device's one message, sent first. A token in the URL would end up in logs. */
export interface LiveGreeting {
  token: string;
}

/** A message never holds a journey's content. A device passes over types that it does not know. */
export type LiveMessage =
  /**
   * The connection is ready, and no later change will be missed. The device must fetch what came
   * before.
   */
  | { type: 'ready' }
  /** That journey was written to, perhaps by this very device. */
  | { type: 'moved'; journeyId: string }
  /** `GET /api/journeys` has another answer: someone came or went, or a role or a name changed. */
  | { type: 'journeys' }
  | { type: 'beat' };

/** Either side takes two missed beats for a lost connection. */
export const LIVE_BEAT_MS = 25_000;

export const liveCloseCodes = {
  stopping: 1001,
  badGreeting: 4400,
  /** The only close code after which a device does not reconnect. */
  signedOut: 4401,
  tooMany: 4429,
  unavailable: 4503,
} as const;
