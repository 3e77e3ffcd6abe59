import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import {
  awaitsKomonoAnswers,
  dayOfJourney,
  dueCheckUp,
  isFinished,
  isPaused,
  type Bag,
  type Day,
  type Journey,
} from '@tidy/domain';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useJourney, useJourneyList, useMay } from '@/data/journeys';
import { useDeletedPhotos, useUnsentPhotoCount } from '@/data/photos';
import { useUser } from '@/data/session';
import { useToday } from '@/data/today';
import { useAfterFirstScreen } from '@/device/first-screen';
import { onVisibilityChange } from '@/device/visibility';
import { JourneySwitch, OverdueNotice, FailedChanges, SyncPill } from '@/features/journeys';
import { spokenDay } from '@/formats/days';
import { Header, lazyPart, Screen } from '@/ui';
import { Bell } from './bell';
import { DailyQuote } from './daily-quote';
import { NextStep } from './next-step';
import { ProgressCard, useRingsInTwoRows } from './progress-card';

const HeldPhotos = lazyPart(
  () => import('@/features/photos'),
  (photos) => photos.HeldPhotos,
);
const DeletedItemsOffer = lazyPart(
  () => import('@/features/photos'),
  (photos) => photos.DeletedItemsOffer,
);
const BagsLine = lazyPart(
  () => import('@/features/bags'),
  (bags) => bags.BagsLine,
);
const PauseNotice = lazyPart(
  () => import('@/features/plan'),
  (plan) => plan.PauseNotice,
);
const KomonoOffer = lazyPart(
  () => import('@/features/komono'),
  (komono) => komono.KomonoOffer,
);
const CheckUpCard = lazyPart(
  () => import('@/features/check-ups'),
  (checkUps) => checkUps.CheckUpCard,
);
const LeftNotice = lazyPart(
  () => import('@/features/together'),
  (together) => together.LeftNotice,
);
const UnreadCounter = lazyPart(
  () => import('./server-parts'),
  (parts) => parts.UnreadCounter,
);
const Latest = lazyPart(
  () => import('./server-parts'),
  (parts) => parts.Latest,
);

export function DashboardScreen(): ReactElement {
  // Home stays mounted beneath Settings, and must draw again when the language changes there.
  useLingui();
  const journey = useJourney();
  const today = useToday();
  const hour = useSyncExternalStore(onVisibilityChange, () => new Date().getHours());
  const { displayName, journeyId } = useUser();
  const hasUnsentPhotos = useUnsentPhotoCount() > 0;
  const hasDeletedPhotos = useDeletedPhotos().photos.length > 0;
  const [unread, setUnread] = useState(0);
  const may = useMay();
  const own = journey.id === journeyId;
  const hasLeftOne = useJourneyList(({ lostHosts }) => lostHosts.length > 0);
  const checkUp = may.checkUp ? dueCheckUp(journey, today) : null;
  const paused = isPaused(journey, today);
  const asksKomono = !checkUp && !paused && awaitsKomonoAnswers(journey);
  // Two rows of rings would push the next step off the screen.
  const stepFirst = useRingsInTwoRows();
  const drawn = useAfterFirstScreen();
  return (
    <Screen title={t`Home`}>
      <Header
        above={own ? whereYouAre(journey, today) : undefined}
        title={greeting(displayName ?? '', hour)}
        trailing={<Bell unread={unread} />}
      />
      <JourneySwitch />
      {hasLeftOne && <LeftNotice />}
      <SyncPill explained />
      <FailedChanges />
      {hasUnsentPhotos && <HeldPhotos />}
      {hasDeletedPhotos && <DeletedItemsOffer />}
      {paused && <PauseNotice journey={journey} today={today} />}
      {!stepFirst && <ProgressCard journey={journey} today={today} />}
      <NextStep journey={journey} today={today} />
      {stepFirst && <ProgressCard journey={journey} today={today} />}
      {/* Only one thing asks at a time. Beside a question, what slipped is a single line. */}
      <OverdueNotice brief={checkUp !== null || asksKomono} />
      {asksKomono && <KomonoOffer />}
      {checkUp && <CheckUpCard due={checkUp} today={today} />}
      <DailyQuote today={today} />
      {journey.bags.some((bag) => isInSight(bag, today)) && <BagsLine counts={isInSight} />}
      {drawn && <UnreadCounter onCount={setUnread} />}
      {drawn && <Latest />}
    </Screen>
  );
}

/** The "not sure" box is meant to be forgotten until its day. */
function isInSight(bag: Bag, today: Day): boolean {
  return !bag.goneAt && (bag.destination !== 'notSure' || bag.leaveBy <= today);
}

function whereYouAre(journey: Journey, today: Day): string {
  if (isFinished(journey)) return t`Journey complete`;
  const number = dayOfJourney(journey, today);
  if (number >= 1) return t`Day ${number} of your journey`;
  const day = spokenDay(journey.startDate, today);
  return t`Your journey starts ${day}`;
}

function greeting(name: string, hour: number): string {
  if (hour >= 5 && hour < 12) return t`Good morning, ${name}`;
  return hour >= 12 && hour < 18 ? t`Good afternoon, ${name}` : t`Good evening, ${name}`;
}
