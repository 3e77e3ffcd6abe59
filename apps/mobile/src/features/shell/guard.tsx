import { Redirect, usePathname } from 'expo-router';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { cameToJoin, forgetTarget, rememberedTarget, rememberTarget } from '@/data/link-target';
import { awaitedCode, useSession, type Session } from '@/data/session';

/** A newcomer has signed in, but has not begun a journey. */
type Visitor = 'signedOut' | 'newcomer' | 'member';

function visitorOf(session: Session | null): Visitor {
  if (!session) return 'signedOut';
  return session.user.journeyId === null ? 'newcomer' : 'member';
}

function placeOf(visitor: Visitor): string {
  if (visitor === 'signedOut') return awaitedCode() === null ? '/sign-in' : '/sign-in/code';
  const now = Date.now();
  // Someone who came only to join a journey is asked there for no more than a name.
  return visitor === 'newcomer' && !cameToJoin(now) ? '/onboarding' : rememberedTarget(now);
}

function SendOn({ visitor }: { visitor: Visitor }): ReactElement {
  const [place] = useState(() => placeOf(visitor));
  return <Redirect href={place} />;
}

/** Shows its screens to one kind of visitor, and sends the others where they belong. */
export function Guard({
  admits,
  children,
}: {
  admits: Visitor;
  children: ReactNode;
}): ReactElement {
  const session = useSession();
  const visitor = visitorOf(session);
  const [opened] = useState({ visitor, path: usePathname() });

  // Only the path on which the guard was first opened is remembered, so signing out does not make
  // the current screen a target.
  useEffect(() => {
    if (admits !== 'member') return;
    if (opened.visitor === 'member') forgetTarget();
    else rememberTarget(opened.path, Date.now());
  }, [admits, opened]);

  if (visitor !== admits) return <SendOn key={visitor} visitor={visitor} />;
  // When another tab switches accounts, no screen's state carries over.
  return <Fragment key={session?.user.id}>{children}</Fragment>;
}
