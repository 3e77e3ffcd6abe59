import type { Api, RouteRequest, User } from '@tidy/api';
import { deviceTimeZone } from '@/device/time-zone';
import { wantedLanguage } from '@/i18n';
import { accountStore } from '../storage/account-store';
import { sessionApi } from './clients';
import { listNewJourneys } from './first-shown';
import { currentSession, reloadSession, saveSession, type Session } from './session-state';

const REPORTED_ZONE = 'reported-time-zone';
const REPORTED_LANGUAGE = 'reported-language';

export function forgetReports(userId: string): void {
  for (const key of [REPORTED_ZONE, REPORTED_LANGUAGE]) accountStore(userId).remove(key);
}

/**
 * Compares with what this device last reported and not with the server's values, so that a tablet
 * left at home does not undo the zone of a phone that is travelling.
 */
export async function reportZoneAndLanguage({ token, user }: Session): Promise<void> {
  const store = accountStore(user.id);
  const timeZone = deviceTimeZone();
  const language = wantedLanguage();
  const body = {
    ...(store.get(REPORTED_ZONE) !== timeZone && { timeZone }),
    ...(store.get(REPORTED_LANGUAGE) !== language && { language }),
  };
  if (Object.keys(body).length === 0) return;
  await sessionApi(token)('PATCH /api/me', { body });
  store.set(REPORTED_ZONE, timeZone);
  store.set(REPORTED_LANGUAGE, language);
}

export async function refreshUser(session: Session): Promise<void> {
  const user = await sessionApi(session.token)('GET /api/me');
  reloadSession();
  // A slow reply must not undo a sign-out, or a newer answer that overtook it.
  if (currentSession() !== session) return;
  if (JSON.stringify(user) !== JSON.stringify(session.user)) saveSession({ ...session, user });
}

/** Keeps the user that the server answers with, unless the session has ended meanwhile. */
export async function saveUserFrom(ask: (api: Api) => Promise<User>): Promise<User> {
  const token = currentSession()?.token;
  if (!token) throw new Error('Only a signed-in user can be changed.');
  const user = await ask(sessionApi(token));
  if (currentSession()?.token === token) saveSession({ token, user });
  return user;
}

type OnboardingRequest = Omit<RouteRequest<'POST /api/onboarding'>['body'], 'timeZone'>;

export function beginJourney(answers: OnboardingRequest): Promise<User> {
  return saveUserFrom(async (api) => {
    await api('POST /api/onboarding', { body: { ...answers, timeZone: deviceTimeZone() } });
    const user = await api('GET /api/me');
    // The list is fetched again soon, so a failure here must not fail the onboarding.
    await listNewJourneys(api, user.id).catch(console.warn);
    return user;
  });
}

export function changeUser(body: RouteRequest<'PATCH /api/me'>['body']): Promise<User> {
  return saveUserFrom((api) => api('PATCH /api/me', { body }));
}
