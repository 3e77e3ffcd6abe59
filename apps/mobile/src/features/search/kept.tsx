import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { putAway } from '@/platform/screens/put-away';

interface KeptProps {
  shown: boolean;
  children: ReactNode;
}

/**
 * Keeps its last content mounted while hidden, since updating it later is quicker than drawing it
 * anew.
 */
export function Kept({ shown, children }: KeptProps): ReactElement {
  return (
    <View aria-hidden={!shown} style={!shown && styles.putAway}>
      <LastShown shown={shown}>{children}</LastShown>
    </View>
  );
}

const LastShown = memo(
  function LastShown({ shown, children }: KeptProps) {
    return shown && children;
  },
  (_before, next) => !next.shown,
);

const styles = StyleSheet.create({ putAway });
