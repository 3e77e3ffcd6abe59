import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { addedFields } from '@tidy/domain';
import { memoryServer } from '@tidy/sync/testing';
import { backend, renderApp, setOnline } from '@/testing';
import { heldJourneys, loadPhoneStore } from '@/testing/phone-store';
import { firstItem } from '../restore/testing/tidying';
import { currentSession } from '../session';
import { migrate } from './migrate';

jest.mock('@tidy/api/live', () => ({ openLive: () => () => {} }));

const SAMPLES = join(__dirname, '../../../../../samples');
const FIRST_RELEASE = '0.1.0';
const releases = readdirSync(SAMPLES);
const byId = (a, b) => a.id.localeCompare(b.id);

test.each(releases)("the phone's store of %s sends what waited in it", async (name) => {
  loadPhoneStore(join(SAMPLES, name));
  const { token, user } = currentSession();
  const ada = { user, server: memoryServer({ journeyId: user.journeyId }) };
  ada.server.restore(ada.server.stored());
  backend.accounts.set(user.email, ada);
  backend.sessions.set(token, ada);
  await setOnline(false);
  await renderApp(`/items/${firstItem(ada).id}`);
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Written offline');

  await setOnline(true);
  const sent = { done: true, notes: 'Written offline', photos: [{ phase: 'before' }] };
  await waitFor(() => expect(firstItem(ada)).toMatchObject(sent));
});

test("the phone's store of the first release opens with the defaults of later fields", async () => {
  loadPhoneStore(join(SAMPLES, FIRST_RELEASE));
  await migrate();
  const [journey] = await heldJourneys();
  expect(journey).toMatchObject({ ...addedFields.plan, sittings: [], bags: [], checkUps: [] });
  expect(journey.categories[0].subCategories[0].items[0]).toMatchObject(addedFields.item);
});

test.each(releases.filter((name) => name !== FIRST_RELEASE))(
  "the phone's store of %s shows all that it showed then",
  async (name) => {
    const shownThen = loadPhoneStore(join(SAMPLES, name));
    await migrate();
    expect((await heldJourneys()).sort(byId)).toMatchObject(shownThen.sort(byId));
    await setOnline(false);
    await renderApp('/');
    await screen.findByRole('button', { name: 'Go on tidying' });
    await renderApp('/journeys');
    await screen.findByText('Bo’s journey');
    await screen.findByText(/^Your journey from/);
  },
);
