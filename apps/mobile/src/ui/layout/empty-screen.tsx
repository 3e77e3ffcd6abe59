import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** A whole screen that only says why there is nothing to show, and where to go. */
export function EmptyScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen title={props.title} centered>
      <EmptyState {...props} />
    </Screen>
  );
}
