export const CODE_LENGTH = 6;
export const SIGN_IN_MINUTES = 10;

export const MAX_TARGET_LENGTH = 200;

/** Whether a sign-in link may carry this: a path in the app, which may be an invitation's. */
export function isSignInTarget(path: string): boolean {
  return path.length <= MAX_TARGET_LENGTH && /^((\/[\w-]+)+|\/join#token=[\w-]+)$/.test(path);
}

export function invitationTokenIn(target: string): string | undefined {
  return /^\/join#token=(.+)/.exec(target)?.[1];
}
