import { type } from 'arktype';
import { MAX_LISTED_WORDS, REPORT_REASONS, REPORT_TARGETS, textRules } from '@tidy/domain';
import { email, id, text } from '@tidy/domain/schemas';
import { nextCursor, pageQuery } from './paging.ts';
import { idParams, type RouteTable } from './route.ts';

const targetType = type.enumerated(...REPORT_TARGETS);
const reason = type.enumerated(...REPORT_REASONS);
const action = type("'hide' | 'restore' | 'dismiss' | 'suspend' | 'reinstate'");

const photos = type({ url: 'string', thumbnailUrl: 'string' }).array();

/** A post, comment or profile, with the latest of its open reports. */
const moderationCase = type({
  targetType,
  targetId: 'string',
  state: "'visible' | 'held' | 'hidden'",
  author: { id: 'string', displayName: 'string', suspended: 'boolean' },
  text: 'string',
  photos,
  /** For a comment, the post that it answers. */
  post: type({ authorName: 'string', text: 'string', photos }).or('null'),
  listedWords: 'string[]',
  reportCount: 'number.integer',
  reports: type({ id: 'string', reason, note: 'string', reporterName: 'string' }).array(),
  since: 'string',
});

/** Whatever has since been deleted is null. */
const logEntry = type({
  id: 'string',
  action: action.or("'approve' | 'suspend_again' | 'lift' | 'add_word' | 'remove_word'"),
  editorEmail: 'string | null',
  targetType: targetType.or('null'),
  memberName: 'string | null',
  excerpt: 'string | null',
  undone: 'boolean',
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
    body: type({ '+': 'reject', 'id?': id, action, targetType, targetId: id }),
  },
  'DELETE /api/editor/decisions/:id': {
    summary: "Take one of the caller's decisions back, and reopen its reports. Safe to repeat",
    access: 'editor',
    params: idParams,
  },
  'POST /api/editor/suspended-addresses/removal': {
    summary: 'Lift the suspension that a deleted account left on its address',
    access: 'editor',
    body: type({ '+': 'reject', email }),
    reply: type({ lifted: 'boolean' }),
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
