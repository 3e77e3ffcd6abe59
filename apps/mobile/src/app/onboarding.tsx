import type { ReactElement } from 'react';
import { Guard } from '@/features/shell';
import { OnboardingScreen } from '@/lazy-screens';

export default function OnboardingRoute(): ReactElement {
  return (
    <Guard admits="newcomer">
      <OnboardingScreen />
    </Guard>
  );
}
