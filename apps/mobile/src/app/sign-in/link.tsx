import type { ReactElement } from 'react';
import { useLinkTarget, useLinkToken } from '@/features/shell';
import { LinkScreen } from '@/lazy-screens';

export default function LinkRoute(): ReactElement {
  const linkToken = useLinkToken();
  return <LinkScreen key={linkToken} linkToken={linkToken} target={useLinkTarget()} />;
}
