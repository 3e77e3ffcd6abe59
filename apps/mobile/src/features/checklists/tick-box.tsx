import type { CategoryKind, Item } from '@tidy/domain';
import { useState, type ReactElement } from 'react';
import { useConnection } from '@/data/journey';
import { itemTitle, useSetDone } from '@/features/journey';
import { Checkbox } from '@/ui';

interface TickBoxProps {
  item: Item;
  kind: CategoryKind;
  locked: boolean;
}

/**
 * The box answers alone, so that a tick is as quick in a long list as in a short one. The row's
 * words, the count and the toast follow together once the tick is stored.
 */
export function TickBox({ item, kind, locked }: TickBoxProps): ReactElement {
  const setDone = useSetDone();
  const { quietly } = useConnection();
  // It names the item, because the list may meanwhile reuse this box for another.
  const [unsaved, setUnsaved] = useState<Pick<Item, 'id' | 'done'>>();

  async function tick(done: boolean): Promise<void> {
    const own = { id: item.id, done };
    setUnsaved(own);
    await quietly(() => setDone(item, done));
    setUnsaved((latest) => (latest === own ? undefined : latest));
  }

  return (
    <Checkbox
      label={itemTitle(item)}
      color={kind}
      checked={unsaved?.id === item.id ? unsaved.done : item.done}
      disabled={locked}
      onChange={(done) => void tick(done)}
    />
  );
}
