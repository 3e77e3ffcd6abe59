import { screen, waitFor } from '@testing-library/react-native';
import { itemsOf, markAllDone, setItemDueDate } from '@tidy/domain';
import {
  addContent,
  addMember,
  backend,
  leaveAndReturn,
  pass,
  press,
  renderApp,
  setOnline,
  tapSpot,
} from '@/testing';
import { bundledQuotes } from './bundled-quotes';

const clothingOf = ({ server }) => server.journey().categories[0];

test('it greets the member with their progress and the day’s quote', async () => {
  const ada = addMember({ startDate: '2027-02-27' });
  ada.server.edit(markAllDone(clothingOf(ada), new Date()).slice(0, 3));
  await renderApp('/', { as: ada });

  expect(await screen.findByRole('heading', { name: 'Good morning, Ada' })).toBeOnTheScreen();
  expect(screen.getByText('Day 3 of your journey')).toBeOnTheScreen();
  expect(screen.getByText('Next up · Clothing · due Saturday')).toBeOnTheScreen();
  expect(await screen.findByText(bundledQuotes[59].message)).toBeOnTheScreen();
  await press('Clothing, 30% done');
  expect(await screen.findByText(/^3 of 10/)).toBeOnTheScreen();
});

test('the item due soonest is next, and marking it done brings on the first of the rest', async () => {
  const ada = addMember();
  const items = itemsOf(clothingOf(ada));
  ada.server.edit(setItemDueDate(items[4], '2027-03-02'));
  await renderApp('/', { as: ada });

  expect(await screen.findByRole('heading', { name: items[4].title })).toBeOnTheScreen();
  await press('Mark done');
  expect(await screen.findByRole('heading', { name: items[0].title })).toBeOnTheScreen();
});

test('a double tap on Mark done ticks one item, and a later tap the next', async () => {
  const ada = addMember();
  const items = itemsOf(clothingOf(ada));
  await renderApp('/', { as: ada });
  await screen.findByRole('heading', { name: items[0].title });

  await tapSpot('Mark done');
  await screen.findByRole('heading', { name: items[1].title });
  await tapSpot('Mark done');
  await pass(1000);
  await tapSpot('Mark done');
  expect(await screen.findByRole('heading', { name: items[2].title })).toBeOnTheScreen();
  await waitFor(() => expect(clothingOf(ada).doneCount).toBe(2));
});

test('completing a category late does not dwell on the next one’s missed date', async () => {
  const ada = addMember({ startDate: '2027-01-01' });
  ada.server.edit(markAllDone(clothingOf(ada), new Date()).slice(0, -1));
  await renderApp('/', { as: ada });
  await screen.findByText('90%');
  await press('Mark done');
  expect(await screen.findByText('What comes next')).toBeOnTheScreen();
});

test('the very last item finishes the journey', async () => {
  const ada = addMember();
  const { categories } = ada.server.journey();
  ada.server.edit(categories.flatMap((each) => markAllDone(each, new Date())).slice(0, -1));
  await renderApp('/', { as: ada });

  expect(await screen.findByText('80% overall')).toBeOnTheScreen();
  await press('Mark done');
  expect(await screen.findByText(/^Sentimental was the last category/)).toBeOnTheScreen();
  await press('Not now');
  expect(screen.getByText('100% overall')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Your home is in order' })).toBeOnTheScreen();
});

test('the Checklists tab lists the categories in order, with status and date', async () => {
  const ada = addMember();
  ada.server.edit(markAllDone(clothingOf(ada), new Date()));
  await renderApp('/', { as: ada });
  await press('Checklists', 'tab');

  const names = [
    'Clothing, 100% done.*Completed today',
    'Books, 0% done.*Active · due 15 March',
    'Papers, 0% done.*Locked · due 22 March',
    'Komono, 0% done.*Locked · due 29 March',
    'Sentimental, 0% done.*Locked · due 5 April',
  ];
  const cards = await screen.findAllByRole('button', { name: /% done \w/ });
  expect(cards).toEqual(
    names.map((name) => screen.getByRole('button', { name: new RegExp(name) })),
  );
  expect(screen.getByRole('tab', { name: 'Checklists' })).toBeSelected();
});

test('an editor’s quote shows with its book, and never changes while it is read', async () => {
  backend.quotes = [{ id: '1', text: 'First', sourceBook: 'A Book' }];
  await renderApp('/', { as: addMember() });
  await screen.findByText('Day 1 of your journey');
  expect(screen.queryByText(bundledQuotes[59].message)).toBeNull();
  await screen.findByText('First');
  expect(screen.getByText('A Book')).toBeOnTheScreen();

  backend.quotes = [{ id: '2', text: 'Second', sourceBook: 'A Book' }];
  await renderApp('/');
  await screen.findByText('New to read');
  await pass(2000);
  expect(screen.getByText('First')).toBeOnTheScreen();

  await setOnline(false);
  await renderApp('/');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('the content flag takes the latest article and the library away', async () => {
  addContent({ title: 'Fewer mugs' });
  await renderApp('/', { as: addMember() });
  await screen.findByText('Fewer mugs');
  backend.flags = { content: false };
  await pass(60_000);
  await leaveAndReturn();
  await waitFor(() => expect(screen.queryByText('New to read')).toBeNull());
  await renderApp('/library');
  expect(await screen.findByText('New content coming soon')).toBeOnTheScreen();
});
