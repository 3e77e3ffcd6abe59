import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { takeOut, type Added } from '@tidy/domain/import';
import { useMemo, type ReactElement } from 'react';
import { useJourney } from '@/data/journeys';
import { useQueuedPhotos } from '@/data/photos';
import { subCategoryName, useChange } from '@/features/journeys';
import { Button, Notice } from '@/ui';

/** Offers to undo the last import. A toast would be gone before a long list has been checked. */
export function LastImport({ added }: { added: Added }): ReactElement | null {
  const { t } = useLingui();
  const change = useChange();
  const journey = useJourney();
  const unsentPhotos = useQueuedPhotos();
  const { edits, keptCount } = useMemo(() => {
    const spared = unsentPhotos.flatMap(({ itemId }) => itemId ?? []);
    return takeOut(journey, added, { subCategoryName, spared });
  }, [journey, added, unsentPhotos]);
  const count = edits.filter(({ type }) => type === 'item').length;
  if (count === 0) return null;
  const addedCount = count + keptCount;
  const removed = plural(count, { one: '# item taken out', other: '# items taken out' });
  const kept = plural(keptCount, {
    one: '# has been worked on since, and will stay.',
    other: '# have been worked on since, and will stay.',
  });
  return (
    <Notice
      icon="rotate-ccw"
      body={keptCount > 0 ? kept : undefined}
      title={plural(addedCount, {
        one: 'Your last import added # item',
        other: 'Your last import added # items',
      })}
    >
      <Button
        variant="secondary"
        label={t`Undo that import`}
        onPress={() => void change(edits, removed)}
      />
    </Notice>
  );
}
