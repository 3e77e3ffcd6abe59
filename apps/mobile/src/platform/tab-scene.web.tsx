import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactElement, ReactNode } from 'react';

/**
 * A browser would go on painting a tab beneath the open one, and let the Tab key reach it. Unlike
 * `display: none`, this keeps its scroll position.
 */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...scene, contentVisibility }}>{children}</div>;
}

const scene: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
