import { screen } from '@testing-library/react-native';
import { addMember, fill, press, renderApp, setOnline } from '@/testing';

const heading = (name) => screen.findByRole('heading', { name });

test('a link to a page opens it signed out, after another try if need be', async () => {
  await setOnline(false);
  await renderApp('/pages/privacy');
  await screen.findByRole('button', { name: 'Try again' });
  await setOnline(true);
  await press('Try again');
  expect(await screen.findByText('Your notes are yours.')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('Back from a page returns a member to Settings', async () => {
  await renderApp('/settings', { as: addMember() });
  await press('Privacy', 'link');
  await heading('Privacy');
  await press('Back');
  expect(await heading('Settings')).toBeOnTheScreen();
});

test('the rules sheet leads to the whole rules, and Back to the draft', async () => {
  await renderApp('/posts/new', { as: addMember() });
  await press('Question', 'radio');
  await fill('Your question', 'Keep the manuals?');
  await press('Post to the community');
  await press('Read the community rules');
  await heading('Community rules');
  await press('Back');
  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Keep the manuals?');
});
