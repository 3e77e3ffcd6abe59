import type { ReactElement } from 'react';
import { OnboardingScreen } from '@/features/onboarding';
import { Guard } from '@/features/shell';

export default function OnboardingRoute(): ReactElement {
  return (
    <Guard admits="newcomer">
      <OnboardingScreen />
    </Guard>
  );
}
