import { randomUUID } from 'node:crypto';
import { ApiError, type User } from '@tidy/api';
import { localDay } from '@tidy/domain';
import { adoptPlan, planFrom } from '@tidy/domain/planner';
import { memoryServer, type MemoryServer } from '@tidy/sync/testing';

export interface Account {
  user: User;
  /** The real sync protocol, in memory. Null until onboarding. */
  server: MemoryServer | null;
  earlier?: MemoryServer[];
}

interface Mail {
  email: string;
  code: string;
  linkToken: string;
  target?: string;
  spent: boolean;
}

/** What the server behind msw knows. Tests arrange it and look into it. */
const emptyBackend = () => ({
  accounts: new Map<string, Account>(),
  sessions: new Map<string, Account>(),
  deletedIds: new Set<string>(),
  mails: [] as Mail[],
  /** Uploads by photo id, with their bytes once those have come. */
  uploads: new Map(),
  /** By the token of their session. */
  pushTokens: new Map(),
  /** Newest first. */
  posts: [],
  comments: [],
  reports: [],
  flags: {},
  goals: [],
  follows: [],
  notifications: [],
  content: [],
  quotes: [],
  visits: [],
  invitations: [],
  journeyNames: new Map(),
  /** `createdAt`, `endedAt` and `dormant`, by journey. */
  journeyFacts: new Map(),
});

export const backend = emptyBackend();

export function resetBackend(): void {
  Object.assign(backend, emptyBackend());
}

export function accountOf(email: string): Account {
  const user: User = {
    id: randomUUID(),
    email,
    displayName: null,
    bio: null,
    idealLifeGoal: null,
    goalsPrivate: false,
    startDate: null,
    journeyId: null,
    timeZone: 'UTC',
    reminderHour: 9,
    notifyPrefs: { reminders: true, social: true, news: true, weeklyMail: false },
    role: 'user',
    rulesAccepted: false,
    suspended: false,
    avatarPhotoId: null,
    avatarUrl: null,
    createdAt: new Date().toISOString(),
  };
  if (!backend.accounts.has(email)) backend.accounts.set(email, { user, server: null });
  return backend.accounts.get(email);
}

export function onboard(
  account: Account,
  { id = randomUUID(), keep, newId, pace, finishDate, weekdays, dormant, ...answers },
): void {
  backend.journeyFacts.set(id, { createdAt: new Date().toISOString(), dormant });
  account.server ??= memoryServer({
    journeyId: id,
    startDate: answers.startDate,
    keep,
    newId,
    now: () => Date.now(),
  });
  if (pace) {
    const journey = account.server.journey();
    const { plan } = planFrom(journey, { pace, finishDate, weekdays }, localDay(new Date()));
    account.server.edit(adoptPlan(journey, plan));
  }
  account.user = { ...account.user, ...answers, journeyId: account.server.journeyId };
}

/** A member whose journey starts on 1 March 2027. `keep` picks among the default records. */
export function addMember({ email = 'ada@example.com', ...answers } = {}): Account {
  const account = accountOf(email);
  onboard(account, { displayName: 'Ada', startDate: '2027-03-01', ...answers });
  return account;
}

export function sendMail(email: string, target?: string): Mail {
  const code = String(123_456 + backend.mails.length);
  const mail = { email, code, target, linkToken: randomUUID(), spent: false };
  backend.mails.push(mail);
  return mail;
}

export function findMail({ email, code, linkToken }): Mail {
  const mail = backend.mails.find((each) =>
    linkToken ? each.linkToken === linkToken : each.email === email && each.code === code,
  );
  if (mail && !mail.spent) return mail;
  if (linkToken) throw new ApiError('link_expired', 'This link has expired.');
  throw new ApiError(mail ? 'code_expired' : 'wrong_code', 'This code does not work.', 'code');
}

export function openSession(account: Account): { token: string; user: User } {
  const token = randomUUID();
  backend.sessions.set(token, account);
  return { token, user: account.user };
}
