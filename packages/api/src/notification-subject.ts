import type { Notification } from './route-types.ts';

/** What a push calls its `kind`, and what decides where an entry leads. */
export type NotificationSubject = Notification['kind'] | 'bags' | 'joined';

/** Bags come as a `reminder` and a join as `news`, since released apps refuse any new kind. */
export function subjectOf({
  kind,
  payload,
}: Pick<Notification, 'kind' | 'payload'>): NotificationSubject {
  if (payload && 'joinedAs' in payload) return 'joined';
  return payload && 'bag' in payload ? 'bags' : kind;
}

/** The journey to open it in. An entry without one is about none, or about the reader's own. */
export function journeyIdOf({ payload }: Pick<Notification, 'payload'>): string | undefined {
  return payload?.journeyId;
}
