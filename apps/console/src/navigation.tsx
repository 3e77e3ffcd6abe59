import { Trans, useLingui } from '@lingui/react/macro';
import { Activity, Flag, LogOut, Newspaper, Quote, ScrollText, SpellCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { signOut } from './data/session.ts';
import { useAction } from './data/use-action.ts';
import { useWaitingCount } from './features/moderation/index.ts';
import { useFaultCount } from './features/status/index.ts';
import { Brand } from './ui/brand.tsx';
import { Button } from './ui/button.tsx';

export function Navigation({ email }: { email: string }): ReactNode {
  const { t } = useLingui();
  const [location] = useLocation();
  const waiting = useWaitingCount();
  const faults = useFaultCount();
  const leave = useAction(signOut);
  const sections = [
    { href: '/content', Icon: Newspaper, name: t`Library` },
    { href: '/quotes', Icon: Quote, name: t`Quotes` },
    { href: '/reports', Icon: Flag, name: t`Reports`, count: waiting },
    { href: '/words', Icon: SpellCheck, name: t`Word list` },
    { href: '/log', Icon: ScrollText, name: t`Log` },
    { href: '/status', Icon: Activity, name: t`Status`, count: faults },
  ];
  return (
    <header className="rail">
      <Brand />
      <nav aria-label={t`Sections`}>
        {sections.map(({ href, Icon, name, count = 0 }) => (
          <Link
            key={href}
            href={href}
            aria-current={location.startsWith(href) ? 'page' : undefined}
          >
            <Icon /> {name} {count > 0 && <span className="count">{count}</span>}
          </Link>
        ))}
      </nav>
      <div className="account">
        <p className="small">{email}</p>
        <Button look="quiet" icon={LogOut} onClick={() => leave.mutate()}>
          <Trans>Sign out</Trans>
        </Button>
      </div>
    </header>
  );
}
