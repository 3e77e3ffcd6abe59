import { type } from 'arktype';
import { MAX_LISTED_WORDS, REPORT_REASONS, REPORT_TARGETS, textRules } from '@tidy/domain';
import { id, text } from '@tidy/domain/schemas';
import { nextCursor, pageQuery } from './paging.ts';
import { idParams, type RouteTable } from './route.ts';

const targetType = type.enumerated(...REPORT_TARGETS);
const reason = type.enumerated(...REPORT_REASONS);
const action = type("'hide' | 'restore' | 'dismiss' | 'suspend' | 'reinstate'");

/** A post, comment or profile, with the latest of its open reports. */
const moderationCase = type({
  targetType,
  targetId: 'string',
  state: "'visible' | 'held' | 'hidden'",
  author: { id: 'string', displayName: 'string', suspended: 'boolean' },
  text: 'string',
  photos: type({ url: 'string', thumbnailUrl: 'string' }).array(),
  listedWords: 'string[]',
  reportCount: 'number.integer',
  reports: type({ id: 'string', reason, note: 'string', reporterName: 'string' }).array(),
  since: 'string',
});

/** Whatever has since been deleted is null. */
const logEntry = type({
  id: 'string',
  action: action.or("'approve' | 'add_word' | 'remove_word'"),
  editorEmail: 'string | null',
  targetType: targetType.or('null'),
  memberName: 'string | null',
  excerpt: 'string | null',
  createdAt: 'string',
});

export const moderationRoutes = {
  'POST /api/reports': {
    summary: "Report someone else's post, comment or profile to the editors. Safe to repeat",
    access: 'member',
    body: type({
      '+': 'reject',
      id,
      targetType,
      targetId: id,
      reason,
      'note?': text(textRules.reportNote),
    }),
  },
  'GET /api/editor/cases': {
    summary:
      'List what is reported or held, oldest first, or else what is hidden or who is suspended',
    access: 'editor',
    query: pageQuery.merge({ 'view?': "'waiting' | 'hidden' | 'suspended'" }),
    reply: type({ items: moderationCase.array(), nextCursor, total: 'number.integer' }),
  },
  'POST /api/editor/decisions': {
    summary: 'Act on a target, or on its author to suspend or reinstate. Safe to repeat',
    access: 'editor',
    body: type({ '+': 'reject', action, targetType, targetId: id }),
  },
  'GET /api/editor/log': {
    summary: 'List which editor did what, newest first',
    access: 'editor',
    query: pageQuery,
    reply: type({ items: logEntry.array(), nextCursor }),
  },
  'GET /api/editor/words': {
    summary: 'List the words that hold a post or comment for review',
    access: 'editor',
    reply: type({ words: type({ id: 'string', word: 'string' }).array() }),
  },
  'POST /api/editor/words': {
    summary: 'List those of these words or phrases that are not listed yet',
    access: 'editor',
    body: type({
      '+': 'reject',
      words: text(textRules.listedWord).array().atMostLength(MAX_LISTED_WORDS),
    }),
  },
  'DELETE /api/editor/words/:id': {
    summary: 'Take a word off the list',
    access: 'editor',
    params: idParams,
  },
} satisfies RouteTable;
