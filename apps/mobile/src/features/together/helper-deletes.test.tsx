import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pass, press, renderApp, setOnline } from '@/testing';
import { household, SKIS, skisOf, visitAda } from './testing/household';

jest.mock('@tidy/api/live', () => ({ openLive: () => () => {} }));

async function helping(arrange = () => {}) {
  const { ada, ben } = household('helper');
  arrange(ada);
  await visitAda(ben);
  await renderApp(`/items/${SKIS}`);
  await screen.findByRole('heading', { name: 'Ski suit' });
  return ada;
}

test('a helper withdraws a pending photo of their own, but not the owner’s photo', async () => {
  const ada = await helping(({ server }) => server.addPhoto(randomUUID(), SKIS, 'after'));
  await setOnline(false);
  const way = [
    'Add photo, before',
    'Choose from library',
    /^Before photo 1.*ending/,
    'Delete photo',
  ];
  for (const name of way) await press(name);
  await setOnline(true);
  await pass(20_000);
  expect(skisOf(ada).photos).toMatchObject([{ phase: 'after' }]);

  await press('After photo 1');
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('a helper discards a sitting of their own', async () => {
  const { server } = await helping();
  for (const name of ['Start tidying', 'Begin', 'Skip']) await press(name);
  await pass(5000);
  expect(server.journey().sittings).toHaveLength(1);
  await press('Correct or discard this sitting');
  await press('Discard this sitting');
  await pass(5000);
  expect(server.journey().sittings).toEqual([]);
});
