import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { sessionApi, useSession } from '../session';
import { createConnection, UNOPENED, type Connection } from './connection';

/** For a guest, and before onboarding. */
export const NO_JOURNEY: Connection = {
  state: createStore(() => UNOPENED),
  start: () => () => {},
  retry: () => {},
  quietly: (work) => work(),
};

const ConnectionContext = createContext(NO_JOURNEY);

/** The connection changes in the same render as the session, so no account glimpses another's. */
export function JourneyProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const token = session?.token;
  const userId = session?.user.id;
  const journeyId = session?.user.journeyId;
  const connection = useMemo(
    () =>
      token && userId && journeyId
        ? createConnection(sessionApi(token), userId, journeyId)
        : NO_JOURNEY,
    [token, userId, journeyId],
  );
  useEffect(() => connection.start(), [connection]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection(): Connection {
  return use(ConnectionContext);
}
