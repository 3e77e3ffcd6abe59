import { FirstTables1799215200000 } from './1799215200000-first-tables.ts';
import { Photos1799218800000 } from './1799218800000-photos.ts';
import { Community1799222400000 } from './1799222400000-community.ts';
import { Editorial1799226000000 } from './1799226000000-editorial.ts';
import { Push1799229700000 } from './1799229700000-push.ts';
import { AccountsAndMail1799233200000 } from './1799233200000-accounts-and-mail.ts';
import { ManyServers1799236900000 } from './1799236900000-many-servers.ts';
import { CalendarFeeds1799327924000 } from './1799327924000-calendar-feeds.ts';
import { Together1799328066000 } from './1799328066000-together.ts';
import { Languages1799329300000 } from './1799329300000-languages.ts';
import { PostsByCopy1799330438000 } from './1799330438000-posts-by-copy.ts';
import { OldNotifications1799331172000 } from './1799331172000-old-notifications.ts';
import { EditorsLists1799339692000 } from './1799339692000-editors-lists.ts';
import { NotificationKinds1799400100000 } from './1799400100000-notification-kinds.ts';
import { LastingDecisions1799400200000 } from './1799400200000-lasting-decisions.ts';
import { GatheredPushes1799400300000 } from './1799400300000-gathered-pushes.ts';
import { CleanNames1799400400000 } from './1799400400000-clean-names.ts';
import { WhoMayJoin1799400900000 } from './1799400900000-who-may-join.ts';
import { ServerStatus1799401500000 } from './1799401500000-server-status.ts';
import { TextInQuota1799402000000 } from './1799402000000-text-in-quota.ts';
import { JourneyTotals1799403500000 } from './1799403500000-journey-totals.ts';

export const migrations = [
  FirstTables1799215200000,
  Photos1799218800000,
  Community1799222400000,
  Editorial1799226000000,
  Push1799229700000,
  AccountsAndMail1799233200000,
  ManyServers1799236900000,
  CalendarFeeds1799327924000,
  Together1799328066000,
  Languages1799329300000,
  PostsByCopy1799330438000,
  OldNotifications1799331172000,
  EditorsLists1799339692000,
  NotificationKinds1799400100000,
  LastingDecisions1799400200000,
  GatheredPushes1799400300000,
  CleanNames1799400400000,
  WhoMayJoin1799400900000,
  ServerStatus1799401500000,
  TextInQuota1799402000000,
  JourneyTotals1799403500000,
];
