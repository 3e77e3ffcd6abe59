import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { takeOut, type Added } from '@tidy/domain/import';
import type { ReactElement } from 'react';
import { useJourney } from '@/data/journey';
import { useChange } from '@/features/journey';
import { Button, Notice } from '@/ui';

/** A toast is gone before a long list has been looked over, so the way back stays here. */
export function LastImport({ added }: { added: Added }): ReactElement | null {
  const { t } = useLingui();
  const change = useChange();
  const edits = takeOut(useJourney(), added);
  const count = edits.filter(({ type }) => type === 'item').length;
  if (count === 0) return null;
  const removed = plural(count, { one: '# item taken out', other: '# items taken out' });
  return (
    <Notice
      icon="rotate-ccw"
      title={plural(count, {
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
