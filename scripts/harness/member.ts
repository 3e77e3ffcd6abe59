import { randomUUID } from 'node:crypto';
import { createClient, sendImage, type Api, type RouteRequest } from '@tidy/api';
import {
  findCategory,
  type Category,
  type CategoryKind,
  type Edit,
  type GuestRole,
  type Journey,
} from '@tidy/domain';
import type { RunningServer } from './running-server.ts';

/** Someone who has signed in and been through onboarding, as the API sees them. */
export interface Member {
  readonly id: string;
  readonly email: string;
  readonly token: string;
  readonly journeyId: string;
  readonly api: Api;
  readonly journey: () => Promise<Journey>;
  readonly category: (kind: CategoryKind) => Promise<Category>;
  /** Makes edits as another device of theirs would. */
  readonly edit: (edits: readonly Edit[]) => Promise<void>;
}

export interface Newcomer {
  readonly email?: string;
  readonly displayName?: string;
  readonly startDate?: string;
  readonly timeZone?: string;
}

const CHANGES_PER_REQUEST = 500;

export const newAddress = (): string => `${randomUUID().slice(0, 8)}@example.com`;

export async function createMember(server: RunningServer, who: Newcomer = {}): Promise<Member> {
  const { email = newAddress(), displayName = 'Ada', timeZone = 'UTC', ...plan } = who;
  const signedOut = createClient({ baseUrl: server.url });
  await signedOut('POST /api/sign-in', { body: { email } });
  const { code } = await server.readMail(email);
  const { token, user } = await signedOut('POST /api/sessions', { body: { email, code } });

  const api = createClient({ baseUrl: server.url, token: () => token });
  const { journeyId } = await api('POST /api/onboarding', {
    body: { displayName, timeZone, ...plan },
  });
  const params = { id: journeyId };
  const journey = (): Promise<Journey> => api('GET /api/journeys/:id', { params });

  async function category(kind: CategoryKind): Promise<Category> {
    const found = findCategory(await journey(), kind);
    if (!found) throw new Error(`The journey lacks ${kind}.`);
    return found;
  }

  async function edit(edits: readonly Edit[]): Promise<void> {
    for (let from = 0; from < edits.length; from += CHANGES_PER_REQUEST) {
      const at = Date.now();
      const changes = edits
        .slice(from, from + CHANGES_PER_REQUEST)
        .map((each) => ({ ...each, at }));
      const body = { cursor: null, changes };
      const { refused } = await api('POST /api/journeys/:id/sync', { params, body });
      if (refused[0]) throw new Error(refused[0].message);
    }
  }

  return { id: user.id, email, token, journeyId, api, journey, category, edit };
}

export async function addGuest(owner: Member, guest: Member, role: GuestRole): Promise<void> {
  const params = { id: owner.journeyId };
  const { url } = await owner.api('POST /api/journeys/:id/invitations', { params, body: { role } });
  const token = url.replace(/.*#token=/, '');
  await guest.api('POST /api/invitations/acceptance', { body: { token } });
}

/** Sends a picture in the two steps that the app takes. */
export async function upload(
  { api }: Pick<Member, 'api'>,
  body: RouteRequest<'POST /api/uploads'>['body'],
  image: Uint8Array,
): Promise<void> {
  await sendImage((await api('POST /api/uploads', { body })).url, new Uint8Array(image));
}
