import type { Notification } from './route-types.ts';

/** What a notification opens. Its push carries the same, so that a tap needs no request first. */
export interface NotificationTarget extends Pick<Notification, 'kind' | 'refId'> {
  /** The journey to open it in. Without one, it is about none, or about the reader's own. */
  journeyId?: string;
  commentId?: string;
}

export function targetOf({
  kind,
  refId,
  commentId,
  payload,
}: Pick<Notification, 'kind' | 'refId' | 'commentId' | 'payload'>): NotificationTarget {
  const journeyId = payload && 'journeyId' in payload ? payload.journeyId : undefined;
  return { kind, refId, ...(journeyId && { journeyId }), ...(commentId && { commentId }) };
}
