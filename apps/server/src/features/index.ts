import type { EntitySchema } from 'typeorm';
import type { Context } from '../context.ts';
import type { Job } from '../db/job-queue.ts';
import type { Authenticate, Handlers } from '../http/handlers.ts';
import type { Upgrades } from '../http/listen.ts';
import { purgeRateLimits, RateLimits } from '../http/rate-limit.ts';
import { SharedSecrets } from '../keys.ts';
import { MAIL_POLLING } from '../services/mail/outbox-mailer.ts';
import { MailOutbox, purgeMails } from '../services/mail/outbox.ts';
import { accountDeletionRoutes, purgeDeletedAccounts } from './account-deletion/index.ts';
import { accountRoutes, Users } from './accounts/index.ts';
import {
  addressChangeRoutes,
  AddressChanges,
  purgeAddressChanges,
} from './address-change/index.ts';
import { apiReferenceRoutes } from './api-reference/index.ts';
import { CalendarFeeds, calendarRoutes } from './calendar/index.ts';
import { commentRoutes, Comments } from './comments/index.ts';
import { announceNews, Content, contentRoutes, Seeds } from './content/index.ts';
import { encouragementRoutes, Encouragements } from './encouragements/index.ts';
import { exportRoutes } from './export/index.ts';
import { feedRoutes } from './feed/index.ts';
import { followRoutes, Follows } from './follows/index.ts';
import { inboxRoutes } from './inbox/index.ts';
import {
  eraseLongDeleted,
  Guests,
  JourneyRecords,
  journeyRoutes,
  Journeys,
  Ledgers,
  SyncEpoch,
} from './journeys/index.ts';
import { linkRoutes } from './links/index.ts';
import { liveUpgrades } from './live/index.ts';
import {
  closeReportsOfDeleted,
  createWordScreen,
  ListedWords,
  ModerationLog,
  moderationRoutes,
  Reports,
} from './moderation/index.ts';
import { Notifications, purgeNotifications } from './notifications/index.ts';
import { pageRoutes } from './pages/index.ts';
import { cleanUpPhotos, photoRoutes, Photos } from './photos/index.ts';
import { postRoutes, Posts } from './posts/index.ts';
import { Goals, profileRoutes } from './profiles/index.ts';
import { DeviceTokens, Pushes, pushJobs, pushRoutes, WebPushKeys } from './push/index.ts';
import { quoteRoutes, Quotes } from './quotes/index.ts';
import { sendDueReminders } from './reminders/index.ts';
import { purgeSessions, resumeSession, sessionRoutes, Sessions } from './sessions/index.ts';
import { cancelSignIn, purgeSignIns, signInRoutes, SignIns } from './sign-in/index.ts';
import { statusRoutes } from './status/index.ts';
import { Timelines } from './timelines/index.ts';
import { Invitations, purgeInvitations, togetherRoutes } from './together/index.ts';
import { purgeTombstones, Tombstones } from './tombstones/index.ts';
import { sendWeeklyMails, weeklyMailRoutes } from './weekly-mail/index.ts';

export const entities: EntitySchema[] = [
  Users,
  Sessions,
  SignIns,
  Tombstones,
  AddressChanges,
  MailOutbox,
  RateLimits,
  SharedSecrets,
  Journeys,
  JourneyRecords,
  SyncEpoch,
  Guests,
  Invitations,
  CalendarFeeds,
  Photos,
  Goals,
  Follows,
  Posts,
  Timelines,
  Encouragements,
  Comments,
  Notifications,
  DeviceTokens,
  Pushes,
  WebPushKeys,
  Content,
  Seeds,
  Quotes,
  Reports,
  ListedWords,
  ModerationLog,
];

export interface Features {
  handlers: Handlers;
  authenticate: Authenticate;
  upgrades: Upgrades;
  jobs: Job[];
}

export function createFeatures(context: Context, stopping?: AbortSignal): Features {
  const { db, clock } = context;
  const ledgers = new Ledgers(db);
  const wordScreen = createWordScreen(context);
  const authenticate: Authenticate = (token, now) => resumeSession(db, token, now);
  return {
    handlers: {
      ...statusRoutes(context, stopping),
      ...signInRoutes(context),
      ...sessionRoutes(context),
      ...accountRoutes(context, ledgers),
      ...accountDeletionRoutes(context),
      ...addressChangeRoutes(context),
      ...exportRoutes(context, ledgers),
      ...weeklyMailRoutes(context),
      ...pageRoutes(context),
      ...linkRoutes(context),
      ...apiReferenceRoutes(),
      ...journeyRoutes(context, ledgers),
      ...calendarRoutes(context, ledgers),
      ...togetherRoutes(context),
      ...photoRoutes(context, ledgers),
      ...feedRoutes(context),
      ...postRoutes(context, ledgers, wordScreen.screenText),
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
    jobs: [
      {
        name: 'purge-expired',
        cron: '17 * * * *',
        async run() {
          for (const purge of [
            purgeSignIns,
            purgeSessions,
            purgeTombstones,
            purgeAddressChanges,
            purgeInvitations,
            purgeNotifications,
            purgeMails,
            purgeRateLimits,
          ]) {
            await purge(db, clock());
          }
          await closeReportsOfDeleted(db);
        },
      },
      // Hourly, because a server at home may be switched off at any given time of day.
      {
        name: 'erase-deleted',
        cron: '37 * * * *',
        run: () => eraseLongDeleted(db, ledgers, clock()),
      },
      {
        name: 'send-reminders',
        cron: '* * * * *',
        pollingSeconds: 3,
        run: () => sendDueReminders(db, clock()),
      },
      ...pushJobs(context),
      { name: 'purge-accounts', cron: '* * * * *', run: () => purgeDeletedAccounts(context) },
      { name: 'weekly-mail', cron: '*/15 * * * *', run: () => sendWeeklyMails(context, ledgers) },
      {
        name: 'send-mail',
        every: MAIL_POLLING,
        run: (signal) => context.mailer.drain(db, cancelSignIn, signal),
      },
      { name: 'announce-news', cron: '* * * * *', run: () => announceNews(context) },
      { name: 'clean-up-photos', cron: '47 * * * *', run: () => cleanUpPhotos(context) },
    ],
  };
}
