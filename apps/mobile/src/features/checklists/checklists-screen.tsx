import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { openCategory, OverdueNotice, FailedChanges, SyncPill } from '@/features/journeys';
import { Screen, useIsWide } from '@/ui';
import { CategoryList } from './category-list';
import { CategoryChecklist } from './category-screen';
import { currentKind } from './current-category';

export function ChecklistsScreen(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();
  const kind = currentKind(journey);

  // The list is already in the pane beside this one.
  if (useIsWide()) return <CategoryChecklist key={kind} kind={kind} />;
  return (
    <Screen title={t`Checklists`}>
      <CategoryList journey={journey} onOpen={openCategory} />
      <SyncPill explained />
      <FailedChanges />
      <OverdueNotice />
    </Screen>
  );
}
