import type { CategoryKind, Item, SubCategory } from '@tidy/domain';
import { router, type Href } from 'expo-router';
import { afterOwnStepBack } from '@/platform/screens/browser-back';

/** Leaves whatever lies on top first, so that screens never pile up behind a tab. */
export function openTab(href: Href): void {
  if (router.canDismiss()) {
    router.dismissAll();
    afterOwnStepBack(() => router.navigate(href));
  }
  router.navigate(href);
}

export function openCategory(kind: CategoryKind): void {
  openTab(`/checklists/${kind}`);
}

export function openItem({ id }: Pick<Item, 'id'>): void {
  router.navigate(`/items/${id}`);
}

export function openReorder({ id }: Pick<SubCategory, 'id'>): void {
  router.navigate(`/reorder/${id}`);
}

export function openPlan(): void {
  router.navigate('/plan');
}

/** Without an item, the sitting goes on where it was, or begins with one that fits. */
export function openSitting(item?: Pick<Item, 'id'>): void {
  router.navigate(item ? `/sitting?item=${item.id}` : '/sitting');
}

export function openShare({ id }: Pick<Item, 'id'>): void {
  router.navigate(`/share/${id}`);
}
