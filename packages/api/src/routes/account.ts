import { type } from 'arktype';
import { textRules } from '@tidy/domain';
import { day, id, language, text, timeZone } from '@tidy/domain/schemas';
import { startingPlan } from './journeys.ts';
import type { RouteTable } from './route.ts';

/** The signed-in user. Name, start date and journey are null until onboarding. */
export const user = type({
  id: 'string',
  email: 'string',
  displayName: 'string | null',
  bio: 'string | null',
  avatarPhotoId: 'string | null',
  avatarUrl: 'string | null',
  idealLifeGoal: 'string | null',
  goalsPrivate: 'boolean',
  startDate: 'string | null',
  journeyId: 'string | null',
  timeZone: 'string',
  reminderHour: 'number.integer',
  notifyPrefs: { reminders: 'boolean', social: 'boolean', news: 'boolean', weeklyMail: 'boolean' },
  role: type("'user' | 'editor'").configure({ default: 'user' }),
  rulesAccepted: 'boolean',
  suspended: 'boolean',
  createdAt: 'string',
});

const displayName = text(textRules.displayName);
const idealLifeGoal = text(textRules.idealLifeGoal);

export const accountRoutes = {
  'POST /api/onboarding': {
    summary:
      'Name the user and begin their journey, which if `dormant` reminds only after its first change. Repeating it changes nothing',
    access: 'member',
    body: type({
      '+': 'reject',
      displayName,
      timeZone,
      ...startingPlan,
      'idealLifeGoal?': idealLifeGoal,
      'goalsPrivate?': 'boolean',
      'dormant?': 'boolean',
    }),
    reply: type({ journeyId: 'string' }),
  },
  'GET /api/me': { summary: 'Get the signed-in user', access: 'member', reply: user },
  'PATCH /api/me': {
    summary: 'Change the signed-in user',
    access: 'member',
    body: type({
      '+': 'reject',
      'displayName?': displayName,
      'bio?': text(textRules.bio).or('null'),
      'avatarPhotoId?': id.or('null'),
      'idealLifeGoal?': idealLifeGoal.or('null'),
      'goalsPrivate?': 'boolean',
      'startDate?': day,
      'timeZone?': timeZone,
      'language?': language,
      'reminderHour?': '0 <= number.integer <= 23',
      'notifyPrefs?': {
        '+': 'reject',
        'reminders?': 'boolean',
        'social?': 'boolean',
        'news?': 'boolean',
        'weeklyMail?': 'boolean',
      },
      'rulesAccepted?': 'true',
    }),
    reply: user,
  },
} satisfies RouteTable;
