import { useState, type ReactElement, type ReactNode } from 'react';
import { pushOffer } from '@/data/push-offer';
import { useUser } from '@/data/session';
import { useAfterFirstScreen } from '@/device/first-screen';
import { lazyPart } from '@/ui';
import { lazyScreen } from './lazy-screen';

const PushOfferScreen = lazyScreen<'PushOfferScreen', { onDone: () => void }>(
  () => import('@/features/push'),
  'PushOfferScreen',
);
const PushUpkeep = lazyPart(
  () => import('@/features/push'),
  (push) => push.PushUpkeep,
);

/** Ends Onboarding with the offer of notifications, and from then on keeps them arriving. */
export function PushGate({ children }: { children: ReactNode }): ReactElement {
  const settled = useAfterFirstScreen();
  const offer = pushOffer(useUser().id);
  const [offering, setOffering] = useState(() => offer.read());

  function moveOn(): void {
    setOffering(null);
    offer.write(null);
  }

  if (offering) return <PushOfferScreen onDone={moveOn} />;
  return (
    <>
      {children}
      {settled && <PushUpkeep />}
    </>
  );
}
