import { useLingui } from '@lingui/react/macro';
import type { ContentSummary } from '@tidy/api';
import { localDay } from '@tidy/domain';
import type { ReactElement } from 'react';
import { useToday } from '@/data/today';
import { calendarDay } from '@/formats/days';
import { Text } from '@/ui';

export function Byline({ content }: { content: ContentSummary }): ReactElement {
  const { t } = useLingui();
  const day = calendarDay(localDay(new Date(content.publishedAt)), useToday());
  const minutes = content.readingMinutes;
  return <Text variant="small" color="soft">{t`${day} · ${minutes} min read`}</Text>;
}
