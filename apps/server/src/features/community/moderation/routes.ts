import type { moderationRoutes as table } from '@tidy/api/routes';
import type { Context } from '../../../context.ts';
import { HOUR } from '../../../durations.ts';
import type { Caller, Handlers } from '../../../http/handlers.ts';
import { rateLimit } from '../../../http/rate-limit.ts';
import { reviewLinks } from '../../photos/index.ts';
import { readCases } from './cases.ts';
import { decide } from './decisions.ts';
import { readLog, record, type Act } from './log.ts';
import { fileReport } from './reports.ts';
import { liftSuspension } from './suspended-addresses.ts';
import { undoDecision } from './undo.ts';
import { addWords, removeWord, wordList, type WordScreen } from './word-list.ts';

const REPORTS_PER_USER = {
  name: 'reports',
  count: 60,
  per: HOUR,
  cause: 'You have sent many reports.',
};

function actOf({ caller, now }: { caller: Caller; now: number }): Act {
  return { editorId: caller.userId, createdAt: new Date(now) };
}

export function moderationRoutes(
  { db, urlSigningKey, suspensionKey }: Context,
  wordScreen: WordScreen,
): Handlers<keyof typeof table> {
  const countReport = rateLimit(db, REPORTS_PER_USER);
  return {
    async 'POST /api/reports'({ caller, body, now }) {
      await countReport(caller.userId);
      await db.transaction((tx) => fileReport(tx, caller.userId, body, now));
    },

    'GET /api/editor/cases': (request) =>
      readCases(db, request.query, reviewLinks(urlSigningKey, request)),

    'POST /api/editor/decisions': (request) =>
      db.transaction((tx) => decide(tx, suspensionKey, request.body, actOf(request))),

    'DELETE /api/editor/decisions/:id': ({ caller, params, now }) =>
      db.transaction((tx) => undoDecision(tx, caller.userId, params.id, now)),

    'POST /api/editor/suspended-addresses/removal': (request) =>
      db.transaction(async (tx) => {
        const lifted = await liftSuspension(tx, suspensionKey, request.body.email);
        if (lifted) await record(tx, { ...actOf(request), action: 'lift' });
        return { lifted };
      }),

    'GET /api/editor/log': ({ query }) => readLog(db, query.cursor),

    async 'GET /api/editor/words'() {
      return { words: (await wordList(db)).map(({ id, word }) => ({ id, word })) };
    },

    async 'POST /api/editor/words'(request) {
      await db.transaction((tx) => addWords(tx, request.body.words, actOf(request)));
      wordScreen.forget();
    },

    async 'DELETE /api/editor/words/:id'(request) {
      await db.transaction((tx) => removeWord(tx, request.params.id, actOf(request)));
      wordScreen.forget();
    },
  };
}
