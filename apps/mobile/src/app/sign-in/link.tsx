import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkScreen } from '@/features/sign-in';

export default function LinkRoute(): ReactElement {
  // The token travels in the fragment, which browsers send to no server.
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  const linkToken = new URLSearchParams(fragment).get('token') ?? '';
  return <LinkScreen key={linkToken} linkToken={linkToken} />;
}
