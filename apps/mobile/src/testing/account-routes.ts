import { ApiError } from '@tidy/api';
import { serverUrl } from '@/platform/runtime/server-url';
import { backend, findMail, sendMail } from './backend';
import { calendarRoutes } from './calendar-routes';

const sessionsOf = (account) =>
  [...backend.sessions].filter(([, owner]) => owner === account).map(([token]) => token);

/** Push tokens, devices, the account's own controls and the operator's pages. */
export const accountRoutes = {
  'PUT /api/device-token': ({ token, body }) => void backend.pushTokens.set(token, body),
  'GET /api/sessions': ({ account, token }) => ({
    items: sessionsOf(account).map((id) => {
      const { createdAt } = account.user;
      return { id, label: 'iPhone', current: id === token, createdAt, lastUsedAt: createdAt };
    }),
  }),
  'DELETE /api/me'({ account }) {
    for (const token of sessionsOf(account)) backend.sessions.delete(token);
    backend.accounts.delete(account.user.email);
    backend.deletedIds.add(account.user.id);
  },
  'GET /api/accounts/:id/state'({ params: { id } }) {
    if (backend.deletedIds.has(id)) return { state: 'deleted' };
    const exists = [...backend.accounts.values()].some(({ user }) => user.id === id);
    return { state: exists ? 'exists' : 'missing' };
  },
  'POST /api/me/address': ({ body }) => void sendMail(body.email),
  'POST /api/me/address/confirmation'({ account, body }) {
    const { email } = findMail({ ...body, email: backend.mails.at(-1).email });
    return (account.user = { ...account.user, email });
  },
  'POST /api/me/export': () => ({ url: `${serverUrl}/api/export?signature=1` }),
  ...calendarRoutes,
  'GET /api/pages/:name'({ params }) {
    const title = { privacy: 'Privacy', rules: 'Community rules' }[params.name];
    if (!title) throw new ApiError('not_found', 'There is no such page.');
    return { title, markdown: 'Your notes are **yours**.' };
  },
};
