import { useLingui } from '@lingui/react/macro';
import type { ContentSummary } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { useFlags, usePaged } from '@/data/remote';
import { PagedList, RefreshButton } from '@/features/community';
import { goBack } from '@/go-back';
import { EmptyState, Header, Screen, TopBar } from '@/ui';
import { Chips } from '@/ui/forms/choices';
import { ContentCard } from './content-card';

const leave = (): void => goBack('/');

export function LibraryScreen(): ReactElement {
  const { t } = useLingui();
  if (useFlags().content) return <Shelves />;
  return (
    <Screen title={t`Library`} topBar={<TopBar onBack={leave} />} centered>
      <ComingSoon />
    </Screen>
  );
}

function Shelves() {
  const { t } = useLingui();
  const [kind, setKind] = useState<ContentSummary['kind']>();
  const list = usePaged('GET /api/content', { query: kind ? { kind } : {} });
  const newest = list.items?.[0];
  return (
    <Screen
      title={t`Library`}
      scrolls={false}
      topBar={<TopBar onBack={leave} trailing={<RefreshButton onRefresh={list.refresh} />} />}
    >
      <PagedList
        list={list}
        renderItem={(content) => <ContentCard content={content} featured={content === newest} />}
        empty={<ComingSoon />}
        header={
          <>
            <Header title={t`Library`} below={t`Articles and news that you will find only here.`} />
            <Chips
              label={t`Show`}
              value={kind}
              onChange={setKind}
              options={[
                { value: undefined, label: t`All` },
                { value: 'article', label: t`Articles` },
                { value: 'news', label: t`News` },
              ]}
            />
          </>
        }
      />
    </Screen>
  );
}

function ComingSoon() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="book-open"
      title={t`New content coming soon`}
      body={t`When there is something to read, it shows on Home too.`}
    />
  );
}
