import type { ReactElement, ReactNode } from 'react';

export interface NavigatorScreens {
  state: { index: number; routes: readonly { key: string }[] };
  descriptors: Record<string, { render: () => ReactNode }>;
}

/** A navigator's `layout`, which draws its screens in place of the navigator's own view. */
export type NavigatorView = ((screens: NavigatorScreens) => ReactElement) | undefined;

// A phone keeps the navigators' own views, with their transitions and gestures.
export const stackView: NavigatorView = undefined;
export const tabsView: NavigatorView = undefined;
