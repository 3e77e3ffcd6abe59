import { t } from '@lingui/core/macro';
import {
  CATEGORY_KINDS,
  localDay,
  type Category,
  type Day,
  type Item,
  type Journey,
} from '@tidy/domain';
import { spokenDay } from '@/formats/days';

/** Nothing is late while it is `waiting`: in a locked category, or during a pause. */
export function isLate(item: Item, waiting: boolean, today: Day): boolean {
  return !waiting && !item.done && item.dueDate < today;
}

/** "Due Thursday" or "Was due yesterday", to stand alone. */
export function dueLabel(dueDate: Day, today: Day, paused = false): string {
  if (paused && dueDate <= today) return t`Due after your pause`;
  const day = spokenDay(dueDate, today);
  return dueDate < today ? t`Was due ${day}` : t`Due ${day}`;
}

/** "due Thursday" or "was due yesterday", to follow other words. */
export function duePhrase(dueDate: Day, today: Day, paused = false): string {
  if (paused && dueDate <= today) return t`due after your pause`;
  const day = spokenDay(dueDate, today);
  return dueDate < today ? t`was due ${day}` : t`due ${day}`;
}

export function categoryStatusLabel(
  { status, dueDate, completedAt }: Pick<Category, 'status' | 'dueDate' | 'completedAt'>,
  today: Day,
  paused = false,
): string {
  if (status === 'completed') {
    const day = completedAt && spokenDay(localDay(new Date(completedAt)), today);
    return day ? t`Completed ${day}` : t`Completed`;
  }
  const due = duePhrase(dueDate, today, paused);
  return status === 'locked' ? t`Locked · ${due}` : t`Active · ${due}`;
}

export function overallLabel({ completedCount }: Pick<Journey, 'completedCount'>): string {
  const total = CATEGORY_KINDS.length;
  return t`${completedCount} of ${total} categories complete`;
}
