import type { EntitySchema } from 'typeorm';
import type { Context } from '../context.ts';
import type { ScheduledJob } from '../db/job-queue.ts';
import type { Authenticate, Handlers } from '../http/handlers.ts';
import { purgeRateLimits, RateLimits } from '../http/rate-limit.ts';
import { accountRoutes, Users } from './accounts/index.ts';
import {
  eraseLongDeleted,
  JourneyRecords,
  journeyRoutes,
  Journeys,
  Ledgers,
  SyncEpoch,
} from './journeys/index.ts';
import { cleanUpPhotos, photoRoutes, Photos } from './photos/index.ts';
import { purgeSessions, resumeSession, sessionRoutes, Sessions } from './sessions/index.ts';
import { purgeSignIns, signInRoutes, SignIns } from './sign-in/index.ts';
import { statusRoutes } from './status/index.ts';

export const entities: EntitySchema[] = [
  Users,
  Sessions,
  SignIns,
  RateLimits,
  Journeys,
  JourneyRecords,
  SyncEpoch,
  Photos,
];

export interface Features {
  handlers: Handlers;
  authenticate: Authenticate;
  jobs: ScheduledJob[];
}

export function createFeatures(context: Context): Features {
  const { db, clock } = context;
  const ledgers = new Ledgers(db);
  return {
    handlers: {
      ...statusRoutes(context),
      ...signInRoutes(context),
      ...sessionRoutes(context),
      ...accountRoutes(context, ledgers),
      ...journeyRoutes(context, ledgers),
      ...photoRoutes(context, ledgers),
    },
    authenticate: (token, now) => resumeSession(db, token, now),
    jobs: [
      {
        name: 'purge-expired',
        cron: '17 * * * *',
        async run() {
          for (const purge of [purgeSignIns, purgeSessions, purgeRateLimits]) {
            await purge(db, clock());
          }
        },
      },
      // Hourly, because a server at home may be switched off at any given time of day.
      {
        name: 'erase-deleted',
        cron: '37 * * * *',
        run: () => eraseLongDeleted(db, ledgers, clock()),
      },
      { name: 'clean-up-photos', cron: '47 * * * *', run: () => cleanUpPhotos(context) },
    ],
  };
}
