/** Every error code of the API, with its HTTP status. */
export const errorStatuses = {
  invalid_json: 400,
  invalid_input: 400,
  wrong_code: 400,
  code_expired: 400,
  link_expired: 400,
  bad_image: 400,
  /** How the client reads a refusal whose code is newer than it is. */
  refused: 400,
  unauthenticated: 401,
  account_deleted: 401,
  forbidden: 403,
  editors_only: 403,
  bad_signature: 403,
  rules_not_accepted: 403,
  suspended: 403,
  feature_off: 403,
  not_found: 404,
  method_not_allowed: 405,
  too_slow: 408,
  not_onboarded: 409,
  clock_ahead: 409,
  stale_cursor: 409,
  id_taken: 409,
  address_taken: 409,
  no_room: 409,
  edit_conflict: 409,
  duplicate: 409,
  journey_full: 409,
  quota_exceeded: 409,
  erased: 410,
  journey_left: 410,
  too_large: 413,
  unsupported_type: 415,
  app_too_old: 426,
  too_many_tries: 429,
  codes_paused: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  mail_delayed: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

/** A refusal by our own server. The server throws it, and the client throws it again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly field: string | undefined;

  constructor(code: ErrorCode, message: string, field?: string) {
    super(message);
    this.code = code;
    this.field = field;
  }

  get status(): number {
    return errorStatuses[this.code];
  }

  get body(): { error: { code: ErrorCode; message: string; field?: string | undefined } } {
    return { error: { code: this.code, message: this.message, field: this.field } };
  }
}

/**
 * Our server gave no answer: no connection, a timeout, or a reply from something in between,
 * such as a hotel's sign-in page. It says nothing about the request or the session.
 */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

/** Something answered in our server's place, such as a proxy. So the device does have a connection. */
export class ForeignReplyError extends UnreachableError {
  readonly status: number;

  constructor(status: number) {
    super(`The reply (${status}) is not from this API.`);
    this.status = status;
  }
}

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errorStatuses, code);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Why a request failed: no connection, a server in trouble, its refusal, or an app too old for it. */
export type Obstacle = 'offline' | 'trouble' | 'refused' | 'outdated';

/** Null for an error that did not come from a request. */
export function obstacleOf(error: unknown): Obstacle | null {
  if (error instanceof ForeignReplyError) return 'trouble';
  if (error instanceof UnreachableError || hasErrorCode(error, 'too_slow')) return 'offline';
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'app_too_old') return 'outdated';
  return error.code === 'unavailable' || error.code === 'internal' ? 'trouble' : 'refused';
}

/** Whether the same request may well succeed a little later. */
export function isOutage(error: unknown): boolean {
  const obstacle = obstacleOf(error);
  return obstacle === 'offline' || obstacle === 'trouble';
}

/** Whether a request for a sign-in mail was refused in a way after which a code may still work. */
export function leavesCodeToEnter(error: unknown): error is ApiError {
  return hasErrorCode(error, 'rate_limited', 'mail_delayed') && error.field === 'email';
}
