import { screen, waitFor } from '@testing-library/react-native';
import {
  addMember,
  backend,
  fill,
  holdBack,
  loseReplies,
  mockApi,
  pass,
  press,
  refuse,
  renderApp,
  tapSpot,
} from '@/testing';

const SWITCH = 'Keep my goals private';
const privacySwitch = () => screen.findByRole('switch', { name: SWITCH });

async function openEditor(fields = {}) {
  const ada = addMember({ idealLifeGoal: 'Calm', ...fields });
  await renderApp('/profile', { as: ada });
  await press('Edit profile');
  await pass(1000);
  const onOtherDevice = (changes) => (ada.user = { ...ada.user, ...changes });
  return { ada, onOtherDevice };
}

test('saving the bio on a stale screen leaves what another device changed', async () => {
  const { ada, onOtherDevice } = await openEditor();
  const theirs = { goalsPrivate: true, displayName: 'Ada L', idealLifeGoal: 'Quiet' };
  onOtherDevice(theirs);
  await fill('Bio', 'Reader');
  await press('Save');
  await screen.findByText('Profile saved');
  expect(ada.user).toMatchObject({ ...theirs, bio: 'Reader' });
});

test('the switch is sent at once, and moves only when the server has it', async () => {
  const { ada } = await openEditor();
  const release = holdBack('PATCH /api/me');
  await press(SWITCH, 'switch');
  await press('Back');
  await press('Edit profile');
  await screen.findByText('Saving…');
  expect(await privacySwitch()).not.toBeChecked();
  release();
  await screen.findByText('Your goals are private now');
  expect(await privacySwitch()).toBeChecked();
  expect(ada.user.goalsPrivate).toBe(true);
});

test('a double tap does not turn privacy on and off again', async () => {
  const { ada } = await openEditor();
  await tapSpot(SWITCH, 'switch');
  await screen.findByText('Your goals are private now');
  await tapSpot(SWITCH, 'switch');
  await pass(2000);
  expect(ada.user.goalsPrivate).toBe(true);
});

test('a refused switch stays as it was, and no later save applies it', async () => {
  const { ada } = await openEditor({ goalsPrivate: true });
  refuse('PATCH /api/me', 'rate_limited');
  await press(SWITCH, 'switch');
  await screen.findByText(/^That was a lot/);
  expect(await privacySwitch()).toBeChecked();
  mockApi.resetHandlers();
  await fill('Bio', 'Reader');
  await press('Save');
  await screen.findByText('Profile saved');
  expect(ada.user.goalsPrivate).toBe(true);
});

test('the editor opens on the server’s state', async () => {
  const { onOtherDevice } = await openEditor({ goalsPrivate: true });
  await press('Back');
  await pass(1000);
  onOtherDevice({ goalsPrivate: false });
  await press('Edit profile');
  await pass(1000);
  expect(await privacySwitch()).not.toBeChecked();
});

test('words typed as private are held back once when the goals have become public', async () => {
  const { ada, onOtherDevice } = await openEditor({ goalsPrivate: true });
  onOtherDevice({ goalsPrivate: false });
  await fill('Your ideal life', 'Moving out');
  await press('Save');
  await screen.findByText(/^Your goals are no longer private/);
  expect(ada.user.idealLifeGoal).toBe('Calm');
  await press('Save');
  await waitFor(() => expect(ada.user.idealLifeGoal).toBe('Moving out'));
});

test('the goals cannot be shown to members while the field hides the saved words', async () => {
  await openEditor({ goalsPrivate: true });
  await fill('Your ideal life', '');
  expect(await privacySwitch()).toBeDisabled();
});

test('the editor is still locked when it is opened again during its save', async () => {
  await openEditor();
  await fill('Bio', 'Reader');
  const release = holdBack('PATCH /api/me');
  await press('Save');
  await press('Back');
  await press('Edit profile');
  await fill('Bio', 'Writer');
  release();
  await screen.findByText('Profile saved');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Reader');
});

test('a goal whose reply was lost is added once, also from a sheet opened anew', async () => {
  await renderApp('/profile', { as: addMember() });
  await press('Add a goal');
  await fill('Goal', 'Paint');
  loseReplies('POST /api/goals');
  await press('Add');
  await pass(2000);
  mockApi.resetHandlers();
  await renderApp('/profile');
  await press('Add a goal');
  await press('Add');
  await waitFor(() => expect(screen.queryByLabelText('Goal')).toBeNull());
  expect(backend.goals).toHaveLength(1);
});
