import type { ReactElement } from 'react';
import { Guard, lazyScreen } from '@/features/shell';

const OnboardingScreen = lazyScreen(() => import('@/features/onboarding'), 'OnboardingScreen');

export default function OnboardingRoute(): ReactElement {
  return (
    <Guard admits="newcomer">
      <OnboardingScreen />
    </Guard>
  );
}
