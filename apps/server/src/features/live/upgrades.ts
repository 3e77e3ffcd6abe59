import { LIVE_PATH } from '@tidy/api/live';
import type { Context } from '../../context.ts';
import type { Authenticate } from '../../http/handlers.ts';
import type { Upgrades } from '../../http/listen.ts';

/** The WebSocket that tells devices when to sync. Its library loads with the first of them. */
export function liveUpgrades(context: Context, authenticate: Authenticate): Upgrades {
  let sockets: Promise<Omit<Upgrades, 'wants'>> | undefined;
  return {
    wants: ({ url }) => url === LIVE_PATH && context.settings.role !== 'work',
    accept(request, socket, head) {
      sockets ??= import('./sockets.ts').then(({ serveSockets }) =>
        serveSockets(context, authenticate),
      );
      void sockets.then((served) => served.accept(request, socket, head));
    },
    close: async () => (await sockets)?.close(),
  };
}
