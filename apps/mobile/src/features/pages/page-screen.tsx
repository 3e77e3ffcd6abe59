import { useLingui } from '@lingui/react/macro';
import { parseMarkdown } from '@tidy/markdown';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { useUncachedQuery } from '@/data/request';
import { publicApi } from '@/data/session';
import { Unloaded } from '@/features/community';
import { Prose } from '@/features/library';
import { goBack } from '@/go-back';
import { currentLanguage } from '@/i18n';
import { Header, Screen, TopBar } from '@/ui';

/** A page that the server's operator writes. Reading it needs no account. */
export function PageScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  return <Page key={name} name={name} />;
}

function Page({ name }: { name: string }): ReactElement {
  const { t } = useLingui();
  const {
    data: page,
    error,
    refetch,
  } = useUncachedQuery(() =>
    publicApi('GET /api/pages/:name', { params: { name }, query: { language: currentLanguage() } }),
  );

  return (
    <Screen title={page?.title ?? t`About`} topBar={<TopBar onBack={() => goBack('/')} />}>
      {page ? (
        <>
          <Header title={page.title} />
          <Prose blocks={parseMarkdown(page.markdown)} accent="accent" />
        </>
      ) : (
        <Unloaded error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
