import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { openCategory, OverdueNotice, Setbacks, SyncPill } from '@/features/journey';
import { Screen, useIsWide } from '@/ui';
import { CategoryList } from './category-list';

export function ChecklistsScreen(): ReactElement {
  const { t } = useLingui();
  const journey = useJourney();

  // The list is already in the pane beside this one, so go to where the work is.
  if (useIsWide()) {
    const current = journey.categories.find(({ status }) => status === 'active');
    return <Redirect href={`/checklists/${current?.kind ?? 'clothing'}`} />;
  }
  return (
    <Screen title={t`Checklists`}>
      <CategoryList journey={journey} onOpen={openCategory} />
      <SyncPill />
      <Setbacks />
      <OverdueNotice journey={journey} />
    </Screen>
  );
}
