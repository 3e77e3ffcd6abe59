import type { ReactElement } from 'react';
import { MemberFrame } from '@/features/navigation';
import { Guard, JourneyGate, PushGate, ScreenStack } from '@/features/shell';

// A screen opened by a link has the tabs behind it to go back to.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactElement {
  return (
    <Guard admits="member">
      <PushGate>
        <JourneyGate>
          <MemberFrame>
            <ScreenStack />
          </MemberFrame>
        </JourneyGate>
      </PushGate>
    </Guard>
  );
}
