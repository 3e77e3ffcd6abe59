import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';

// The whole page shrinks to the room above the keyboard, so its parts have nothing to avoid.
export { View as KeyboardFooter, View as KeyboardRoom } from 'react-native';

/**
 * Most browsers shrink the window for the keyboard, as `index.html` asks. Safari lays the keyboard
 * over the page and slides the page up, so the page is fitted to the part that is still in view.
 */
function fitPageToView(): void {
  // Someone who has zoomed in wants a closer look at the same layout.
  if (!visualViewport || visualViewport.scale > 1) return;
  const { offsetTop, height } = visualViewport;
  const shrinks = height < document.body.clientHeight;
  Object.assign(document.body.style, { top: `${offsetTop}px`, height: `${height}px` });
  if (shrinks)
    document.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' });
}

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    for (const change of ['resize', 'scroll']) {
      visualViewport?.addEventListener(change, fitPageToView, { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);
  return children;
}

export function KeyboardScroll({
  clearance: _clearance,
  ...props
}: ScrollViewProps & { clearance: number }): ReactElement {
  return <ScrollView {...props} />;
}
