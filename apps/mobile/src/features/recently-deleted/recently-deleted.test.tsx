import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import * as domain from '@tidy/domain';
import { addBag } from '@tidy/domain/bags';
import { addMember, leaveAndReturn, pass, press, renderApp, setOnline } from '@/testing';

const DAY = 86_400_000;
const clothes = ({ server }) => domain.itemsOf(server.journey().categories[0]);
const firstBooks = ({ server }) => server.journey().categories[1].subCategories[0];
const offered = () => screen.queryAllByRole('button', { name: /^Bring back/ });

/** The app is opened on the way, so it has every chance to clear its files. */
async function daysLater(days) {
  for (const share of [0.5, 0.5]) {
    jest.setSystemTime(Date.now() + share * days * DAY);
    await leaveAndReturn();
    await pass(1000);
  }
}

test('an item, a bag, a photo and a farewell come back offline after 29 days', async () => {
  const ada = addMember();
  const journey = ada.server.journey();
  const [bag, photo, farewell] = [0, 1, 2].map(() => ({ id: randomUUID() }));
  const [tops, jumpers] = clothes(ada);
  ada.server.addPhoto(photo.id, tops.id);
  ada.server.edit([
    ...domain.writeNotes(jumpers, 'Moths'),
    ...addBag(journey, bag.id, { label: 'Coats', destination: 'donate', leaveBy: '2027-03-08' }),
    ...domain.addFarewell(journey, {
      ...farewell,
      line: 'Old kettle',
      madeAt: '2027-03-01T08:00:00.000Z',
    }),
  ]);
  ada.server.addFarewellPhoto(randomUUID(), farewell.id);
  ada.server.edit([
    ...domain.deleteItem(jumpers),
    ...domain.deletePhoto(photo),
    ...domain.deleteFarewell(farewell),
    { type: 'bag', id: bag.id, set: { deleted: true } },
  ]);
  await renderApp('/settings', { as: ada });
  await screen.findByText('Recently deleted');
  await setOnline(false);
  await daysLater(29);

  await press('Recently deleted');
  await screen.findByText('Tops and shirts · 1 day left');
  for (const name of ['Jumpers and cardigans', 'Coats', 'Before photo', 'Old kettle']) {
    await press(`Bring back ${name}`);
  }
  await screen.findByText('Nothing to bring back');
  await setOnline(true);
  await pass(5000);
  expect(clothes(ada).slice(0, 2)).toMatchObject([{ photos: [photo] }, { notes: 'Moths' }]);
  expect(ada.server.journey()).toMatchObject({
    bags: [bag],
    farewells: [{ photo: { farewellId: farewell.id } }],
  });
});

test.each([
  ['the app', domain.deleteSubCategory],
  ['a program', ({ id }) => [{ type: 'subCategory', id, set: { deleted: true } }]],
])(
  'a sub-category that %s deleted comes back with just the items that went with it',
  async (_, deleteList) => {
    const ada = addMember();
    ada.server.edit(domain.deleteItem(firstBooks(ada).items[0]));
    jest.setSystemTime(Date.now() + DAY);
    const list = firstBooks(ada);
    ada.server.edit(deleteList(list));
    await renderApp('/recently-deleted', { as: ada });
    await screen.findByText(/^Sub-category of Books, with \d items? · 30 days left/);
    expect(offered()).toHaveLength(2);

    await press('Bring back Read');
    await pass(5000);
    expect(firstBooks(ada).items).toMatchObject(list.items.map(({ id }) => ({ id })));
    expect(offered()).toHaveLength(1);

    await daysLater(29);
    await renderApp('/recently-deleted');
    await screen.findByText('Nothing to bring back');
  },
);

test('a photo that was deleted before it was sent still uploads weeks later', async () => {
  const ada = addMember();
  await renderApp(`/items/${clothes(ada)[0].id}`, { as: ada });
  await press('Add photo, before');
  await setOnline(false);
  for (const name of ['Choose from library', /^Before photo 1.*ending/, 'Delete photo'])
    await press(name);
  await setOnline(true);
  await daysLater(29);
  expect(clothes(ada)[0].photos).toEqual([]);

  await renderApp('/recently-deleted');
  await press('Bring back Before photo');
  await pass(5000);
  expect(clothes(ada)[0].photos).toHaveLength(1);
});

test('a photo whose places are all taken says so, and stays on offer', async () => {
  const ada = addMember();
  const [id, ...others] = Array.from({ length: 5 }, () => randomUUID());
  ada.server.addPhoto(id, clothes(ada)[0].id);
  ada.server.edit(domain.deletePhoto({ id }));
  for (const other of others) ada.server.addPhoto(other, clothes(ada)[0].id);
  await renderApp('/recently-deleted', { as: ada });
  await press('Bring back Before photo');
  await screen.findByText(/^Its item has no place left/);
  expect(offered()).toHaveLength(1);
});
