import { plural, t } from '@lingui/core/macro';
import { MAX_ITEMS, roomForItems, textRules, type PlacedItem } from '@tidy/domain';
import { MAX_PIECES, pieceTitles, splitItem } from '@tidy/domain/split';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { useDraft } from '@/data/drafts';
import { useJourneyPart } from '@/data/journey';
import { itemTitle, notSavedMessage, useChange } from '@/features/journey';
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
  const [attempt, setAttempt] = useState<'none' | 'invalid' | 'saving' | 'failed'>('none');
  const title = itemTitle(placed.item);
  const titles = pieceTitles(text);
  const problem = splitError(titles, useJourneyPart(roomForItems));
  const showsProblem = attempt === 'invalid' || titles.length > 0;

  async function submit() {
    if (attempt === 'saving') return;
    if (problem) return setAttempt('invalid');
    setAttempt('saving');
    const added = plural(titles.length, { one: '# item added', other: '# items added' });
    if (!(await change(splitItem(placed, titles, newId), added))) return setAttempt('failed');
    discard();
    onClose();
  }

  return (
    <Sheet title={t`Split “${title}”`} onClose={onClose} onShow={() => field.current?.focus()}>
      <TextField
        ref={field}
        label={t`Smaller items, one on each line`}
        hint={t`They go right below this item, which keeps its notes and photos.`}
        error={
          (showsProblem ? problem : undefined) ??
          (attempt === 'failed' ? notSavedMessage() : undefined)
        }
        multiline
        value={text}
        onChangeText={setText}
      />
      <Button label={t`Split`} onPress={() => void submit()} />
    </Sheet>
  );
}
