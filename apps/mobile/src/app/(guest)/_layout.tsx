import type { ReactElement } from 'react';
import { Guard, ScreenStack } from '@/features/shell';

export default function GuestLayout(): ReactElement {
  return (
    <Guard admits="guest">
      <ScreenStack />
    </Guard>
  );
}
