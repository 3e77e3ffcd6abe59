import { plural, t } from '@lingui/core/macro';
import type { Notification } from '@tidy/api';
import { isolateName, type Destination } from '@tidy/domain';
import { bagName } from '@/features/bags';
import { categoryName, itemTitle } from '@/features/journeys';

function bagsText(count: number, first: Destination): string {
  if (count === 1 && first === 'notSure') return t`Time for another look`;
  if (count === 1 && first === 'sell') return t`Not sold yet? You could donate it`;
  return plural(count, { one: '# bag is ready to leave', other: '# bags are ready to leave' });
}

/** What happened, in a sentence. */
export function notificationText(notification: Notification): string {
  const name = isolateName(notification.actor?.displayName ?? t`Someone`);
  switch (notification.kind) {
    case 'encourage':
      return t`${name} encouraged your post`;
    case 'comment':
      return t`${name} commented on your post`;
    case 'follow':
      return t`${name} started following you`;
    case 'milestone': {
      const category = categoryName(notification.payload.categoryKind);
      return t`You completed ${category}`;
    }
    case 'joined':
      return t`${name} joined your journey`;
    case 'hidden':
      return notification.commentId
        ? t`An editor has hidden your comment`
        : t`An editor has hidden your post`;
    case 'news': {
      const { title } = notification.payload;
      return t`News: ${title}`;
    }
    case 'bags':
      return bagsText(notification.payload.count, notification.payload.bag.destination);
    case 'reminder': {
      const { reason, count } = notification.payload;
      return reason === 'due'
        ? plural(count, { one: '# item is due', other: '# items are due' })
        : plural(count, {
            one: '# item slipped past its date',
            other: '# items slipped past their date',
          });
    }
  }
}

const firstStep = (count: number, title: string): string =>
  count === 1 ? title : t`Start with: ${title}`;

/** The line beneath: what was written, or a reminder's next small step. */
export function notificationDetail({ kind, payload, excerpt }: Notification): string | null {
  if (kind === 'bags') return firstStep(payload.count, bagName(payload.bag));
  if (kind !== 'reminder' || !payload.next) return excerpt;
  return firstStep(
    payload.count,
    itemTitle({ templateKey: null, ...payload.next, renamed: false }),
  );
}
