import { isSignInTarget } from '@tidy/domain';
import { useLocalSearchParams } from 'expo-router';

/** A mailed or shared link's secrets travel in the fragment, which browsers send to no server. */
function useFragmentPart(name: string): string {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  return new URLSearchParams(fragment).get(name) ?? '';
}

export const useLinkToken = (): string => useFragmentPart('token');

/** Where a sign-in link leads afterwards. Anyone can write a link, so only a screen's path counts. */
export function useLinkTarget(): string {
  const target = useFragmentPart('to');
  return isSignInTarget(target) ? target : '/';
}
