import { PHOTO_QUALITY } from '@tidy/domain';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Image, PixelRatio, Platform, StyleSheet, Text, View } from 'react-native';
import type { ViewInstance, ViewStyle } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { currentLanguage } from '@/i18n';
import { palettes, typography } from '@/ui/theme';
import { titleFontInstead } from '../text/title-font';
import { photoMarks } from './combined-image-scene';
import type { CombinedImageProps, PhotoMark, Rect, TextMark } from './combined-image-scene';

const colors = palettes.light;

const points = (pixels: number): number => pixels / PixelRatio.get();

function place({ x, y, width, height }: Rect, within = { x: 0, y: 0 }): ViewStyle {
  return {
    position: 'absolute',
    left: points(x - within.x),
    top: points(y - within.y),
    width: points(width),
    height: points(height),
  };
}

/** Laid out at the image's full size and only shown smaller, so the preview is what is captured. */
export function CombinedImage({ scene, uris, width, ref }: CombinedImageProps): ReactElement {
  const view = useRef<ViewInstance>(null);
  const [drawn] = useState(() => new Set<string>());
  const full = { width: points(scene.width), height: points(scene.height) };
  const scale = width / full.width;

  useImperativeHandle(ref, () => ({
    async capture() {
      if (photoMarks(scene).some(({ photoId }) => !drawn.has(photoId))) {
        throw new Error('A photo has not been drawn.');
      }
      // view-shot takes this size in points on iOS, and in pixels on Android.
      const size = Platform.OS === 'ios' ? full : { width: scene.width, height: scene.height };
      return captureRef(view, { ...size, format: 'jpg', quality: PHOTO_QUALITY / 100 });
    },
  }));

  return (
    <View style={[styles.window, { width, height: full.height * scale }]}>
      <View style={[full, styles.shrunk, { transform: [{ scale }] }]}>
        <View ref={view} collapsable={false} style={[full, styles.paper]}>
          {scene.marks.map((mark, index) => {
            if (mark.kind === 'text') return <Line key={index} {...mark} />;
            if (mark.kind === 'photo') {
              return (
                <Photo key={mark.photoId} mark={mark} uri={uris[mark.photoId]} drawn={drawn} />
              );
            }
            const look = { borderRadius: points(mark.radius), backgroundColor: colors[mark.color] };
            return <View key={index} style={[place(mark.frame), look]} />;
          })}
        </View>
      </View>
    </View>
  );
}

function Photo({ mark, uri, drawn }: { mark: PhotoMark; uri?: string; drawn: Set<string> }) {
  const { photoId, frame, radius, picture, covers } = mark;
  useEffect(() => () => void drawn.delete(photoId), [drawn, photoId]);
  return (
    <View style={[place(frame), styles.frame, { borderRadius: points(radius) }]}>
      <View style={place(picture, frame)}>
        {uri !== undefined && (
          <Image
            testID="combined-photo"
            source={{ uri }}
            resizeMode="stretch"
            resizeMethod="scale"
            fadeDuration={0}
            onLoad={() => drawn.add(photoId)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {covers.map((cover, index) => (
        <View key={index} testID="combined-cover" style={[place(cover, frame), styles.cover]} />
      ))}
    </View>
  );
}

function Line({ frame, text, font, fontSize, color }: TextMark) {
  const { lineHeight: _, ...face } = typography[font];
  const fontFamily = font !== 'label' && titleFontInstead(currentLanguage());
  return (
    <View style={[place(frame), styles.line]}>
      <Text
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[
          face,
          fontFamily ? { fontFamily } : null,
          styles.text,
          { fontSize: points(fontSize), color: colors[color] },
        ]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A right-to-left phone would mirror the covers, but not the photos beneath them.
  window: { direction: 'ltr', overflow: 'hidden' },
  shrunk: { transformOrigin: 'top left' },
  paper: { backgroundColor: colors.paper },
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
  cover: { backgroundColor: colors.ink },
  line: { justifyContent: 'center' },
  text: { textAlign: 'center', includeFontPadding: false },
});
