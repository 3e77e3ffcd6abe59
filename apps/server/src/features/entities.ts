import type { EntitySchema } from 'typeorm';
import { ClockMarks } from '../db/clock-jumps.ts';
import { FailingChecks } from '../db/failing-checks.ts';
import { Troubles } from '../db/troubles.ts';
import { RateLimits } from '../http/rate-limit.ts';
import { SharedSecrets } from '../keys/keys.ts';
import { MailOutbox } from '../services/mail/outbox.ts';
import { AddressChanges } from './accounts/address-change/index.ts';
import { Users } from './accounts/index.ts';
import { Sessions } from './accounts/sessions/index.ts';
import { CalendarFeeds } from './calendar/index.ts';
import { Comments } from './community/comments/index.ts';
import { Encouragements } from './community/encouragements/index.ts';
import { Follows } from './community/follows/index.ts';
import {
  ListedWords,
  ModerationLog,
  Reports,
  SuspendedAddresses,
} from './community/moderation/index.ts';
import { Posts } from './community/posts/index.ts';
import { Goals } from './community/profiles/index.ts';
import { Timelines } from './community/timelines/index.ts';
import { Guests, JourneyRecords, Journeys, SyncEpoch } from './journeys/index.ts';
import { Content, Seeds } from './library/index.ts';
import { Notifications } from './notifications/index.ts';
import { Photos } from './photos/index.ts';
import { DeviceTokens, Pushes, RecentInteractions, WebPushKeys } from './push/index.ts';
import { Quotes } from './quotes/index.ts';
import { SignIns } from './sign-in/index.ts';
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
