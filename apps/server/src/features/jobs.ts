import type { Context } from '../context.ts';
import type { Job } from '../db/job-queue.ts';
import { MINUTE } from '../durations.ts';
import { purgeRateLimits } from '../http/rate-limit.ts';
import { MAIL_POLLING } from '../services/mail/outbox-mailer.ts';
import { purgeMails } from '../services/mail/outbox.ts';
import { purgeAddressChanges } from './accounts/address-change/index.ts';
import { purgeDeletedAccounts } from './accounts/deletion/index.ts';
import { purgeSessions } from './accounts/sessions/index.ts';
import { closeReportsOfDeleted, purgeSuspendedAddresses } from './community/moderation/index.ts';
import { eraseLongDeleted, type JourneyStore } from './journeys/index.ts';
import { announceNews } from './library/index.ts';
import { purgeNotifications } from './notifications/index.ts';
import { cleanUpPhotos } from './photos/index.ts';
import { purgeRecentInteractions, pushJobs } from './push/index.ts';
import { prepareAgendas, sendDueReminders } from './reminders/index.ts';
import { cancelSignIn, purgeSignIns } from './sign-in/index.ts';
import { purgeInvitations } from './together/index.ts';
import { purgeTombstones, saveDeletions } from './tombstones/index.ts';
import { sendWeeklyMails } from './weekly-mail/index.ts';

export function allJobs(context: Context, journeyStore: JourneyStore): Job[] {
  const { db, clock } = context;
  return [
    {
      name: 'purge-expired',
      cron: '17 * * * *',
      erasesByAge: true,
      async run() {
        for (const purge of [
          purgeSignIns,
          purgeSessions,
          purgeTombstones,
          purgeAddressChanges,
          purgeInvitations,
          purgeNotifications,
          purgeRecentInteractions,
          purgeSuspendedAddresses,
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
      erasesByAge: true,
      run: () => eraseLongDeleted(context),
    },
    {
      name: 'send-reminders',
      cron: '* * * * *',
      pollingSeconds: 3,
      run: () => sendDueReminders(context, clock()),
    },
    { name: 'prepare-agendas', cron: '20,50 * * * *', run: () => prepareAgendas(context) },
    ...pushJobs(context),
    { name: 'purge-accounts', cron: '* * * * *', run: () => purgeDeletedAccounts(context) },
    { name: 'save-deletions', every: MINUTE, run: () => saveDeletions(context) },
    {
      name: 'weekly-mail',
      cron: '*/15 * * * *',
      run: () => sendWeeklyMails(context, journeyStore),
    },
    {
      name: 'send-mail',
      every: MAIL_POLLING,
      run: (signal) => context.mailer.drain(db, cancelSignIn, signal),
    },
    { name: 'announce-news', cron: '* * * * *', run: () => announceNews(context) },
    {
      name: 'clean-up-photos',
      cron: '47 * * * *',
      erasesByAge: true,
      run: () => cleanUpPhotos(context),
    },
  ];
}
