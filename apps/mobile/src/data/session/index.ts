export { publicApi, sessionApi } from './clients';
export {
  currentSession,
  useAccountDeleted,
  useKeptUsers,
  useSession,
  useUser,
  type Session,
} from './session-state';
export { awaitedCode, beginSignIn, requestSignInMail, stopAwaitingCode } from './sign-in-mail';
export { signOut } from './sign-out';
export { catchUpWithServer, useSessionUpkeep } from './upkeep';
export { refreshUser, beginJourney, changeUser } from './user';
export { wipeAccount } from './wipe-account';
