import { useLingui } from '@lingui/react/macro';
import type { CategoryKind } from '@tidy/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useJourneyPart, useMay } from '@/data/journeys';
import { categoryName, NoLongerAvailable, SyncPill } from '@/features/journeys';
import { DeletedItemsOffer } from '@/features/photos';
import { IconButton, Screen, TopBar, useIsWide } from '@/ui';
import { Checklist } from './checklist';
import { sameRows } from './checklist-rows';
import { ChecklistSheets, type OpenSheet } from './checklist-sheets';

export function CategoryScreen(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return <CategoryChecklist key={kind} kind={kind} />;
}

export function CategoryChecklist({ kind }: { kind: string }): ReactElement {
  const may = useMay();
  const [open, setOpen] = useState<OpenSheet>();
  // Only its rows are current here. A tick goes straight to its own row and to the header.
  const category = useJourneyPart(
    ({ categories }) => categories.find((each) => each.kind === kind),
    (before, after) => before !== undefined && after !== undefined && sameRows(before, after),
  );
  if (!category) return <NoLongerAvailable />;
  return (
    <Screen
      title={categoryName(category.kind)}
      scrolls={false}
      topBar={
        <CategoryBar
          kind={category.kind}
          onOpen={category.status === 'locked' || !may.arrange ? undefined : setOpen}
        />
      }
    >
      <DeletedItemsOffer pinned />
      <Checklist category={category} onOpen={setOpen} />
      {open && may.arrange && <ChecklistSheets kind={category.kind} open={open} onOpen={setOpen} />}
    </Screen>
  );
}

interface CategoryBarProps {
  kind: CategoryKind;
  onOpen?: (sheet: OpenSheet) => void;
}

function CategoryBar({ kind, onOpen }: CategoryBarProps) {
  const { t } = useLingui();
  const name = categoryName(kind);
  return (
    <TopBar
      onBack={useIsWide() ? undefined : () => router.dismissTo('/checklists')}
      trailing={
        onOpen && (
          <IconButton
            label={t`Options for ${name}`}
            icon="ellipsis"
            onPress={() => onOpen({ of: 'category', sheet: 'menu' })}
          />
        )
      }
    >
      <SyncPill />
    </TopBar>
  );
}
