import { plural, t } from '@lingui/core/macro';
import type { Notification } from '@tidy/api';
import type { Destination } from '@tidy/domain';
import { bagName } from '@/features/bags';
import { categoryName, itemTitle } from '@/features/journey';

function bagsText(count: number, first: Destination): string {
  if (count === 1 && first === 'notSure') return t`Time for another look`;
  if (count === 1 && first === 'sell') return t`Not sold yet? You could donate it`;
  return plural(count, { one: '# bag is ready to leave', other: '# bags are ready to leave' });
}

/** What happened, in a sentence. */
export function notificationText(notification: Notification): string {
  const name = notification.actor?.displayName ?? t`Someone`;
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
    case 'news': {
      if (notification.payload.joinedAs) return t`${name} joined your journey`;
      const { title } = notification.payload;
      return t`News: ${title}`;
    }
    case 'reminder': {
      const { reason, count, bag } = notification.payload;
      if (bag) return bagsText(count, bag.destination);
      return reason === 'due'
        ? plural(count, { one: '# item is due', other: '# items are due' })
        : plural(count, {
            one: '# item slipped past its date',
            other: '# items slipped past their date',
          });
    }
  }
}

/** The line beneath: what was written, or a reminder's next small step. */
export function notificationDetail(notification: Notification): string | null {
  if (notification.kind !== 'reminder') return notification.excerpt;
  const { count, next, bag } = notification.payload;
  const title = bag ? bagName(bag) : itemTitle({ templateKey: null, ...next, renamed: false });
  return count === 1 ? title : t`Start with: ${title}`;
}
