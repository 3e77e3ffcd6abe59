import type * as Library from '@shopify/flash-list';
import { Suspense, use, type ReactElement } from 'react';

// Takes the place of FlashList, which the Dashboard does not need, and fetches it later.

const RETRY_MS = 1000;

let library: typeof Library | undefined;
let loading: Promise<typeof Library> | undefined;

export function loadFlashList(): Promise<typeof Library> {
  if (loading) return loading;
  loading = import('@shopify/flash-list');
  loading.then(
    (loaded) => (library = loaded),
    // Forgotten only after React has seen the failure, or it would try again without pause.
    () => setTimeout(() => (loading = undefined), RETRY_MS),
  );
  return loading;
}

function LoadedList<Row>(props: Library.FlashListProps<Row>): ReactElement {
  const { FlashList: List } = library ?? use(loadFlashList());
  return <List {...props} />;
}

export function FlashList<Row>(props: Library.FlashListProps<Row>): ReactElement {
  return (
    <Suspense>
      <LoadedList {...props} />
    </Suspense>
  );
}
