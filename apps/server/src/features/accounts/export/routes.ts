import { ApiError } from '@tidy/api';
import { dayInZone } from '@tidy/domain';
import type { Context } from '../../../context.ts';
import { HOUR } from '../../../durations.ts';
import type { Handlers } from '../../../http/handlers.ts';
import { rateLimit } from '../../../http/rate-limit.ts';
import { signUrl } from '../../../http/signed-urls.ts';
import type { JourneyStore } from '../../journeys/index.ts';
import { getAccount, presentAccount } from '../index.ts';
import { Sessions } from '../sessions/index.ts';
import { zipOf } from './zip.ts';

const EXPORTS = { per: HOUR, cause: 'You have downloaded your data several times.' };

export function exportRoutes(
  context: Context,
  journeyStore: JourneyStore,
): Handlers<'POST /api/me/export' | 'GET /api/export'> {
  const { db, log, urlSigningKey } = context;
  // The limit on asking for a URL is lower than that on downloading, since the app can explain a
  // refusal and a browser's download cannot.
  const limitUrls = rateLimit(db, { ...EXPORTS, name: 'export-urls', count: 5 });
  const limitDownloads = rateLimit(db, { ...EXPORTS, name: 'exports', count: 15 });
  return {
    async 'POST /api/me/export'(request) {
      await limitUrls(request.caller.userId);
      // The URL names the session, so signing out or deleting the account ends it.
      return { url: signUrl(urlSigningKey, 'GET /api/export', request.caller.sessionId, request) };
    },

    async 'GET /api/export'(request) {
      const { grant, now } = request;
      const session = await db.manager.findOneBy(Sessions, { id: grant.key });
      if (!session) throw new ApiError('bad_signature', 'That URL ended with its session.');
      await limitDownloads(session.userId);
      const account = await getAccount(db, { id: session.userId });
      const { avatarUrl: _, ...profile } = presentAccount(account, context, request);
      // Loaded now, with its libraries, since most servers seldom export.
      const { exportedFiles } = await import('./contents.ts');
      const content = await zipOf(exportedFiles(context, journeyStore, profile), new Date(now));
      content.on('error', (err) => log.warn({ err }, 'An export was cut off'));
      return { content, saveAs: `home-tidying-${dayInZone(new Date(now), account.timeZone)}.zip` };
    },
  };
}
