import { t } from '@lingui/core/macro';
import {
  CATEGORY_KINDS,
  localDay,
  type Category,
  type Day,
  type Item,
  type Journey,
} from '@tidy/domain';
import { spokenDay } from '@/ui';

export function isLate(item: Item, locked: boolean, today: Day): boolean {
  return !locked && !item.done && item.dueDate < today;
}

/** "Due Thursday" or "Was due yesterday", to stand alone. */
export function dueLabel(dueDate: Day, today: Day): string {
  const day = spokenDay(dueDate, today);
  return dueDate < today ? t`Was due ${day}` : t`Due ${day}`;
}

/** "due Thursday" or "was due yesterday", to follow other words. */
export function duePhrase(dueDate: Day, today: Day): string {
  const day = spokenDay(dueDate, today);
  return dueDate < today ? t`was due ${day}` : t`due ${day}`;
}

export function categoryStatusLabel(
  { status, dueDate, completedAt }: Category,
  today: Day,
): string {
  if (status === 'completed') {
    const day = completedAt && spokenDay(localDay(new Date(completedAt)), today);
    return day ? t`Completed ${day}` : t`Completed`;
  }
  const due = duePhrase(dueDate, today);
  return status === 'locked' ? t`Locked · ${due}` : t`Active · ${due}`;
}

export function overallLabel({ completedCount }: Pick<Journey, 'completedCount'>): string {
  const total = CATEGORY_KINDS.length;
  return t`${completedCount} of ${total} categories complete`;
}
