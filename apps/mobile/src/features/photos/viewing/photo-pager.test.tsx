import { I18nProvider } from '@lingui/react';
import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { i18n } from '@/i18n';
import { press } from '@/testing';
import { PhotoPager } from './photo-pager';

// The stage is 400 by 600, and lies 100 below the window's top. A photo fits it at 400 by 300.
const PHOTOS = [1, 2].map((id) => ({ id, width: 2048, height: 1536 }));
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const WHOLE = { translateX: 0, translateY: 0, scale: 1 };
const onShow = jest.fn();

const holder = () => screen.getByTestId('picture').parent;
const shown = () => Object.assign({}, ...StyleSheet.flatten(holder().props.style).transform);

/** Each step lists where the fingers are on the stage. */
async function touch(steps, timestamp = 0) {
  const send = (handler, fingers) => {
    const touches = fingers.map(([x, y]) => ({
      pageX: x,
      pageY: y + 100,
      locationX: x,
      locationY: y,
    }));
    return act(() =>
      holder().parent.props[handler]({ nativeEvent: { ...touches[0], touches, timestamp } }),
    );
  };
  await send('onResponderGrant', steps[0]);
  for (const fingers of steps.slice(1)) await send('onResponderMove', fingers);
  await send('onResponderRelease', steps.at(-1));
}
const tap = (spot, time) => touch([[spot]], time);
const drag = (from, to) => touch([[from], [to]]);
const pinchAt = (x, ...spreads) =>
  touch(spreads.map((spread) => [-1, 1].map((side) => [x + (side * spread) / 2, 300])));

beforeEach(async () => {
  onShow.mockClear();
  await render(
    <I18nProvider i18n={i18n}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <PhotoPager title="Photo" photo={PHOTOS[0]} photos={PHOTOS} onShow={onShow}>
          <View testID="picture" />
        </PhotoPager>
      </SafeAreaInsetsContext>
    </I18nProvider>,
  );
  await act(() =>
    holder().parent.props.onLayout({ nativeEvent: { layout: { width: 400, height: 600 } } }),
  );
});

test('a pinch enlarges the spot between the fingers, within limits, and turns no page', async () => {
  await pinchAt(300, 50, 100);
  expect(shown()).toEqual({ translateX: -100, translateY: 0, scale: 2 });
  await pinchAt(200, 20, 400);
  expect(shown().scale).toBe(5);
  await pinchAt(200, 400, 20);
  expect(shown()).toEqual(WHOLE);
  expect(onShow).not.toHaveBeenCalled();
});

test('a double tap enlarges that spot and another undoes it, but slow taps do nothing', async () => {
  await tap([100, 300], 0);
  await tap([100, 300], 1000);
  expect(shown()).toEqual(WHOLE);
  await tap([100, 300], 1200);
  expect(shown()).toEqual({ translateX: 150, translateY: 0, scale: 2.5 });
  await tap([100, 300], 1400);
  await tap([100, 300], 1600);
  expect(shown()).toEqual(WHOLE);
});

test('a swipe turns to the next photo, but moves an enlarged one as far as its edge', async () => {
  await drag([300, 300], [100, 300]);
  expect(onShow.mock.calls).toEqual([[PHOTOS[1]]]);
  await pinchAt(200, 100, 300);
  await drag([390, 590], [0, 0]);
  await drag([390, 590], [0, 0]);
  expect(shown()).toEqual({ translateX: -400, translateY: -150, scale: 3 });
  expect(onShow).toHaveBeenCalledTimes(1);
});

test('a button enlarges too, and the next photo starts whole', async () => {
  await press('Zoom in');
  expect(shown().scale).toBe(2.5);
  await press('Next photo');
  expect(shown()).toEqual(WHOLE);
});
