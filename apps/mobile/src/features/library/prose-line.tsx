import { isAppRoute, type Inline } from '@tidy/markdown';
import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { proseMarks, themedStyles } from '@/ui';

const IN_NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' } as const;

/** Bare `Text`, so that each piece inherits the size and colour of the line around it. */
export function ProseLine({ pieces }: { pieces: readonly Inline[] }): ReactNode {
  const styles = useStyles();
  return pieces.map((piece, position) => {
    if (piece.type === 'text') return piece.text;
    const words = 'text' in piece ? piece.text : <ProseLine pieces={piece.children} />;
    if (piece.type !== 'link') {
      return (
        <Text key={position} style={proseMarks[piece.type]}>
          {words}
        </Text>
      );
    }
    const outside = !isAppRoute(piece.href) && IN_NEW_TAB;
    return (
      <Link key={position} href={piece.href} style={styles.link} {...outside}>
        {words}
      </Link>
    );
  });
}

const useStyles = themedStyles((colors) => ({
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
