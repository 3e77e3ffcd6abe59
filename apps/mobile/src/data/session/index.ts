export { publicApi, sessionApi } from './clients';
export {
  currentSession,
  useAccountDeleted,
  useExpiredEmail,
  useSession,
  useUser,
  type Session,
} from './session-state';
export { codeAddress, linkAddress, requestSignInMail, signIn, stopAwaitingCode } from './sign-in';
export { signOut } from './sign-out';
export { catchUpWithServer, useSessionUpkeep } from './upkeep';
export { refreshUser, beginJourney, changeUser } from './user';
