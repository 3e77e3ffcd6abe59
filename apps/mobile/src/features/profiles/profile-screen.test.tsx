import { screen, waitFor } from '@testing-library/react-native';
import { itemsOf, markAllDone, untickItem } from '@tidy/domain';
import {
  addMember,
  addPost,
  backend,
  fill,
  leaveAndReturn,
  mockApi,
  press,
  refuse,
  renderApp,
  setOnline,
} from '@/testing';

test('it shows the name, the goal and who can see it', async () => {
  await renderApp('/profile', {
    as: addMember({ idealLifeGoal: '<b>Calm</b>', goalsPrivate: true }),
  });
  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
  expect(screen.getByText('<b>Calm</b>')).toBeOnTheScreen();
  expect(screen.getByText('Only you can see this.')).toBeOnTheScreen();
});

test('a badge and its date show for as long as the category is completed', async () => {
  const ada = addMember();
  const [clothing] = ada.server.journey().categories;
  ada.server.edit(markAllDone(clothing, new Date()));
  jest.setSystemTime(new Date('2027-03-10T09:00:00'));
  await renderApp('/profile', { as: ada });

  expect(await screen.findByLabelText('Clothing badge')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/badge$/)).toHaveLength(1);
  expect(screen.getByText('1 Mar')).toBeOnTheScreen();
  expect(screen.getByLabelText('20% overall')).toBeOnTheScreen();

  ada.server.edit(untickItem(itemsOf(clothing)[0]));
  await leaveAndReturn();
  await screen.findByLabelText('0% overall');
  expect(screen.queryByLabelText('Clothing badge')).toBeNull();
});

test('badges and the percentage need no connection', async () => {
  const ada = addMember();
  ada.server.edit(markAllDone(ada.server.journey().categories[0], new Date()));
  await renderApp('/', { as: ada });
  await screen.findByText('20% overall');
  await setOnline(false);
  await renderApp('/profile');
  expect(await screen.findByLabelText('Clothing badge')).toBeOnTheScreen();
  expect(screen.getByLabelText('20% overall')).toBeOnTheScreen();
});

test('a goal that was not saved keeps its words, and a refused tick is taken back', async () => {
  await renderApp('/profile', { as: addMember() });
  await press('Add a goal');
  await fill('Goal', ' Paint ');
  refuse('POST /api/goals', 'rate_limited');
  await press('Add');
  await screen.findByText(/^That was a lot/);
  mockApi.resetHandlers();
  await press('Add');
  await screen.findByRole('checkbox', { name: 'Paint' });
  expect(backend.goals).toMatchObject([{ text: 'Paint' }]);

  refuse('PATCH /api/goals/:id', 'rate_limited');
  await press('Paint', 'checkbox');
  await screen.findByText(/^That was a lot/);
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Paint' })).not.toBeChecked());
});

test('Edit profile uploads a photo from the library, and refuses a name that is too short', async () => {
  const ada = addMember();
  await renderApp('/profile/edit', { as: ada });
  await press('Add photo');
  await press('Choose from library');
  await screen.findByRole('button', { name: 'Change photo' });
  expect(backend.uploads.get(ada.user.avatarPhotoId)).toMatchObject({
    purpose: 'avatar',
    bytes: expect.any(Uint8Array),
  });

  await fill('Your name', 'A');
  await press('Save');
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
  await fill('Your name', 'Ada L');
  await press('Keep my goals private', 'switch');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Ada L' })).toBeOnTheScreen();
  expect(ada.user).toMatchObject({ displayName: 'Ada L', bio: null, goalsPrivate: true });
});

test('another member can be followed and reported', async () => {
  const ben = addMember({ email: 'ben@example.com', displayName: 'Ben' });
  addPost(ben, { text: 'Socks are paired' });
  await renderApp(`/users/${ben.user.id}`, { as: addMember() });
  await screen.findByText('Socks are paired');
  await press('Follow');
  await screen.findByRole('link', { name: '1 follower' });

  await press('Options for Ben');
  await press('Report');
  await press('Unkind', 'radio');
  await press('Send report');
  await waitFor(() =>
    expect(backend.reports).toMatchObject([{ targetType: 'profile', targetId: ben.user.id }]),
  );
  await press('1 follower', 'link');
  expect(await screen.findByRole('link', { name: /Ada$/ })).toBeOnTheScreen();
});
