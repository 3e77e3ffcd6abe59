import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { Category, CategoryKind } from '@tidy/domain';
import type { IconName } from '@/ui';

interface CategoryLook {
  name: MessageDescriptor;
  icon: IconName;
  /** What the category asks of someone about to begin it. */
  outlook: MessageDescriptor;
}

/** A category's colour is the theme's token of the same name as its kind. */
export const categoryLooks: Record<CategoryKind, CategoryLook> = {
  clothing: {
    name: msg`Clothing`,
    icon: 'shirt',
    outlook: msg`Everything you wear, gathered in one place.`,
  },
  books: {
    name: msg`Books`,
    icon: 'book-open',
    outlook: msg`Every shelf and bedside pile, one book at a time.`,
  },
  papers: {
    name: msg`Papers`,
    icon: 'file-text',
    outlook: msg`Few of them need keeping, so this one goes quickly.`,
  },
  komono: {
    name: msg`Komono`,
    icon: 'lamp',
    outlook: msg`All the other things in a home, taken in small pieces.`,
  },
  sentimental: {
    name: msg`Sentimental`,
    icon: 'heart',
    outlook: msg`Keepsakes come last, now that you know what you love.`,
  },
};

export function categoryName(kind: CategoryKind): string {
  return t(categoryLooks[kind].name);
}

/** For a fifth of a phone's width, which some languages' name for the last category overflows. */
export function shortCategoryName(kind: CategoryKind): string {
  if (kind !== 'sentimental') return categoryName(kind);
  return t({ message: 'Sentimental', context: 'Under a ring, in about 11 letters' });
}

/** "Clothing, 30% done": what a category's ring says to a screen reader. */
export function progressLabel(
  { kind, percent }: Pick<Category, 'kind' | 'percent'>,
  name = categoryName(kind),
): string {
  return t`${name}, ${percent}% done`;
}

export function percentText(percent: number): string {
  return t`${percent}%`;
}
