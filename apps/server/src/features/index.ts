import type { Context } from '../context.ts';
import type { Job } from '../db/job-queue.ts';
import type { Authenticate, Handlers } from '../http/handlers.ts';
import type { Upgrades } from '../http/listen.ts';
import { addressChangeRoutes } from './accounts/address-change/index.ts';
import { accountDeletionRoutes } from './accounts/deletion/index.ts';
import { exportRoutes } from './accounts/export/index.ts';
import { accountRoutes } from './accounts/index.ts';
import { resumeSession, sessionRoutes } from './accounts/sessions/index.ts';
import { apiReferenceRoutes } from './api-reference/index.ts';
import { calendarRoutes } from './calendar/index.ts';
import { commentRoutes } from './community/comments/index.ts';
import { encouragementRoutes } from './community/encouragements/index.ts';
import { feedRoutes } from './community/feed/index.ts';
import { followRoutes } from './community/follows/index.ts';
import {
  createWordScreen,
  moderationRoutes,
  resumeSuspension,
} from './community/moderation/index.ts';
import { postRoutes } from './community/posts/index.ts';
import { profileRoutes } from './community/profiles/index.ts';
import { allJobs } from './jobs.ts';
import { journeyRoutes, JourneyStore } from './journeys/index.ts';
import { contentRoutes } from './library/index.ts';
import { linkRoutes } from './links/index.ts';
import { liveUpgrades } from './live/index.ts';
import { inboxRoutes } from './notifications/inbox/index.ts';
import { pageRoutes } from './pages/index.ts';
import { photoRoutes } from './photos/index.ts';
import { pushRoutes } from './push/index.ts';
import { quoteRoutes } from './quotes/index.ts';
import { signInRoutes } from './sign-in/index.ts';
import { statusRoutes } from './status/index.ts';
import { togetherRoutes } from './together/index.ts';
import { weeklyMailRoutes } from './weekly-mail/index.ts';

export interface Features {
  handlers: Handlers;
  authenticate: Authenticate;
  upgrades: Upgrades;
  jobs: Job[];
}

export function createFeatures(context: Context, stopping?: AbortSignal): Features {
  const { db } = context;
  const journeyStore = new JourneyStore(db);
  const wordScreen = createWordScreen(context);
  const authenticate: Authenticate = (token, now) => resumeSession(db, token, now);
  return {
    handlers: {
      ...statusRoutes(context, stopping),
      ...signInRoutes(context),
      ...sessionRoutes(context),
      ...accountRoutes(context, resumeSuspension),
      ...accountDeletionRoutes(context),
      ...addressChangeRoutes(context),
      ...exportRoutes(context, journeyStore),
      ...weeklyMailRoutes(context),
      ...pageRoutes(context),
      ...linkRoutes(context),
      ...apiReferenceRoutes(),
      ...journeyRoutes(context, journeyStore),
      ...calendarRoutes(context, journeyStore),
      ...togetherRoutes(context),
      ...photoRoutes(context),
      ...feedRoutes(context),
      ...postRoutes(context, wordScreen.screenText),
      ...encouragementRoutes(context),
      ...commentRoutes(context, wordScreen.screenText),
      ...followRoutes(context),
      ...profileRoutes(context),
      ...inboxRoutes(context),
      ...pushRoutes(context),
      ...contentRoutes(context),
      ...quoteRoutes(context),
      ...moderationRoutes(context, wordScreen),
    },
    authenticate,
    upgrades: liveUpgrades(context, authenticate),
    jobs: allJobs(context, journeyStore),
  };
}
