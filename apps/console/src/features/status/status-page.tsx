import { msg, plural } from '@lingui/core/macro';
import { Trans, useLingui } from '@lingui/react/macro';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RouteReply } from '@tidy/api';
import { CircleCheck, Info, RefreshCw, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { Loaded, Page } from '../../ui/page.tsx';
import './status.css';

type Status = RouteReply<'GET /api/editor/status'>;
type Check = Status['checks'][number];

const REFRESH_MS = 60_000;

const TITLES = {
  backups: msg`Backups`,
  media: msg`Disk and photos`,
  mail: msg`Mail`,
  push: msg`Pushes`,
  proxy: msg`Proxy`,
  jobs: msg`Background jobs`,
  database: msg`Database`,
  settings: msg`Settings`,
};

const VERDICTS = {
  fail: { Icon: TriangleAlert, label: msg`Failing` },
  note: { Icon: Info, label: msg`Advice` },
  ok: { Icon: CircleCheck, label: msg`Working` },
};

/** Faults come first, and the rest stand in the order of their titles. */
function inOrder(checks: Check[]): Check[] {
  const names = Object.keys(TITLES);
  const rank = ({ name, verdict }: Check): number =>
    names.indexOf(name) + (verdict === 'fail' ? 0 : names.length);
  return checks.toSorted((a, b) => rank(a) - rank(b));
}

function useStatus(): UseQueryResult<Status> {
  return useQuery({
    queryKey: ['status'],
    queryFn: () => api('GET /api/editor/status'),
    refetchInterval: REFRESH_MS,
  });
}

export function useFaultCount(): number {
  return useStatus().data?.checks.filter(({ verdict }) => verdict === 'fail').length ?? 0;
}

function CheckRow({ name, verdict, found, advice }: Check): ReactNode {
  const { t } = useLingui();
  const { Icon, label } = VERDICTS[verdict];
  return (
    <li className="server-check" data-verdict={verdict}>
      <div className="row">
        <h2>{t(TITLES[name])}</h2>
        <span className="verdict">
          <Icon /> {t(label)}
        </span>
      </div>
      <p className={verdict === 'fail' ? undefined : 'soft'}>{found}</p>
      {advice.map((sentence) => (
        <p key={sentence}>{sentence}</p>
      ))}
    </li>
  );
}

export function StatusPage(): ReactNode {
  const { t } = useLingui();
  const query = useStatus();
  const faults = useFaultCount();
  const summary = plural(faults, {
    0: 'The server is working.',
    one: 'One thing needs attention.',
    other: '# things need attention.',
  });
  return (
    <Page
      title={t`Status`}
      lead={query.isSuccess && <p role="status">{summary}</p>}
      actions={
        <Button icon={RefreshCw} busy={query.isFetching} onClick={() => void query.refetch()}>
          <Trans>Check again</Trans>
        </Button>
      }
    >
      <Loaded query={query}>
        {({ checks, version }) => (
          <>
            <ul className="list">
              {inOrder(checks).map((check) => (
                <CheckRow key={check.name} {...check} />
              ))}
            </ul>
            <p className="small">
              <Trans>
                Version {version}. When a fault lasts a day, every editor gets one mail.
              </Trans>
            </p>
          </>
        )}
      </Loaded>
    </Page>
  );
}
