import { lazyPart } from '@/ui';

// What the Dashboard shows only at times, and so stays out of the web's first load.

export const HeldPhotos = lazyPart(
  () => import('@/features/photos'),
  (photos) => photos.HeldPhotos,
);

export const DeletedItemsOffer = lazyPart(
  () => import('@/features/photos'),
  (photos) => photos.DeletedItemsOffer,
);

export const BagsLine = lazyPart(
  () => import('@/features/bags'),
  (bags) => bags.BagsLine,
);

export const PauseNotice = lazyPart(
  () => import('@/features/plan'),
  (plan) => plan.PauseNotice,
);

export const KomonoOffer = lazyPart(
  () => import('@/features/komono'),
  (komono) => komono.KomonoOffer,
);

export const CheckUpCard = lazyPart(
  () => import('@/features/check-ups'),
  (checkUps) => checkUps.CheckUpCard,
);

export const LeftNotice = lazyPart(
  () => import('@/features/together'),
  (together) => together.LeftNotice,
);

export const UnreadCounter = lazyPart(
  () => import('./server-parts'),
  (parts) => parts.UnreadCounter,
);

export const Latest = lazyPart(
  () => import('./server-parts'),
  (parts) => parts.Latest,
);

export const EndOfSitting = lazyPart(
  () => import('@/features/sitting'),
  (sitting) => sitting.EndOfSitting,
);
