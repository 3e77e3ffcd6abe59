import type { User } from '@tidy/api';
import { useFocusEffect } from 'expo-router';
import { catchUpWithServer, useUser } from './session';

/** The user, asked for again whenever the screen comes into view, as another device may have changed it. */
export function useFreshUser(): User {
  useFocusEffect(catchUpWithServer);
  return useUser();
}
