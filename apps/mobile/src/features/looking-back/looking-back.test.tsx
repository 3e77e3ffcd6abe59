import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { itemsOf, tickItem } from '@tidy/domain';
import { addBag, markBagGone } from '@tidy/domain/bags';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { addMember, press, renderApp } from '@/testing';
import { stepLine } from './step-line';

function memberWithAStory() {
  const ada = addMember({ startDate: '2027-02-20' });
  const journey = ada.server.journey();
  const items = itemsOf(journey.categories[0]).slice(0, 4);
  const bag = { id: randomUUID() };
  const set = { itemId: items[0].id, startedAt: '2027-02-21T10:00:00Z', seconds: 5400, letGo: 23 };
  ada.server.edit([
    ...items.flatMap((item) => tickItem(item, new Date('2027-02-22T12:00:00'))),
    { type: 'sitting', id: randomUUID(), set },
    ...addBag(journey, bag.id, { label: '', destination: 'donate', leaveBy: '2027-02-28' }),
    ...markBagGone(bag, new Date()),
  ]);
  for (const { id } of items) ada.server.addPhoto(randomUUID(), id, 'before');
  for (const { id } of items.slice(1)) ada.server.addPhoto(randomUUID(), id, 'after');
  return ada;
}

test('before anything is done there is one calm line, and no figures', async () => {
  await renderApp('/profile', { as: addMember() });
  expect(await screen.findByText(/^Your story will gather here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share your story' })).toBeNull();
});

test('the Profile has the figures, the chart in words and each pair of photos', async () => {
  await renderApp('/profile', { as: memberWithAStory() });
  expect(await screen.findByText('1 h 30 min')).toBeOnTheScreen();
  expect(screen.getByText('23')).toBeOnTheScreen();
  expect(screen.getByText('Bag gone')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Done: 4 of \d+\. Planned by today: 10\./)).toBeOnTheScreen();
  expect(screen.getByText(/^The plan is 6 items further on/)).toBeOnTheScreen();

  const pairs = () => screen.getAllByRole('button', { name: /, before and after$/ });
  expect(pairs()).toHaveLength(2);
  await press('More from Clothing');
  expect(pairs()).toHaveLength(3);
});

test('the summary goes to the share sheet as an image', async () => {
  const sheet = Platform.OS === 'ios' ? jest.spyOn(Share, 'share') : shareAsync;
  sheet.mockResolvedValue({ action: 'dismissedAction' });
  captureRef.mockResolvedValue('file:///tmp/story.jpg');
  await renderApp('/profile', { as: memberWithAStory() });
  await press('Share your story');
  await screen.findByLabelText(/^My tidying so far.*Things let go: 23/);
  await press('Share image');
  await waitFor(() => expect(JSON.stringify(sheet.mock.lastCall)).toContain('story.jpg'));
});

test('a line rises on the day of each tally', () => {
  const tallies = [
    { day: '2027-03-03', count: 1 },
    { day: '2027-03-06', count: 3 },
  ];
  const extent = { from: '2027-03-01', to: '2027-03-11', itemCount: 4 };
  expect(stepLine(tallies, extent, { width: 100, height: 40 })).toEqual({
    path: 'M0 40H20V30H50V10',
    end: { x: 50, y: 10 },
  });
});
