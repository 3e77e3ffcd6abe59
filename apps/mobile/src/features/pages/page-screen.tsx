import { useLingui } from '@lingui/react/macro';
import type { RouteReply } from '@tidy/api';
import { parseMarkdown } from '@tidy/markdown';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useRequest } from '@/data/request';
import { publicApi } from '@/data/session';
import { Unloaded } from '@/features/community';
import { Prose } from '@/features/library';
import { currentLanguage } from '@/i18n';
import { goBack, Header, Screen, TopBar } from '@/ui';

/** A page that the server's operator writes. Reading it needs no account. */
export function PageScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  return <Page key={name} name={name} />;
}

function Page({ name }: { name: string }): ReactElement {
  const { t } = useLingui();
  const [page, setPage] = useState<RouteReply<'GET /api/pages/:name'>>();
  const request = useRequest();
  const load = (): void =>
    request.run(async () =>
      setPage(
        await publicApi('GET /api/pages/:name', {
          params: { name },
          query: { language: currentLanguage() },
        }),
      ),
    );
  const onOpen = useEffectEvent(load);
  useEffect(() => onOpen(), []);

  return (
    <Screen title={page?.title ?? t`About`} topBar={<TopBar onBack={() => goBack('/')} />}>
      {page ? (
        <>
          <Header title={page.title} />
          <Prose blocks={parseMarkdown(page.markdown)} accent="accent" />
        </>
      ) : (
        <Unloaded error={request.error} onRetry={load} />
      )}
    </Screen>
  );
}
