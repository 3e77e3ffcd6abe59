import { useEffect, useState } from 'react';
import { useSessionJourneys, type Connection, type Journeys } from '../journey';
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

function unsentEverywhere(journeys: Journeys | null): UnsentWork {
  if (!journeys) return NONE;
  return journeys
    .held()
    .map((connection) => unsentIn(journeys, connection))
    .reduce((a, b) => ({ changes: a.changes + b.changes, photos: a.photos + b.photos }), NONE);
}

/** To ask before a wipe. It reads the stores first, since a count is 0 until its store is read. */
export async function holdsUnsentWork(journeys: Journeys | null): Promise<boolean> {
  if (!journeys) return false;
  for (const connection of journeys.held()) {
    // A store that cannot be read must not keep anyone signed in.
    await connection.reread().catch(console.warn);
    devicePhotos(journeys.session, connection).queue.reload();
  }
  const { changes, photos } = unsentEverywhere(journeys);
  return changes + photos > 0;
}

/** What exists only on this device, in all its journeys. */
export function useUnsentWork(): UnsentWork {
  const journeys = useSessionJourneys();
  const [work, setWork] = useState(() => unsentEverywhere(journeys));
  useEffect(() => {
    const count = (): void => setWork(unsentEverywhere(journeys));
    const stops = journeys
      ?.held()
      .flatMap((connection) => [
        connection.state.subscribe(count),
        devicePhotos(journeys.session, connection).queue.state.subscribe(count),
        connection.start(),
      ]);
    count();
    return () => stops?.forEach((stop) => stop());
  }, [journeys]);
  return work;
}
