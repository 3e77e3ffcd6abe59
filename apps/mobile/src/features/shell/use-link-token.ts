import { useLocalSearchParams } from 'expo-router';

/** A mailed or shared link's token travels in the fragment, which browsers send to no server. */
export function useLinkToken(): string {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  return new URLSearchParams(fragment).get('token') ?? '';
}
