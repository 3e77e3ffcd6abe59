import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoUpkeep } from '@/data/photos';
import { CompletionMoment } from '@/features/journeys';
import { lazyPart, size, space, stroke, themedStyles, useIsWide } from '@/ui';
import { Destinations } from './destinations';
import { SkipLink } from './skip-link';
import { useHomeAfterLeaving } from './use-home-after-leaving';
import { useReturnToPicker } from './use-return-to-picker';

const BestPair = lazyPart(
  () => import('@/features/photos'),
  (photos) => photos.BestPair,
);

/** What surrounds every member screen: the side rail of wide windows, and the completion moment. */
export function MemberFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  usePhotoUpkeep();
  useHomeAfterLeaving();
  useReturnToPicker();
  return (
    <View style={styles.frame}>
      {useIsWide() && (
        <View
          role="navigation"
          style={[styles.rail, { paddingTop: top + space.lg, paddingLeft: left + space.sm }]}
        >
          <SkipLink />
          <Destinations vertical />
        </View>
      )}
      <View style={styles.screens}>{children}</View>
      <CompletionMoment Keepsake={BestPair} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row' },
  rail: {
    minWidth: size.rail,
    paddingHorizontal: space.sm,
    borderEndWidth: stroke.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  screens: { flex: 1 },
}));
