import { router } from 'expo-router';
import { currentSession } from '@/data/session';
import { rememberTarget } from './link-target';

/** Someone who is still signing in is left to finish, and arrives there afterwards. */
export function followPush(path: string): void {
  if (currentSession()?.user.journeyId) router.push(path);
  else rememberTarget(path, Date.now());
}
