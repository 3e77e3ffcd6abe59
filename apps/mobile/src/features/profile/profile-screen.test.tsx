import { screen } from '@testing-library/react-native';
import { itemsOf, markAllDone, untickItem } from '@tidy/domain';
import { addMember, leaveAndReturn, renderApp } from '@/testing';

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
  expect(screen.getByText('Completed 1 March')).toBeOnTheScreen();
  expect(screen.getByLabelText('20% overall')).toBeOnTheScreen();

  ada.server.edit(untickItem(itemsOf(clothing)[0]));
  await leaveAndReturn();
  await screen.findByLabelText('0% overall');
  expect(screen.queryByLabelText('Clothing badge')).toBeNull();
});
