import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { usePaged, useRemoteClient } from '@/data/remote';
import { PagedList } from '@/features/community';
import { PostCard } from '@/features/posts';
import { Row, RowGroup, SectionTitle, Stack } from '@/ui';

interface MemberPostsProps {
  id: string;
  /** Said when there are no posts. */
  none: string;
  /** The profile, which scrolls away above the posts. */
  children: ReactNode;
}

export function MemberPosts({ id, none, children }: MemberPostsProps): ReactElement {
  const { t } = useLingui();
  const { refresh } = useRemoteClient();
  const list = usePaged('GET /api/users/:id/posts', { params: { id }, query: {} });
  return (
    <PagedList
      list={list}
      onRefresh={() => Promise.all([list.refresh(), refresh('GET /api/users/:id')])}
      renderItem={(post) => <PostCard post={post} />}
      header={
        <Stack gap="lg">
          {children}
          <SectionTitle>{t`Posts`}</SectionTitle>
        </Stack>
      }
      empty={
        <RowGroup>
          <Row color="soft" label={none} />
        </RowGroup>
      }
    />
  );
}
