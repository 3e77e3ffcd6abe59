import type { Notification } from './route-types.ts';

/** What a push calls its `kind`, and what decides where an entry leads. */
export type NotificationSubject = Notification['kind'] | 'bags';

/** A reminder about bags is of the kind `reminder`, since released apps refuse any new kind. */
export function subjectOf({
  kind,
  payload,
}: Pick<Notification, 'kind' | 'payload'>): NotificationSubject {
  return payload && 'bag' in payload ? 'bags' : kind;
}
