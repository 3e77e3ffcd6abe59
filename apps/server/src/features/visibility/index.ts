export {
  commentsSeenBy,
  countChange,
  isPresent,
  postsSeenBy,
  seesMember,
  type ModerationState,
  type ScreenText,
} from './rule.ts';
export { requirePresent, requireWriter, STANDING_COLUMNS, type Standing } from './standing.ts';
