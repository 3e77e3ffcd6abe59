import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { localNoon } from '@tidy/domain';
import { Platform } from 'react-native';
import { sendMail } from './backend';
import { renderApp } from './render-app';

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Taps one and the same spot of the screen each time, where `press` taps no spot in particular. */
export async function tapSpot(name: string | RegExp, role = 'button'): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name });
  const touch = { nativeEvent: { pageX: 200, pageY: 600 } };
  for (let view = control.parent; view; view = view.parent) {
    if (view.props.onStartShouldSetResponderCapture?.name !== 'isSecondTap') continue;
    if (view.props.onStartShouldSetResponderCapture(touch)) return;
  }
  await userEvent.press(control);
}

export async function fill(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks a day in iOS's inline picker, or in the dialog that Android opens. */
export async function pickDay(label: string, day: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  if (Platform.OS === 'ios') return fireEvent(field, 'valueChange', {}, localNoon(day));
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await userEvent.press(field);
  await act(() => open.mock.lastCall[0].onValueChange({}, localNoon(day)));
  open.mockRestore();
}

/** Opens the link of a fresh sign-in mail, which starts the app anew, and accepts it. */
export async function signInByLink(email: string): Promise<void> {
  await renderApp(`/sign-in/link#token=${sendMail(email).linkToken}`);
  await screen.findByText(`Sign in as ${email}?`);
  await press('Sign in');
}
