import type { ReactElement } from 'react';
import { Guard, ScreenStack } from '@/features/shell';

export default function SignedOutLayout(): ReactElement {
  return (
    <Guard admits="signedOut">
      <ScreenStack />
    </Guard>
  );
}
