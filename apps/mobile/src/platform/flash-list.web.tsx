import type * as Library from '@shopify/flash-list';
import { Suspense, use, type ReactElement } from 'react';
import { afterFirstScreen } from './first-screen';

// Takes the place of FlashList, which the Dashboard does not need, and fetches it just after.

let library: typeof Library | undefined;
let loading: Promise<typeof Library> | undefined;

function load(): Promise<typeof Library> {
  loading ??= import('@shopify/flash-list').then((loaded) => (library = loaded));
  return loading;
}

afterFirstScreen(() => void load().catch(() => (loading = undefined)));

function LoadedList<Row>(props: Library.FlashListProps<Row>): ReactElement {
  const { FlashList: List } = library ?? use(load());
  return <List {...props} />;
}

export function FlashList<Row>(props: Library.FlashListProps<Row>): ReactElement {
  return (
    <Suspense>
      <LoadedList {...props} />
    </Suspense>
  );
}
