import { Trans, useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { failureMessage } from '../data/messages.ts';
import { Button } from './button.tsx';

interface PageProps {
  title: string;
  lead?: ReactNode;
  actions?: ReactNode;
  wide?: boolean;
  children?: ReactNode;
}

export function Page({ title, lead, actions, wide, children }: PageProps): ReactNode {
  const { t } = useLingui();
  const heading = useRef<HTMLHeadingElement>(null);
  // Tells a screen reader that the page has changed, and spares the keyboard the navigation.
  useEffect(() => heading.current?.focus(), []);
  return (
    <div className={wide ? 'page wide' : 'page'}>
      <title>{t`${title} · Editor console`}</title>
      <div className="row page-head">
        <div className="grow">
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          <div className="soft">{lead}</div>
        </div>
        {actions && <div className="row">{actions}</div>}
      </div>
      {children}
    </div>
  );
}

export function Notice({ children }: { children: ReactNode }): ReactNode {
  return (
    <div role="alert" className="notice stack">
      {children}
    </div>
  );
}

export function Empty({
  icon: Icon,
  title,
  children,
}: {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="empty">
      <Icon />
      <h2>{title}</h2>
      <p className="soft">{children}</p>
    </div>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Skeleton rows at first, then the data. A failure shows above whatever was read before. */
export function Loaded<Data>({
  query: { data, error, refetch },
  children,
}: LoadedProps<Data>): ReactNode {
  const { t } = useLingui();
  return (
    <>
      {error && (
        <Notice>
          <p>{failureMessage(error)}</p>
          <div>
            <Button onClick={() => refetch()}>
              <Trans>Try again</Trans>
            </Button>
          </div>
        </Notice>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <div role="status" aria-label={t`Loading`} className="skeleton">
          <div />
          <div />
          <div />
        </div>
      )}
    </>
  );
}
