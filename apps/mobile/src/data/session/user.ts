import type { RouteRequest, User } from '@tidy/api';
import { deviceTimeZone } from '@/platform/time-zone';
import { accountStore } from '../account-store';
import { sessionApi } from './clients';
import { currentSession, reloadSession, saveSession, type Session } from './session-state';

const REPORTED_ZONE = 'reported-time-zone';

export function forgetReportedTimeZone(userId: string): void {
  accountStore(userId).remove(REPORTED_ZONE);
}

/**
 * Compares with what this device last reported and not with the server's value, so that a tablet
 * left at home does not undo the zone of a phone that is travelling.
 */
export async function reportTimeZone({ token, user }: Session): Promise<void> {
  const store = accountStore(user.id);
  const timeZone = deviceTimeZone();
  if (store.get(REPORTED_ZONE) === timeZone) return;
  await sessionApi(token)('PATCH /api/me', { body: { timeZone } });
  store.set(REPORTED_ZONE, timeZone);
}

export async function refreshUser(session: Session): Promise<void> {
  const user = await sessionApi(session.token)('GET /api/me');
  reloadSession();
  // A slow reply must not undo a sign-out, or a newer answer that overtook it.
  if (currentSession() !== session) return;
  if (JSON.stringify(user) !== JSON.stringify(session.user)) saveSession({ ...session, user });
}

type OnboardingAnswers = Omit<RouteRequest<'POST /api/onboarding'>['body'], 'timeZone'>;

export async function beginJourney(answers: OnboardingAnswers): Promise<void> {
  const token = currentSession()?.token;
  if (!token) return;
  const api = sessionApi(token);
  await api('POST /api/onboarding', { body: { ...answers, timeZone: deviceTimeZone() } });
  const user = await api('GET /api/me');
  if (currentSession()?.token === token) saveSession({ token, user });
}

export async function changeUser(body: RouteRequest<'PATCH /api/me'>['body']): Promise<User> {
  const token = currentSession()?.token;
  if (!token) throw new Error('changeUser needs a signed-in user.');
  const user = await sessionApi(token)('PATCH /api/me', { body });
  if (currentSession()?.token === token) saveSession({ token, user });
  return user;
}
