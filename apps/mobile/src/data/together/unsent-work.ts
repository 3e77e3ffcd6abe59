import { useEffect, useState } from 'react';
import { useSessionJourneys, type Connection, type Journeys } from '../journey';
import { summaryIn } from '../journey-list';
import { devicePhotos } from '../photos/device-photos';
import { isUnsent } from '../photos/queue';

interface UnsentWork {
  readonly changes: number;
  readonly photos: number;
}

const NONE: UnsentWork = { changes: 0, photos: 0 };

export function unsentIn({ session }: Journeys, connection: Connection): UnsentWork {
  return {
    changes: connection.state.getState().waiting,
    photos: devicePhotos(session, connection).queue.state.getState().filter(isUnsent).length,
  };
}

type Whose = 'all' | 'own';

function heldOf({ held, list }: Journeys, whose: Whose): Connection[] {
  const isVisited = ({ journeyId }: Connection): boolean =>
    (summaryIn(list.getState(), journeyId)?.role ?? 'owner') !== 'owner';
  return held().filter((connection) => whose === 'all' || !isVisited(connection));
}

function unsentNow(journeys: Journeys | null, whose: Whose): UnsentWork {
  if (!journeys) return NONE;
  return heldOf(journeys, whose)
    .map((connection) => unsentIn(journeys, connection))
    .reduce((a, b) => ({ changes: a.changes + b.changes, photos: a.photos + b.photos }), NONE);
}

/** A count is 0 until its store has been read, and another tab may have added to it since. */
export async function readUnsentWork(journeys: Journeys | null, whose: Whose): Promise<UnsentWork> {
  if (!journeys) return NONE;
  for (const connection of heldOf(journeys, whose)) {
    // A store that cannot be read must not keep anyone signed in.
    await connection.reread().catch(console.warn);
    devicePhotos(journeys.session, connection).queue.reload();
  }
  return unsentNow(journeys, whose);
}

interface CountedWork extends UnsentWork {
  /** Resolves once the stores have been counted, and the counts shown. A wipe must wait for it. */
  readonly counted: () => Promise<UnsentWork>;
}

/** What exists only on this device, in all its journeys or in the user's own. */
export function useUnsentWork(whose: Whose = 'all'): CountedWork {
  const journeys = useSessionJourneys();
  const [work, setWork] = useState(() => unsentNow(journeys, whose));
  useEffect(() => {
    if (!journeys) return undefined;
    const count = (): void => setWork(unsentNow(journeys, whose));
    const stops = heldOf(journeys, whose).flatMap((connection) => [
      connection.state.subscribe(count),
      devicePhotos(journeys.session, connection).queue.state.subscribe(count),
      connection.start(),
    ]);
    count();
    return () => stops.forEach((stop) => stop());
  }, [journeys, whose]);

  async function counted(): Promise<UnsentWork> {
    const read = await readUnsentWork(journeys, whose);
    setWork(read);
    return read;
  }

  return { ...(journeys ? work : NONE), counted };
}
