import { plural, t } from '@lingui/core/macro';
import { MAX_ITEMS, roomForItems, textRules, type PlacedItem } from '@tidy/domain';
import { MAX_PIECES, pieceTitles, splitItem } from '@tidy/domain/split';
import { useRef, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft } from '@/data/drafts';
import { useJourneyPart } from '@/data/journey';
import { itemTitle, useChange, useEditForm } from '@/features/journey';
import { newId } from '@/platform/ids';
import { Button, Sheet, textError, TextField } from '@/ui';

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
  const change = useChange();
  const field = useRef<TextInputInstance>(null);
  const [text, setText, discard] = useDraft(`split.${placed.item.id}`);

  const title = itemTitle(placed.item);
  const titles = pieceTitles(text);
  const problem = splitError(titles, useJourneyPart(roomForItems));
  const { refused, failure, submit } = useEditForm({
    problem,
    save: () =>
      change(
        splitItem(placed, titles, newId),
        plural(titles.length, { one: '# item added', other: '# items added' }),
      ),
    onSaved() {
      discard();
      onClose();
    },
  });

  return (
    <Sheet title={t`Split “${title}”`} onClose={onClose} onShow={() => field.current?.focus()}>
      <TextField
        ref={field}
        label={t`Smaller items, one on each line`}
        hint={t`They go right below this item, which keeps its notes and photos.`}
        error={(refused || titles.length > 0 ? problem : undefined) ?? failure}
        multiline
        value={text}
        onChangeText={setText}
      />
      <Button label={t`Split`} onPress={submit} />
    </Sheet>
  );
}
