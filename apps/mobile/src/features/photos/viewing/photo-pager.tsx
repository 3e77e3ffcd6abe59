import { useLingui } from '@lingui/react/macro';
import type { Size } from '@tidy/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Inline, OWN_GESTURES, size, space, Text } from '@/ui';
import { FullScreen } from './full-screen';
import { useZoom } from './use-zoom';
import type { Point } from './zoom';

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

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/**
 * Steps through photos in the whole window, by swipe, arrow key or button. A pinch, a double tap
 * or a button enlarges one, and swipes and arrows then move about in it.
 */
export function PhotoPager<Photo extends Size>(props: PhotoPagerProps<Photo>): ReactElement {
  const { photo, photos, onShow, notes, children, ...window } = props;
  const { t } = useLingui();
  const number = photos.indexOf(photo) + 1;
  const count = photos.length;

  // Going round keeps both buttons enabled, so neither loses the focus.
  function turn(by: number): void {
    const next = photos[(number - 1 + by + count) % count];
    if (next) onShow(next);
  }

  const zoom = useZoom(photo, turn);

  function step(by: number): void {
    zoom.reset();
    turn(by);
  }

  function answerKey(key: string): void {
    const arrow = ARROWS[key];
    if (!arrow) return;
    if (zoom.zoomed) zoom.moveBy({ x: -arrow.x * size.touch, y: -arrow.y * size.touch });
    else turn(arrow.x);
  }

  return (
    <FullScreen {...window} onKeyDown={({ nativeEvent }) => answerKey(nativeEvent.key)}>
      {/* It takes the focus from a click, which would otherwise leave the arrow keys unheard. */}
      <View {...zoom.stage} tabIndex={-1} style={[styles.stage, OWN_GESTURES]}>
        <View style={[styles.picture, { transform: zoom.transform }]}>{children}</View>
      </View>
      <View style={styles.foot}>
        {notes}
        <View style={styles.controls}>
          <Inline centered style={styles.steps}>
            {count > 1 && (
              <>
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
              </>
            )}
          </Inline>
          <IconButton
            label={zoom.zoomed ? t`Zoom out` : t`Zoom in`}
            icon={zoom.zoomed ? 'zoom-out' : 'zoom-in'}
            onPress={zoom.toggle}
          />
        </View>
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  // Touches must land on the stage, whose corner they are measured from.
  picture: { flex: 1, pointerEvents: 'none' },
  foot: { paddingVertical: space.md, paddingHorizontal: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  steps: { flex: 1, marginStart: size.touch },
});
