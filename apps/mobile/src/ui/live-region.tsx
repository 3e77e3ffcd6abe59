import { createContext, use, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { Platform, View, type TextProps, type ViewProps } from 'react-native';
import { announce } from '@/platform/notifications/announce';

// A phone reads nothing aloud for `role="alert"`, and iOS knows no `aria-live` either. So `Text`
// speaks for itself when it has one of them, or lies in a `LiveRegion`.

type Liveness = Pick<ViewProps, 'role' | 'aria-live'>;

const Region = createContext<Liveness | undefined>(undefined);
const ALERT: Liveness = { role: 'alert' };
const POLITE: Liveness = { 'aria-live': 'polite' };

/** Screens stay mounted beneath the open one, and must keep silent there. */
export const ScreenInView = createContext(true);

/** A screen reader says the texts inside when they appear, and again when they change. */
export function LiveRegion({ alert, ...props }: ViewProps & { alert?: boolean }): ReactElement {
  const liveness = alert ? ALERT : POLITE;
  return (
    <Region value={liveness}>
      <View {...liveness} {...props} />
    </Region>
  );
}

/** What a `Text` renders beside itself: nothing, unless its words are to be said. */
export function useAnnouncer({ role, children, ...props }: TextProps): ReactElement | null {
  const region = use(Region);
  const isNews = region !== undefined || role === 'alert' || role === 'status';
  const isLive = (props['aria-live'] ?? region?.['aria-live'] ?? 'off') !== 'off';
  if (isLive ? Platform.OS === 'android' : !isNews) return null;
  const words = [children]
    .flat()
    .filter((part) => typeof part === 'string' || typeof part === 'number');
  return <Announcer words={words.join('')} onAppearing={isNews} />;
}

function Announcer({ words, onAppearing }: { words: string; onAppearing: boolean }): null {
  const inView = use(ScreenInView);
  const said = useRef(onAppearing ? '' : words);
  useEffect(() => {
    if (inView && words !== '' && words !== said.current) announce(words);
    said.current = words;
  }, [inView, words]);
  return null;
}
