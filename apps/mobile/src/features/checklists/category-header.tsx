import { useLingui } from '@lingui/react/macro';
import { awaitsKomonoAnswers, findCategory, type Category, type CategoryKind } from '@tidy/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useJourneyPart } from '@/data/journeys';
import { useToday } from '@/data/today';
import {
  categoryName,
  CategoryRing,
  categoryStatusLabel,
  duePhrase,
  JourneySwitch,
  LockedNotice,
  OverdueNotice,
  FailedChanges,
  usePaused,
} from '@/features/journeys';
import { KomonoOffer } from '@/features/komono';
import { Column, Header, lazyPart, space, Text, useIsWide } from '@/ui';

const AlbumRow = lazyPart(
  () => import('@/features/farewells'),
  (farewell) => farewell.AlbumRow,
);

function useCategoryPart<Part>(kind: CategoryKind, select: (category: Category) => Part) {
  return useJourneyPart((journey) => {
    const category = findCategory(journey, kind);
    return category && select(category);
  }, shallow);
}

/** A tick changes only the count and the ring, so those two follow the journey by themselves. */
export function CategoryHeader({ kind }: { kind: CategoryKind }): ReactElement | undefined {
  const today = useToday();
  const paused = usePaused(today);
  const wide = useIsWide();
  const category = useCategoryPart(kind, ({ status, dueDate, completedAt, subCategories }) => ({
    status,
    dueDate,
    completedAt,
    aboveCard: subCategories.length === 1,
  }));
  const asking = useJourneyPart((journey) => kind === 'komono' && awaitsKomonoAnswers(journey));
  if (!category) return undefined;
  const { status, dueDate, aboveCard } = category;
  return (
    <Column style={[styles.header, aboveCard && styles.aboveCard]}>
      <Header
        title={categoryName(kind)}
        below={
          status === 'completed' ? (
            <Text variant="small" color="soft">
              {categoryStatusLabel(category, today)}
            </Text>
          ) : (
            <Count kind={kind} due={duePhrase(dueDate, today, paused)} />
          )
        }
        trailing={<Progress kind={kind} />}
      />
      {!wide && <JourneySwitch />}
      {status === 'locked' && <LockedNotice />}
      {asking && <KomonoOffer />}
      <FailedChanges />
      <OverdueNotice only={kind} brief={asking} />
      {kind === 'sentimental' && status !== 'locked' && <AlbumRow />}
    </Column>
  );
}

function Count({ kind, due }: { kind: CategoryKind; due: string }) {
  const { t } = useLingui();
  const counts = useCategoryPart(kind, ({ doneCount, itemCount }) => ({ doneCount, itemCount }));
  if (!counts) return null;
  const { doneCount, itemCount } = counts;
  return <Text variant="small" color="soft">{t`${doneCount} of ${itemCount} · ${due}`}</Text>;
}

function Progress({ kind }: { kind: CategoryKind }) {
  const category = useCategoryPart(kind, ({ percent, status }) => ({ kind, percent, status }));
  return category && <CategoryRing category={category} />;
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  aboveCard: { paddingBottom: space.lg },
});
