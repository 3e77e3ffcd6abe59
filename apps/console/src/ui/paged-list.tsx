import { Trans } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Pages } from '../data/use-pages.ts';
import { Button } from './button.tsx';
import { Loaded } from './page.tsx';

interface PagedListProps<Item> {
  pages: Pages<Item>;
  empty: ReactNode;
  className?: string;
  /** Gives an `li`. */
  children: (item: Item) => ReactNode;
}

export function PagedList<Item>({
  pages,
  empty,
  className = 'list',
  children,
}: PagedListProps<Item>): ReactNode {
  return (
    <>
      <Loaded query={pages}>
        {(items) =>
          items.length === 0 ? empty : <ul className={className}>{items.map(children)}</ul>
        }
      </Loaded>
      {pages.loadMore && (
        <Button onClick={() => pages.loadMore?.()}>
          <Trans>Show more</Trans>
        </Button>
      )}
    </>
  );
}
