// First, since arktype takes its settings only until a schema has been built.
import './jitless.ts';
import { accountControlRoutes } from './account-control.ts';
import { accountRoutes } from './account.ts';
import { calendarRoutes } from './calendar.ts';
import { contentRoutes } from './content.ts';
import { journeyRoutes } from './journeys.ts';
import { memberRoutes } from './members.ts';
import { moderationRoutes } from './moderation.ts';
import { notificationRoutes } from './notifications.ts';
import { photoRoutes } from './photos.ts';
import { postRoutes } from './posts.ts';
import { pushRoutes } from './push.ts';
import { quoteRoutes } from './quotes.ts';
import { serviceRoutes } from './service.ts';
import { signInRoutes } from './sign-in.ts';
import { siteRoutes } from './site.ts';
import { togetherRoutes } from './together.ts';

export { errorReply, needsSession, type Route } from './route.ts';
export { fitUnknownValues } from './unknown-values.ts';
export type { contentRoutes, moderationRoutes, quoteRoutes, togetherRoutes };

/** Every route. The server's guards, the client's types and the OpenAPI text all derive from it. */
export const routes = {
  ...serviceRoutes,
  ...signInRoutes,
  ...accountRoutes,
  ...accountControlRoutes,
  ...siteRoutes,
  ...journeyRoutes,
  ...togetherRoutes,
  ...calendarRoutes,
  ...photoRoutes,
  ...postRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...pushRoutes,
  ...contentRoutes,
  ...quoteRoutes,
  ...moderationRoutes,
};
