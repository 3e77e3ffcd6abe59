import { router } from 'expo-router';
import { rememberTarget } from '@/data/link-target';
import { currentSession } from '@/data/session';

/** Someone who is still signing in is left to finish, and arrives there afterwards. */
export function followPush(path: string): void {
  if (currentSession()?.user.journeyId) router.push(path);
  else rememberTarget(path, Date.now());
}
