export {
  countChange,
  isPresent,
  seesMember,
  seesWriting,
  type ModerationState,
  type ScreenText,
} from './rule.ts';
