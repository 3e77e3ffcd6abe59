import { useLocalSearchParams } from 'expo-router';

/** A mailed or shared link's secrets travel in the fragment, which browsers send to no server. */
function useFragmentPart(name: string): string {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  return new URLSearchParams(fragment).get(name) ?? '';
}

export const useLinkToken = (): string => useFragmentPart('token');

/** Where a sign-in link leads afterwards. */
export const useLinkTarget = (): string => useFragmentPart('to');
