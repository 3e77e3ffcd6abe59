import { screen, waitFor } from '@testing-library/react-native';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@tidy/api';
import { http, HttpResponse } from 'msw';
import { serverUrl } from '@/platform/runtime/server-url';
import { addMember, addPost, mockApi, pass, press, renderApp, setOnline } from '@/testing';
import { surroundings } from '@/testing/native/surroundings';

const doneOnServer = ({ server }) => server.journey().categories[0].doneCount;
const refusal = (status, code) => () =>
  HttpResponse.json({ error: { code, message: 'This journey is frozen.' } }, { status });
const proxyPage = () => HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 });
const anotherShape = () =>
  HttpResponse.json({ rows: [] }, { headers: { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION + 1) } });

const TROUBLE = 'Server trouble · 1 change saved here';

test.each([
  ['a 500', TROUBLE, refusal(500, 'internal')],
  ['a proxy’s page', TROUBLE, proxyPage],
  ['an unknown code', /^This journey is frozen\./, refusal(403, 'frozen')],
  ['a 507', /^The server has run out of space\./, refusal(507, 'storage_full')],
  ['another shape', 'This app needs an update', anotherShape],
])('a sync that gets %s says so until the change is sent', async (_, words, answer) => {
  const ada = addMember();
  await renderApp('/', { as: ada });
  await screen.findByRole('button', { name: 'Mark done' });
  mockApi.use(http.post(`${serverUrl}/api/journeys/:id/sync`, answer));
  await press('Mark done');
  await screen.findByText(words);
  await pass(20_000);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();

  mockApi.resetHandlers();
  await waitFor(() => expect(doneOnServer(ada)).toBe(1), { timeout: 60_000 });
  await waitFor(() => expect(screen.queryByText(words)).toBeNull());
});

test('a top bar keeps to a pill, since it has no room for the cause', async () => {
  const ada = addMember();
  await renderApp('/', { as: ada });
  await screen.findByRole('button', { name: 'Mark done' });
  mockApi.use(http.post(`${serverUrl}/api/journeys/:id/sync`, refusal(507, 'storage_full')));
  await renderApp('/checklists/clothing');
  await screen.findByText('Changes are not being sent');
  expect(screen.queryByText(/^The server has run out of space/)).toBeNull();
});

test('the community does not take a proxy’s page for being offline, and comes back by itself', async () => {
  const ada = addMember();
  addPost(ada, { text: 'One drawer done' });
  await renderApp('/', { as: ada });
  await screen.findByRole('button', { name: 'Mark done' });
  mockApi.use(http.all(`${serverUrl}/*`, proxyPage));
  await renderApp('/community');
  await screen.findByText('The server is having trouble. Try again shortly.');
  expect(screen.queryByText(/offline/)).toBeNull();

  mockApi.resetHandlers();
  expect(await screen.findByText('One drawer done')).toBeOnTheScreen();
});

test('changes go within seconds of a connection that returns unannounced', async () => {
  const ada = addMember();
  await renderApp('/', { as: ada });
  await screen.findByRole('button', { name: 'Mark done' });
  await setOnline(false);
  // With no spread, the tries fall at 2, 6, 14, 30, 62 and 122 seconds.
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  await renderApp('/');
  await press('Mark done');
  await pass(70_000);
  surroundings.online = true;
  await waitFor(() => expect(doneOnServer(ada)).toBe(1), { timeout: 7000 });
  random.mockRestore();
});
