import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { currentSession, useSession } from '../session';
import { accountStore, SIGNED_OUT } from '../storage/account-store';
import { NO_LIST, type JourneyList } from '../storage/journey-list';
import { UNOPENED, type Connection } from './connection';
import { openJourneys, type Journeys } from './journeys';

/** Stands in for the connection while nobody is signed in, and before onboarding. */
export const NO_JOURNEY: Connection = {
  journeyId: '',
  storage: { name: SIGNED_OUT, store: accountStore(SIGNED_OUT) },
  state: createStore(() => UNOPENED),
  start: () => () => {},
  load: () => Promise.reject(new Error('There is no journey yet.')),
  reread: () => Promise.resolve(),
  syncNow: () => {},
  retry: () => {},
};

const NOBODYS_LIST = createStore(() => NO_LIST);

const JourneysContext = createContext<Journeys | null>(null);
const ConnectionContext = createContext(NO_JOURNEY);

/** The connection changes in the same render as the session, so no account glimpses another's. */
export function JourneyProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const token = session?.token;
  const journeys = useMemo(() => {
    const present = currentSession();
    return present && present.token === token ? openJourneys(present) : null;
  }, [token]);
  const shownId = useStore(journeys?.list ?? NOBODYS_LIST, (list) => list.shownId);
  const ownId = session?.user.journeyId;
  return (
    <JourneysContext value={journeys}>
      <JourneyScope id={ownId && (shownId ?? ownId)}>{children}</JourneyScope>
    </JourneysContext>
  );
}

interface JourneyScopeProps {
  id: string | null | undefined;
  children: ReactNode;
}

/** Makes this journey the one that its children read and edit. */
export function JourneyScope({ id, children }: JourneyScopeProps): ReactElement {
  const journeys = use(JourneysContext);
  const connection = useMemo(
    () => (journeys && id ? journeys.connection(id) : NO_JOURNEY),
    [journeys, id],
  );
  useEffect(() => connection.start(), [connection]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection(): Connection {
  return use(ConnectionContext);
}

/** Null while nobody is signed in. */
export function useSessionJourneys(): Journeys | null {
  return use(JourneysContext);
}

/** For screens behind the sign-in guard. */
export function useJourneys(): Journeys {
  const journeys = useSessionJourneys();
  if (!journeys) throw new Error('Journeys need a signed-in user.');
  return journeys;
}

export function useJourneyList<Part>(select: (list: JourneyList) => Part): Part {
  return useStore(useSessionJourneys()?.list ?? NOBODYS_LIST, select);
}
