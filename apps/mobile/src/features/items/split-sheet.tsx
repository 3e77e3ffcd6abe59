import { plural, t } from '@lingui/core/macro';
import { MAX_ITEMS, roomForItems, textRules, type PlacedItem } from '@tidy/domain';
import { MAX_PIECES, pieceTitles, splitItem } from '@tidy/domain/split';
import type { ReactElement } from 'react';
import { useJourneyPart } from '@/data/journeys';
import { useEditForm } from '@/features/edit-forms';
import { itemTitle } from '@/features/journeys';
import { textError } from '@/formats/input-errors';
import { newId } from '@/platform/runtime/ids';
import { FormSheet, TextField } from '@/ui';

function splitError(titles: readonly string[], room: number): string | undefined {
  if (titles.length === 0) return t`Name at least one smaller item.`;
  if (titles.length > MAX_PIECES) return t`Add up to ${MAX_PIECES} at a time.`;
  if (titles.length > room) {
    return t`A journey holds up to ${MAX_ITEMS} items. Delete one to make room.`;
  }
  for (const [index, title] of titles.entries()) {
    const [number, problem] = [index + 1, textError(textRules.itemTitle, title)];
    if (problem) return t`Item ${number}: ${problem}`;
  }
  return undefined;
}

interface SplitSheetProps {
  placed: PlacedItem;
  onClose: () => void;
}

export function SplitSheet({ placed, onClose }: SplitSheetProps): ReactElement {
  const room = useJourneyPart(roomForItems);
  const form = useEditForm({
    draft: `split.${placed.item.id}`,
    stored: { text: '' },
    check: ({ text }) => ({ text: splitError(pieceTitles(text), room) }),
    toEdits: ({ text }) => splitItem(placed, pieceTitles(text), newId),
    confirmation: ({ text }) =>
      plural(pieceTitles(text).length, { one: '# item added', other: '# items added' }),
    onSent: onClose,
  });
  const title = itemTitle(placed.item);

  return (
    <FormSheet
      form={form}
      title={t`Split “${title}”`}
      submitLabel={t`Split`}
      onClose={onClose}
      onShow={() => form.focus('text')}
    >
      <TextField
        label={t`Smaller items, one on each line`}
        hint={t`They go right below this item, which keeps its notes and photos.`}
        multiline
        {...form.text('text')}
      />
    </FormSheet>
  );
}
