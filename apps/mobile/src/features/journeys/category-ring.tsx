import { useLingui } from '@lingui/react/macro';
import type { Category, CategoryKind } from '@tidy/domain';
import type { ReactElement } from 'react';
import { Icon, Ring, type RingProps } from '@/ui';
import { categoryLooks, categoryName, progressLabel } from './categories';

interface CategoryRingProps extends Pick<RingProps, 'size' | 'inControl'> {
  category: Pick<Category, 'kind' | 'percent' | 'status'>;
}

export function CategoryRing({ category, ...ring }: CategoryRingProps): ReactElement {
  const { kind, percent, status } = category;
  return (
    <Ring percent={percent} color={kind} label={progressLabel(category)} {...ring}>
      <Icon name={categoryLooks[kind].icon} color={status === 'locked' ? 'soft' : kind} />
    </Ring>
  );
}

interface CategoryBadgeProps extends Pick<RingProps, 'size'> {
  kind: CategoryKind;
}

/** The full ring that a completed category earns. */
export function CategoryBadge({ kind, size }: CategoryBadgeProps): ReactElement {
  const { t } = useLingui();
  const name = categoryName(kind);
  return (
    <Ring percent={100} color={kind} size={size} label={t`${name} badge`}>
      <Icon name={categoryLooks[kind].icon} color={kind} size={size === 'hero' ? size : 'large'} />
    </Ring>
  );
}
