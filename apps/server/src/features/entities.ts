import type { EntitySchema } from 'typeorm';
import { ClockMarks } from '../db/clock-jumps.ts';
import { FailingChecks } from '../db/failing-checks.ts';
import { Troubles } from '../db/troubles.ts';
import { RateLimits } from '../http/rate-limit.ts';
import { SharedSecrets } from '../keys.ts';
import { MailOutbox } from '../services/mail/outbox.ts';
import { Users } from './accounts/index.ts';
import { AddressChanges } from './address-change/index.ts';
import { CalendarFeeds } from './calendar/index.ts';
import { Comments } from './comments/index.ts';
import { Content, Seeds } from './content/index.ts';
import { Encouragements } from './encouragements/index.ts';
import { Follows } from './follows/index.ts';
import { Guests, JourneyRecords, Journeys, SyncEpoch } from './journeys/index.ts';
import { ListedWords, ModerationLog, Reports, SuspendedAddresses } from './moderation/index.ts';
import { Notifications } from './notifications/index.ts';
import { Photos } from './photos/index.ts';
import { Posts } from './posts/index.ts';
import { Goals } from './profiles/index.ts';
import { DeviceTokens, Pushes, RecentInteractions, WebPushKeys } from './push/index.ts';
import { Quotes } from './quotes/index.ts';
import { Sessions } from './sessions/index.ts';
import { SignIns } from './sign-in/index.ts';
import { Timelines } from './timelines/index.ts';
import { Invitations } from './together/index.ts';
import { Tombstones } from './tombstones/index.ts';

export const entities: EntitySchema[] = [
  Users,
  Sessions,
  SignIns,
  Tombstones,
  AddressChanges,
  MailOutbox,
  RateLimits,
  SharedSecrets,
  Troubles,
  FailingChecks,
  ClockMarks,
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
  RecentInteractions,
  WebPushKeys,
  Content,
  Seeds,
  Quotes,
  Reports,
  ListedWords,
  ModerationLog,
  SuspendedAddresses,
];
