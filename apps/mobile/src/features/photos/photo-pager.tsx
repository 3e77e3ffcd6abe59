import { useLingui } from '@lingui/react/macro';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Inline, size, space, Text } from '@/ui';
import { FullScreen } from './full-screen';

interface PhotoPagerProps<Photo> {
  title: string;
  photo: Photo;
  photos: readonly Photo[];
  onShow: (photo: Photo) => void;
  onClose: () => void;
  trailing?: ReactNode;
  /** Stands beneath the picture. */
  notes?: ReactNode;
  /** The picture. */
  children: ReactNode;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Steps through photos in the whole window, by swipe, arrow key or button. */
export function PhotoPager<Photo>(props: PhotoPagerProps<Photo>): ReactElement {
  const { photo, photos, onShow, notes, children, ...window } = props;
  const { t } = useLingui();
  const swipeStart = useRef(0);
  const number = photos.indexOf(photo) + 1;
  const count = photos.length;

  // Going round keeps both buttons enabled, so neither loses the focus.
  function step(by = 0): void {
    const next = photos[(number - 1 + by + count) % count];
    if (next) onShow(next);
  }

  function swipeTo(x: number): void {
    const distance = swipeStart.current - x;
    if (Math.abs(distance) > size.touch) step(Math.sign(distance));
  }

  return (
    <FullScreen {...window} onKeyDown={({ nativeEvent }) => step(KEY_STEPS[nativeEvent.key])}>
      <View
        style={styles.fill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (swipeStart.current = nativeEvent.pageX)}
        onResponderRelease={({ nativeEvent }) => swipeTo(nativeEvent.pageX)}
      >
        {children}
      </View>
      <View style={styles.foot}>
        {notes}
        {count > 1 && (
          <Inline centered>
            <IconButton
              label={t`Previous photo`}
              icon="chevron-left"
              repeats
              onPress={() => step(-1)}
            />
            <Text variant="small" color="soft">{t`${number} of ${count}`}</Text>
            <IconButton
              label={t`Next photo`}
              icon="chevron-right"
              repeats
              onPress={() => step(1)}
            />
          </Inline>
        )}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, foot: { padding: space.md } });
