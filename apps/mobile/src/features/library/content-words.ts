import { t } from '@lingui/core/macro';
import type { ContentSummary } from '@tidy/api';
import { categoryName } from '@/features/journeys';
import type { ColorName } from '@/ui';

const kindName = ({ kind }: ContentSummary): string => (kind === 'news' ? t`News` : t`Article`);

/** The small line above a title: "Article · Books". */
export const kickerOf = (content: ContentSummary): string =>
  content.categoryKind
    ? `${kindName(content)} · ${categoryName(content.categoryKind)}`
    : kindName(content);

export const accentOf = ({ categoryKind }: ContentSummary): ColorName => categoryKind ?? 'accent';
